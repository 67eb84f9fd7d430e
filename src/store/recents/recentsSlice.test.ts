import { buildEntry, YESTERDAY } from '../../../dev/sampleData/builders';
import { recordRemoved, recordSaved } from '../diary/diarySlice';
import { foodLogged } from '../diary/diaryThunks';

import { recentsSlice } from './recentsSlice';

const ENTRY = buildEntry();
const LOG_ACTIONS = [recordSaved({ collection: 'foods', record: ENTRY }), foodLogged(ENTRY)];
const REMOVE_ACTION = recordRemoved({ collection: 'foods', record: ENTRY });

function listUseDates(actions) {
  const { foods } = actions.reduce(recentsSlice.reducer, recentsSlice.getInitialState());
  return foods.flatMap(({ uses }) => uses.map(use => use.date));
}

test('records one use when an entry is logged', () => {
  expect(listUseDates(LOG_ACTIONS)).toEqual([ENTRY.date]);
});

test('removes the use when the entry is deleted', () => {
  expect(listUseDates([...LOG_ACTIONS, REMOVE_ACTION])).toEqual([]);
});

test('keeps the food when its only entry moves to another date', () => {
  const saveAction = recordSaved({ collection: 'foods', record: { ...ENTRY, date: YESTERDAY } });

  expect(listUseDates([...LOG_ACTIONS, saveAction, REMOVE_ACTION])).toEqual([YESTERDAY]);
});

test('records no use for a photo that is not reviewed yet', () => {
  const record = buildEntry({ source: 'photo', status: 'analysed' });

  expect(listUseDates([recordSaved({ collection: 'foods', record })])).toEqual([]);
});
