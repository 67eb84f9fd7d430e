import { parse } from 'papaparse';

import {
  buildEntry,
  buildItem,
  buildWaterEntry,
  buildWorkout,
  TODAY,
} from '../../../dev/sampleData/builders';

import { buildDiaryCsvHeader, buildDiaryCsvRows } from './diaryCsv';
import { EMPTY_DIARY_DAY } from './diaryDay';

function exportRows(day) {
  const csv =
    buildDiaryCsvHeader() + buildDiaryCsvRows({ [TODAY]: { ...EMPTY_DIARY_DAY, ...day } });
  return parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('writes one row for each food item', () => {
  expect(
    exportRows({ foods: [buildEntry({ items: [buildItem(), buildItem({ name: 'Peas' })] })] }),
  ).toMatchObject([
    { date: TODAY, kind: 'food', slot: 'lunch', name: 'White rice', grams: '100', kcal: '130' },
    { name: 'Peas' },
  ]);
});

test('writes an unknown nutrient as an empty cell', () => {
  expect(exportRows({ foods: [buildEntry()] })[0].fibreG).toBe('');
});

test('omits an entry that is not saved', () => {
  expect(
    exportRows({ foods: [buildEntry({ status: 'analysed' })], water: [buildWaterEntry()] }),
  ).toMatchObject([{ kind: 'water', ml: '250' }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t=1', '=1\n2'])(
  'prefixes the text %j so that it is not a formula',
  notes => {
    expect(exportRows({ workouts: [buildWorkout({ notes })] })[0].notes).toBe(`'${notes}`);
  },
);

test('keeps commas, quotes, line breaks and emoji inside one cell', () => {
  const notes = 'Hills, "hard";\n🏃';

  expect(exportRows({ workouts: [buildWorkout({ notes })] })[0].notes).toBe(notes);
});
