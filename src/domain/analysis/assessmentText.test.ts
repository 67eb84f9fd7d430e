import fc from 'fast-check';

import { buildItem } from '../../../dev/sampleData/builders';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { COACH_IDS, GOALS, type Goal } from '../profile/profile';

import { assessMeal } from './assessMeal';
import { ASSESSMENT_NAMESPACES, formatAssessment } from './assessmentText';
import { FIT_LEVELS, type Verdict, type VerdictSituation } from './verdict';

const SITUATIONS = Object.keys(FIT_LEVELS) as VerdictSituation[];
const SCRIPTURE_REFERENCE = /(\b[12] )?[A-Z][a-z]+ \d+:\d+/g;
const LOCALIZATION = {
  t: i18n.getFixedT(null, ASSESSMENT_NAMESPACES),
  formatters: createFormatters({ t: i18n.t, locale: 'en-US', units: 'metric', currency: 'USD' }),
};

function formatInEveryVoice(overrides: Verdict, kcal = 600, goal: Goal = 'maintain') {
  const verdict: Verdict = { itemName: 'Stew', allergy: 'peanut', key: 'sodiumMg', ...overrides };
  const assessment = { kcal, goal, verdict, benefits: [], sideEffects: [] };
  return COACH_IDS.map(coachId => formatAssessment(assessment, coachId, LOCALIZATION).goalFit);
}

function extractNumbers(text: string) {
  return text
    .replace(SCRIPTURE_REFERENCE, '')
    .match(/\d+([.,]\d+)*/g)
    ?.sort()
    .join(' ');
}

test.each(SITUATIONS)('every voice states the same numbers for %s', situation => {
  const figure = fc.double({ min: 0, max: 9000, noNaN: true });
  const figures = fc.record({
    amount: figure,
    reference: figure,
    change: figure,
    remainingKcal: figure,
  });
  fc.assert(
    fc.property(figures, figure, fc.constantFrom(...GOALS), (values, kcal, goal) => {
      const texts = formatInEveryVoice({ situation, ...values }, kcal, goal);

      expect(new Set(texts.map(extractNumbers)).size).toBe(1);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each(SITUATIONS)('%s has five different, fully interpolated wordings', situation => {
  const texts = formatInEveryVoice({ situation });

  expect(new Set(texts).size).toBe(COACH_IDS.length);
  expect(texts.join()).not.toMatch(/\{\{|undefined|situations\./);
});

test.each([
  ['Rice, white, cooked', 'Halve the rice.'],
  ['Sunny Farm Granola', 'Halve the Sunny Farm Granola.'],
  ['$t(finding)', 'Halve the $t(finding).'],
])('words the item %s as "%s"', (itemName, expectedText) => {
  expect(formatInEveryVoice({ situation: 'overTarget', itemName })[0]).toContain(expectedText);
});

test('states each benefit and side effect with its amount and its reference', () => {
  const items = [
    buildItem({ nutrients: { kcal: 100, sodiumMg: 1200, micros: { vitaminCMg: 45 } } }),
  ];

  expect(
    formatAssessment(assessMeal({ items, goals: [], allergies: [] }), 'grace', LOCALIZATION),
  ).toMatchObject({
    benefits: [{ title: 'Rich in vitamin C', detail: expect.stringMatching(/^45\smg · 50%/) }],
    sideEffects: [
      { title: 'High in sodium', detail: expect.stringMatching(/^1,200\smg · over 960/) },
    ],
  });
});
