import { unparse } from 'papaparse';

import { roundToDecimals } from '../common/math';
import { LABEL_NUTRIENT_KEYS, MICRO_KEYS } from '../nutrition/nutrients';

import { filterSavedEntries, type DiaryDay, type DiaryMonth } from './diaryDay';

const COLUMNS = [
  'date',
  'kind',
  'slot',
  'name',
  'grams',
  'kcal',
  ...LABEL_NUTRIENT_KEYS,
  'ml',
  'minutes',
  'intensity',
  'quality',
  'weightKg',
  'notes',
  ...MICRO_KEYS,
] as const;

/** Without the byte order mark, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Papa Parse's default pattern misses a cell with leading spaces or with several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const DECIMAL_COUNT = 2;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], string | number>>;

function listDayRecords(day: DiaryDay): CsvRecord[] {
  return [
    ...filterSavedEntries(day.foods).flatMap(({ date, slot, items }) =>
      items.map(({ name, grams, nutrients }) => ({
        kind: 'food',
        date,
        slot,
        name,
        grams: grams || undefined,
        ...nutrients,
        ...nutrients.micros,
      })),
    ),
    ...day.water.map(entry => ({ kind: 'water', ...entry })),
    ...day.workouts.map(workout => ({ kind: 'workout', name: workout.type, ...workout })),
    ...day.sleep.map(entry => ({ kind: 'sleep', ...entry })),
    ...day.weights.map(entry => ({ kind: 'weight', ...entry })),
  ];
}

function buildCells(record: CsvRecord): (string | number | undefined)[] {
  return COLUMNS.map(column => {
    const value = record[column];
    return typeof value === 'number' ? roundToDecimals(value, DECIMAL_COUNT) : value;
  });
}

export function buildDiaryCsvHeader(): string {
  return BYTE_ORDER_MARK + COLUMNS.join(',') + LINE_BREAK;
}

/** Returns one line for each food item and each other record. An unknown value is an empty cell. */
export function buildDiaryCsvRows(month: DiaryMonth): string {
  const rows = Object.entries(month)
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .flatMap(([, day]) => listDayRecords(day).map(buildCells));
  const options = {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value: unknown) => typeof value === 'string',
  };
  return rows.length === 0 ? '' : unparse(rows, options) + LINE_BREAK;
}
