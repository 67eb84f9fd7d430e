import { buildItem } from '../../../dev/sampleData/builders';
import {
  buildAnalysedPhoto,
  buildAnalysis,
  buildPendingPhoto,
} from '../../../test/support/photoFixtures';

import { appendAnalysis, applyEstimate, hasEditedItems, listEstimates } from './photoEntry';

const SECOND_ANALYSIS = buildAnalysis({ id: 'analysis-2', items: [buildItem()], confidence: 0.9 });

test('the first analysis supplies the name, totals and confidence of a pending entry', () => {
  expect(appendAnalysis(buildPendingPhoto(), buildAnalysis())).toMatchObject({
    status: 'analysed',
    name: 'White rice + Peanut sauce',
    totals: { kcal: 310 },
    confidence: 0.72,
  });
});

test('a second analysis leaves the totals and the selection of a saved entry unchanged', () => {
  expect(appendAnalysis(buildAnalysedPhoto({ status: 'saved' }), SECOND_ANALYSIS)).toMatchObject({
    status: 'saved',
    totals: { kcal: 310 },
    selectedAnalysisId: 'analysis-1',
    analysisVersions: [{ id: 'analysis-1' }, { id: 'analysis-2' }],
  });
});

test('an edit applies only to its own estimate', () => {
  const entry = appendAnalysis(buildAnalysedPhoto(), SECOND_ANALYSIS);
  const itemEdits = new Map([['analysis-2', [buildItem({ edited: true })]]]);

  expect(listEstimates(entry, itemEdits).map(({ isEdited }) => isEdited)).toEqual([false, true]);
});

test('an entry from which an item was removed counts as edited', () => {
  expect(hasEditedItems(buildAnalysedPhoto({ items: [buildItem()] }))).toBe(true);
});

test('another estimate replaces a name that lists the items', () => {
  expect(applyEstimate(buildAnalysedPhoto(), SECOND_ANALYSIS).name).toBe('White rice');
});

test('another estimate keeps a name that the user typed', () => {
  const entry = buildAnalysedPhoto({ name: 'Sunday lunch' });

  expect(applyEstimate(entry, SECOND_ANALYSIS).name).toBe('Sunday lunch');
});
