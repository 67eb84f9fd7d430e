import { TODAY } from '../../../dev/sampleData/builders';
import reflections from '../../i18n/en/reflections.json';
import { listDates } from '../common/dates';

import { findDailyPassages, getDailyPassage } from './dailyVerse';
import { findNextRestDate } from './restDay';

describe('getDailyPassage', () => {
  test.each(['2026-11-20', '2028-02-01', '1999-12-31'])(
    'shows each passage that has a reflection once in 150 days from %s',
    startDate => {
      const ids = listDates(startDate, 150).map(date => getDailyPassage(date).id);

      expect(ids.sort()).toEqual(Object.keys(reflections.passages).sort());
    },
  );

  test('covers all five themes in five consecutive days', () => {
    const themes = listDates(TODAY, 5).map(date => getDailyPassage(date).theme);

    expect(themes.sort()).toEqual(['body', 'food', 'gratitude', 'rest', 'work']);
  });
});

test('findDailyPassages omits an id that is not bundled', () => {
  const passages = findDailyPassages(['john_6_35', 'constructor', 'genesis_2_2']);

  expect(passages.map(passage => passage.reference)).toEqual(['John 6:35', 'Genesis 2:2']);
});

test.each([
  [2, '2027-01-12'],
  [7, '2027-01-17'],
  [1, '2027-01-18'],
])('findNextRestDate on a Tuesday maps weekday %i to %s', (weekday, expectedDate) => {
  expect(findNextRestDate(weekday, TODAY)).toBe(expectedDate);
});
