import { buildEntry, buildItem } from '../../../dev/sampleData/builders';

import { applyEntryEdits } from './entryEdits';

const BANANA = buildItem({ name: 'Banana', nutrients: { kcal: 105, micros: {} } });

test('recomputes the totals when the items change', () => {
  expect(applyEntryEdits(buildEntry(), { items: [buildItem(), BANANA] }).totals.kcal).toBe(235);
});

test('renames an entry whose name lists its items when the items change', () => {
  expect(applyEntryEdits(buildEntry(), { items: [BANANA] }).name).toBe('Banana');
});

test('keeps a custom name when the items change', () => {
  const entry = buildEntry({ name: 'Sunday lunch' });

  expect(applyEntryEdits(entry, { items: [BANANA] }).name).toBe('Sunday lunch');
});
