import fc from 'fast-check';

import { createNameSearch } from './nameSearch';

const NAMES = ['Mum’s chicken pie', 'Zucchini fritters', 'Berry smoothie', 'Beer bread', 'Борщ'];
const searchNames = createNameSearch([...NAMES, 'Beef stew'], name => name);

test.each([
  ['a prefix', 'chick', 'Mum’s chicken pie'],
  ['no apostrophe', 'mums pie', 'Mum’s chicken pie'],
  ['a typo', 'smothie', 'Berry smoothie'],
  ['swapped letters', 'setw', 'Beef stew'],
  ['a plural', 'berries', 'Berry smoothie'],
  ['a UK name', 'courgette', 'Zucchini fritters'],
  ['a stop word', 'pie with chicken', 'Mum’s chicken pie'],
  ['another script', 'борщ', 'Борщ'],
])('finds the item for %s: "%s"', (_, query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test('does not read a word that an item has as a typo', () => {
  expect(searchNames('beef')).toEqual(['Beef stew']);
});

test('requires every word of the query', () => {
  expect(searchNames('chicken smoothie')).toEqual([]);
});

test('returns no item for a query without words', () => {
  expect(searchNames(' - ')).toEqual([]);
});

test('finds the first of 201 items', () => {
  const names = ['Oat bar', ...Array.from({ length: 200 }, (_, index) => `Food ${index}`)];

  expect(createNameSearch(names, name => name)('oat')).toEqual(['Oat bar']);
});

test('returns only given items for arbitrary names and queries', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), fc.string(), (names, query) => {
      expect(names).toEqual(expect.arrayContaining(createNameSearch(names, name => name)(query)));
    }),
    { seed: 1 },
  );
});
