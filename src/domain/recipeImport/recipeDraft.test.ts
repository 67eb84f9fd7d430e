import { buildItem } from '../../../dev/sampleData/builders';

import { assignItem, buildAnalysedDraft, type DraftIngredient } from './recipeDraft';

const PEANUT_BUTTER: DraftIngredient = {
  name: 'peanut butter',
  measure: '2 tbsp',
  item: buildItem({ name: 'Peanut butter', grams: 32 }),
  status: 'matched',
};
const TAHINI = buildItem({ name: 'Tahini', grams: 32 });

test('derives the status of each ingredient from its match', () => {
  const line = { line: '1 cup rice', name: 'rice', measure: '1 cup' };
  const lines = [
    { ...line, item: buildItem(), matchScore: 1 },
    { ...line, item: buildItem(), matchScore: 0.5 },
    { ...line, matchScore: 0 },
  ];

  const draft = buildAnalysedDraft(
    { id: 'recipe-1', title: 'Rice', servings: 2, instructions: '' },
    { lines, confidence: 0.5 },
  );

  expect(draft.ingredients.map(({ status }) => status)).toEqual([
    'matched',
    'doubtful',
    'unresolved',
  ]);
});

test('renames an ingredient whose trusted match is replaced', () => {
  expect(assignItem(PEANUT_BUTTER, TAHINI, '32 g').name).toBe('Tahini');
});

test('keeps the written name when a doubtful match is corrected', () => {
  expect(assignItem({ ...PEANUT_BUTTER, status: 'doubtful' }, TAHINI, '32 g').name).toBe(
    'peanut butter',
  );
});

test('keeps the written measure while the weight is unchanged', () => {
  expect(assignItem(PEANUT_BUTTER, TAHINI, '32 g').measure).toBe('2 tbsp');
});

test('replaces the written measure when the weight changes', () => {
  expect(assignItem(PEANUT_BUTTER, { ...TAHINI, grams: 50 }, '50 g').measure).toBe('50 g');
});
