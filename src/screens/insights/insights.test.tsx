import { screen } from '@testing-library/react-native';

import { buildTargets, buildWeightEntry, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildMeal } from '../../../test/support/insightsBuilders';
import {
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import type { TestOptions } from '../../../test/support/testServices';
import { buildTrailingRange, listRangeDates } from '../../domain/insights/period';
import { navigationRef } from '../../navigation/navigationRef';
import { selectTargetsOnDate } from '../../store/profile/profileSlice';

const DAILY_NUTRIENTS = { kcal: 2400, proteinG: 90, fatG: 80, micros: { vitaminDMcg: 3 } };

/** `dayCount` equal days that end yesterday. */
function buildDiary(dayCount: number) {
  const dates = listRangeDates(buildTrailingRange(YESTERDAY, dayCount));
  return {
    foods: dates.map(date => buildMeal(DAILY_NUTRIENTS, { date })),
    weights: dates.map(date => buildWeightEntry({ date })),
  };
}

async function openScreen(routeName: string, options: TestOptions = { diary: buildDiary(4) }) {
  const app = await renderApp(options);
  await navigateTo(routeName);
  return app;
}

describe('Insights', () => {
  test('summarises the calorie chart for screen readers', async () => {
    await openScreen('Insights');

    expect(
      screen.getByRole('image', {
        name: /Calories, average of 4 logged days: 2,400 of 2,100 kcal/,
      }),
    ).toBeOnTheScreen();
  });

  test('opens the Log on the day that is pressed in the list of a chart', async () => {
    await openScreen('Insights');

    await pressButton('Calories by day');
    await pressButton(/Yesterday/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Log',
      params: { date: YESTERDAY },
    });
  });

  test('shows the days of a month that is pressed in the year', async () => {
    await openScreen('Insights');

    await pressControl('radio', 'Year');
    await pressButton('Calories by month');
    await pressButton(/December 2026/);

    expect(screen.getByText('Dec 1 – Dec 31, 2026')).toBeOnTheScreen();
  });

  test('loads the earlier month when the previous week starts in it', async () => {
    await openScreen('Insights', { diary: buildDiary(13) });

    await pressButton('Previous week');

    expect(screen.getByText('Calories, average of 7 logged days')).toBeOnTheScreen();
  });

  test('disables the next period when the period ends today', async () => {
    await openScreen('Insights', {});

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('charts the macro that is selected', async () => {
    await openScreen('Insights');

    await pressControl('radio', 'Fat');

    expect(screen.getByRole('image', { name: /Fat.*80 of 70 g/ })).toBeOnTheScreen();
  });

  test('replaces the empty weight state with a chart in pounds after a weight is saved', async () => {
    await openScreen('Insights', { profile: { units: 'imperial' } });

    await pressButton('Log weight');
    await enterText(/Weight on/, '154');
    await pressButton('Save');

    expect(screen.getByRole('image', { name: /The trend is at 154 lb/ })).toBeOnTheScreen();
  });

  test('suggests no fish for low vitamin D to a user with a fish allergy', async () => {
    await openScreen('Insights', { diary: buildDiary(4), profile: { allergies: ['fish'] } });

    expect(screen.getByText('Try milk or fortified soy milk')).toBeOnTheScreen();
  });

  test('shows the coverage of a low nutrient in the full list', async () => {
    await openScreen('Insights');

    await pressButton('See all vitamins and minerals');

    expect(screen.getByText('Known for 100% of calories')).toBeOnTheScreen();
  });

  test('shows the charts after a failed read is retried', async () => {
    const { services } = await renderApp({ diary: buildDiary(20) });
    jest.spyOn(services.fileSystem, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await navigateTo('Insights');

    await pressButton('Retry');

    expect(screen.getByRole('image', { name: /Calories/ })).toBeOnTheScreen();
  });
});

describe('Expenditure', () => {
  test('shows the missing days before there are enough data', async () => {
    await openScreen('Expenditure', { diary: { foods: buildDiary(4).foods } });

    expect(screen.getByText('4 of 14')).toBeOnTheScreen();
  });

  test('changes the target from today on when the proposal is applied', async () => {
    const { store } = await openScreen('Expenditure', { diary: buildDiary(28) });

    await pressButton('Use 2,400 kcal as my target');

    const targetsKcal = [YESTERDAY, TODAY].map(
      date => selectTargetsOnDate(store.getState(), date).kcal,
    );
    expect(targetsKcal).toEqual([2100, 2400]);
  });

  test('restores the calorie and macro targets on Undo', async () => {
    const { store } = await openScreen('Expenditure', { diary: buildDiary(28) });

    await pressButton(/as my target/);
    await pressButton('Undo');

    expect(selectTargetsOnDate(store.getState(), TODAY)).toEqual(buildTargets());
  });
});

describe('WeeklyReview', () => {
  test.each([
    ['stay_hard', /You averaged 300 kcal a day over target/],
    ['grace', /about 300 kcal above your target. Nothing needs making up for/],
  ] as const)('words the same excess in the voice of %s', async (coachId, expected) => {
    await openScreen('WeeklyReview', { diary: buildDiary(7), profile: { coachId } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
