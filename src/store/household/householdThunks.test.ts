import { openTestStore } from '../../../test/support/openTestStore';
import { selectProfile } from '../profile/profileSlice';

import { removeMember, restoreMember, saveMember } from './householdThunks';

const member = { id: 'tom', name: 'Tom', portionFactor: 1, allergies: [] };

async function getHouseholdSizeAfter(householdSize, thunks) {
  const { store } = await openTestStore({ profile: { householdSize } });
  thunks.forEach(thunk => store.dispatch(thunk));
  return selectProfile(store.getState()).householdSize;
}

test('saveMember increments householdSize when every person is named', async () => {
  expect(await getHouseholdSizeAfter(1, [saveMember(member)])).toBe(2);
});

test('saveMember keeps householdSize when a person is unnamed', async () => {
  expect(await getHouseholdSizeAfter(4, [saveMember(member)])).toBe(4);
});

test('removeMember decrements householdSize', async () => {
  expect(await getHouseholdSizeAfter(4, [saveMember(member), removeMember(member.id)])).toBe(3);
});

test('restoreMember restores householdSize', async () => {
  const thunks = [saveMember(member), removeMember(member.id), restoreMember(member)];

  expect(await getHouseholdSizeAfter(4, thunks)).toBe(4);
});
