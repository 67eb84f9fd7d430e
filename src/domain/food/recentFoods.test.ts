import { buildEntry, buildItem, TODAY } from '../../../dev/sampleData/builders';

import {
  addEntryUses,
  MAX_RECENT_FOOD_COUNT,
  MAX_USE_COUNT,
  rankRecentFoods,
  removeEntryUses,
} from './recentFoods';

function buildNamedEntry(name, overrides = {}) {
  return buildEntry({ items: [buildItem({ name })], ...overrides });
}

function buildRecents(entries) {
  return entries.reduce(addEntryUses, []);
}

function rankNames(entries, slot = 'lunch') {
  return rankRecentFoods(buildRecents(entries), slot, TODAY).map(food => food.name);
}

test('ranks a food of the slot above a more frequent food of another slot', () => {
  const entries = [
    buildNamedEntry('Oats', { slot: 'breakfast' }),
    buildNamedEntry('Soup'),
    buildNamedEntry('Soup'),
  ];

  expect(rankNames(entries, 'breakfast')).toEqual(['Oats', 'Soup']);
});

test('ranks the more frequent food first within a slot', () => {
  expect(rankNames(['Soup', 'Soup', 'Salad'].map(name => buildNamedEntry(name)))).toEqual([
    'Soup',
    'Salad',
  ]);
});

test('ranks one use today above three uses two months ago', () => {
  const oldEntries = Array.from({ length: 3 }, () =>
    buildNamedEntry('Soup', { date: '2026-11-12' }),
  );

  expect(rankNames([buildNamedEntry('Salad'), ...oldEntries])).toEqual(['Salad', 'Soup']);
});

test('keeps only the last portion when a food is logged twice', () => {
  const recents = buildRecents(
    [100, 250].map(grams => buildEntry({ items: [buildItem({ grams })] })),
  );

  expect(recents.map(({ food }) => food.items[0].grams)).toEqual([250]);
});

test('lists a typed meal as a whole and by its foods', () => {
  const entry = buildEntry({ items: [buildItem({ name: 'Egg' }), buildItem({ name: 'Toast' })] });

  expect(rankNames([entry])).toEqual(['Egg + Toast', 'Egg', 'Toast']);
});

test('lists a photo meal only as a whole, with source manual', () => {
  const entry = buildEntry({ source: 'photo', items: [buildItem(), buildItem({ name: 'Oil' })] });

  expect(buildRecents([entry]).map(({ food }) => food.source)).toEqual(['manual']);
});

test('ignores an entry without items', () => {
  expect(buildRecents([buildEntry({ items: [] })])).toEqual([]);
});

test('keeps at most MAX_RECENT_FOOD_COUNT foods', () => {
  const entries = Array.from({ length: 150 }, (_, index) => buildNamedEntry(`Food ${index}`));

  expect(buildRecents(entries)).toHaveLength(MAX_RECENT_FOOD_COUNT);
});

test('keeps at most MAX_USE_COUNT uses of a food', () => {
  const [recent] = buildRecents(Array.from({ length: 30 }, () => buildEntry()));

  expect(recent.uses).toHaveLength(MAX_USE_COUNT);
});

test('removes a food when the entry of its only use is removed', () => {
  const entry = buildEntry();

  expect(removeEntryUses(buildRecents([entry]), entry)).toEqual([]);
});

test('keeps a food when one of its two entries is removed', () => {
  const entries = [buildEntry(), buildEntry()];

  expect(removeEntryUses(buildRecents(entries), entries[1])).toHaveLength(1);
});
