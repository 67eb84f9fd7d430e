import { TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { openTestStore } from '../../../test/support/openTestStore';

import { selectTargetsOnDate } from './profileSlice';
import { updateProfile } from './profileThunks';

describe('after a weight change to 80 kg', () => {
  async function getWaterGoalMl(targets, date) {
    const { store } = await openTestStore({ targets });
    store.dispatch(updateProfile({ weightKg: 80 }));
    return selectTargetsOnDate(store.getState(), date).waterMl;
  }

  test('the water goal is recomputed', async () => {
    expect(await getWaterGoalMl({}, TODAY)).toBe(3150);
  });

  test('yesterday keeps its water goal', async () => {
    expect(await getWaterGoalMl({}, YESTERDAY)).toBe(2800);
  });

  test('an overridden water goal is unchanged', async () => {
    expect(await getWaterGoalMl({ waterMl: 2000, waterOverride: true }, TODAY)).toBe(2000);
  });
});
