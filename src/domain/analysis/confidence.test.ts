import { buildItem } from '../../../dev/sampleData/builders';

import {
  calculateLinesConfidence,
  calculateMealConfidence,
  getConfidenceLevel,
} from './confidence';

test.each([
  [0.49, 'low'],
  [0.5, 'medium'],
  [0.79, 'medium'],
  [0.8, 'high'],
])('confidence %d has level %s', (confidence, expectedLevel) => {
  expect(getConfidenceLevel(confidence)).toBe(expectedLevel);
});

test('weights the confidence of each item by its energy', () => {
  const confidence = calculateMealConfidence([
    { item: buildItem({ nutrients: { kcal: 300, micros: {} } }), confidence: 0.9 },
    { item: buildItem({ nutrients: { kcal: 100, micros: {} } }), confidence: 0.5 },
  ]);

  expect(confidence).toBe(0.8);
});

test('halves the confidence when one of two lines is unresolved', () => {
  const line = { line: '100 g rice', name: 'rice', measure: '100 g', matchScore: 0 };

  expect(calculateLinesConfidence([{ ...line, item: buildItem(), matchScore: 0.9 }, line])).toBe(
    0.45,
  );
});
