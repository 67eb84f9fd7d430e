import fc from 'fast-check';

import { COACH_PASSAGE_IDS } from '../../data/scripture/coachPassages';
import { detectAllergens } from '../../domain/allergens/detectAllergens';
import type { Coaching } from '../../domain/coach/coaching';
import { PRIORITY_SITUATIONS, ROUTINE_SITUATIONS } from '../../domain/coach/situations';
import { UNIT_SYSTEMS, type UnitSystem } from '../../domain/common/units';
import { COACH_IDS, type CoachId } from '../../domain/profile/profile';
import coachMessages from '../../i18n/en/coachMessages.json';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

import { formatCoachMessage } from './formatCoachMessage';

const SITUATIONS = [...PRIORITY_SITUATIONS, ...ROUTINE_SITUATIONS];
const ALL_WORDINGS = Object.values(coachMessages).flatMap(voices => Object.values(voices).flat());
const LOW_WATER: Coaching = {
  situationId: 'lowWater',
  dayIndex: 1,
  figures: [{ name: 'remainingWaterMl', value: 1500 }],
};

function formatMessage(coaching: Coaching, coachId: CoachId, units: UnitSystem = 'metric') {
  const formatters = createFormatters({ t: i18n.t, locale: 'en-US', units, currency: 'USD' });
  return formatCoachMessage(coaching, coachId, i18n.getFixedT('en', 'coachMessages'), formatters);
}

function listMatches(text: string, pattern: RegExp) {
  return [...(text.match(pattern) ?? [])].sort();
}

describe.each(SITUATIONS)('$id', ({ id, figureNames }) => {
  test('has one wording for each cited passage in every voice', () => {
    const wordingCounts = COACH_IDS.map(coachId => coachMessages[id][coachId].length);

    expect(wordingCounts).toEqual(COACH_IDS.map(() => COACH_PASSAGE_IDS[id].length));
  });

  test('has exactly its figures as placeholders in every wording', () => {
    for (const wording of Object.values(coachMessages[id]).flat()) {
      expect(listMatches(wording, /(?<={{)\w+/g)).toEqual([...figureNames].sort());
    }
  });

  test('renders a complete sentence with the same numbers in every voice', () => {
    const figures = fc.tuple(
      ...figureNames.map(name =>
        fc.record({ name: fc.constant(name), value: fc.integer({ min: 1, max: 9999 }) }),
      ),
    );
    const coachings = fc.record({
      situationId: fc.constant(id),
      dayIndex: fc.integer({ min: -999, max: 9999 }),
      figures,
    });
    fc.assert(
      fc.property(coachings, fc.constantFrom(...UNIT_SYSTEMS), (coaching, units) => {
        const texts = COACH_IDS.map(coachId => formatMessage(coaching, coachId, units).text);

        for (const text of texts) {
          expect(text).toMatch(/^[^{}]+ [^{}]+[.?!]$/);
          expect(listMatches(text, /\d+/g)).toEqual(listMatches(texts[0], /\d+/g));
        }
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

test('uses a different wording on the next day', () => {
  expect(formatMessage({ ...LOW_WATER, dayIndex: 2 }, 'grace').text).not.toBe(
    formatMessage(LOW_WATER, 'grace').text,
  );
});

test('states water in fluid ounces when units is imperial', () => {
  expect(formatMessage(LOW_WATER, 'grace', 'imperial').text).toMatch(/51\sfl\soz/);
});

test.each([
  [320, '5 hours 20 minutes'],
  [300, '5 hours'],
  [61, '1 hour 1 minute'],
  [45, '45 minutes'],
])('states %i minutes of sleep as %s', (value, expectedDuration) => {
  const coaching: Coaching = {
    situationId: 'shortSleep',
    dayIndex: 1,
    figures: [{ name: 'sleepMinutes', value }],
  };

  const { text } = formatMessage(coaching, 'stay_hard');

  expect(text.replace(/\s/g, ' ')).toContain(`You slept ${expectedDuration}.`);
});

test('pairs a scripture wording with the passage that it refers to', () => {
  const { text, passage } = formatMessage(LOW_WATER, 'bible');

  expect(text).toContain('cup of cold water');
  expect(passage.text).toContain('cup of cold water');
});

test('has no duplicate wording', () => {
  expect(new Set(ALL_WORDINGS).size).toBe(ALL_WORDINGS.length);
});

test('has no wording that moralises food or refers to body weight', () => {
  const forbiddenPattern =
    /\b(sin|sinful|guilt\w*|cheat\w*|lazy|glutton\w*|burn\w*|earn\w*|deserve it|junk|weigh\w*|fat)\b/i;

  expect(ALL_WORDINGS.filter(wording => forbiddenPattern.test(wording))).toEqual([]);
});

test('names no allergenic food outside the scripture voice, since wordings ignore allergies', () => {
  const scriptureWordings = Object.values(coachMessages).flatMap(voices => voices.bible);
  const wordings = ALL_WORDINGS.filter(wording => !scriptureWordings.includes(wording));

  expect(wordings.filter(wording => detectAllergens(wording).length > 0)).toEqual([]);
});
