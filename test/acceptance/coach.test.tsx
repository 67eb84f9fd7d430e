import { act, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildItem,
  buildWaterEntry,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../dev/sampleData/builders';
import coachMessages from '../../src/i18n/en/coachMessages.json';
import {
  advanceTime,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import type { TestServices } from '../support/testServices';

const DIARY_AFTER_LUNCH = {
  foods: [
    buildEntry({ items: [buildItem({ nutrients: { kcal: 1240, proteinG: 82, micros: {} } })] }),
  ],
  water: [buildWaterEntry({ ml: 1500 })],
};

function renderWithStreak(current: number, lastOpenDate: string) {
  return renderApp({ slices: { streak: { current, best: current, lastOpenDate } } });
}

async function resumeAppAt(services: TestServices, now: string) {
  services.clock.setNow(now);
  act(() => services.appLifecycle.enterForeground());
  await advanceTime();
}

function getCoachMessage() {
  return screen.getByTestId('coach-message').children.join('');
}

describe('streak', () => {
  test('check 3: plays the celebration when a streak of 6 was last opened yesterday', async () => {
    await renderWithStreak(6, YESTERDAY);

    expect(screen.getByRole('img', { name: '7 days in a row' })).toBeOnTheScreen();
  });

  test('check 3: shows 7 on Home after the celebration', async () => {
    await renderWithStreak(6, YESTERDAY);

    await pressButton('Keep going');

    expect(screen.getByLabelText('7 day streak')).toBeOnTheScreen();
  });

  test('check 3: does not replay the celebration after a relaunch on the same day', async () => {
    const { services } = await renderWithStreak(6, YESTERDAY);

    await relaunchApp(services);

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('check 3: does not replay the celebration on a return to the foreground', async () => {
    const { services } = await renderWithStreak(6, YESTERDAY);
    await pressButton('Keep going');

    await resumeAppAt(services, `${TODAY}T18:00:00`);

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('check 4: shows 1 when a streak of 12 was last opened three days ago', async () => {
    await renderWithStreak(12, '2027-01-09');

    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });

  test('plays a celebration that was still pending when the app last closed', async () => {
    await renderWithStreak(100, TODAY);

    expect(screen.getByRole('heading', { name: 'From seed to harvest' })).toBeOnTheScreen();
  });

  test('delays the celebration until the user returns to the tabs', async () => {
    const { services } = await renderWithStreak(29, TODAY);
    await navigateTo('RestDay');

    await resumeAppAt(services, `${TOMORROW}T08:00:00`);
    expect(getCurrentRouteName()).toBe('RestDay');
    await pressButton('Back');

    expect(screen.getByRole('img', { name: '30 days in a row' })).toBeOnTheScreen();
  });
});

describe('coach', () => {
  test('check 10: changes the wording but not the calories on a switch from Grace to Stay Hard', async () => {
    await renderApp({ profile: { coachId: 'grace' }, diary: DIARY_AFTER_LUNCH });
    const warmMessage = getCoachMessage();

    await pressButton('Switch coach');
    await pressControl('radio', /Stay Hard/);

    expect(screen.getByRole('heading', { name: 'Stay Hard coach' })).toBeOnTheScreen();
    expect(getCoachMessage()).not.toBe(warmMessage);
    expect(warmMessage).toMatch(/860\skcal/);
    expect(getCoachMessage()).toMatch(/860\skcal/);
  });

  test('cites a verse with its reference when the coach is Scripture', async () => {
    await renderApp({ profile: { coachId: 'bible' }, diary: DIARY_AFTER_LUNCH });

    expect(screen.getByText(/^Oh taste and see that Yahweh is good\./)).toBeOnTheScreen();
    expect(screen.getByText('Psalm 34:8')).toBeOnTheScreen();
  });

  test('keeps the message after a relaunch on the same day', async () => {
    const { services } = await renderApp({ diary: DIARY_AFTER_LUNCH });
    const firstMessage = getCoachMessage();

    await relaunchApp(services);

    expect(getCoachMessage()).toBe(firstMessage);
  });

  test('shows a fasting message instead of the unmet target during fasting hours', async () => {
    const fast = {
      id: 'fast-1',
      kind: 'timed',
      startDate: TODAY,
      endDate: TODAY,
      skipsSundays: false,
      exclusions: [],
      hours: { startMinute: 360, durationHours: 12 },
      isDismissed: false,
    };

    await renderApp({ slices: { fasts: { fasts: [fast] } } });

    expect(coachMessages.fastingHours.grace).toContain(getCoachMessage());
  });

  test('shows a rest message after today is chosen as the rest day', async () => {
    await renderApp();
    await navigateTo('RestDay');

    await pressControl('radio', 'Tuesday');
    await pressButton('Back');

    expect(coachMessages.restDay.grace).toContain(getCoachMessage());
  });

  test('shows the target again after the rest day is turned off', async () => {
    await renderApp({ slices: { faith: { restWeekday: 2 } } });
    await navigateTo('RestDay');

    await pressControl('radio', 'No rest day');
    await pressButton('Back');

    expect(getCoachMessage()).toMatch(/2,100\skcal/);
  });
});

describe('daily verse', () => {
  test('shows the verse, its reflection and a table grace on Home', async () => {
    await renderApp();

    expect(screen.getByText(/^Better is a dinner of herbs/)).toBeOnTheScreen();
    expect(screen.getByText(/best meal of your childhood/)).toBeOnTheScreen();
    expect(screen.getByText(/Amen\.$/)).toBeOnTheScreen();
  });

  test('shows yesterday’s verse after Previous day is pressed', async () => {
    await renderApp();
    await pressButton('Earlier days');

    await pressButton('Previous day');

    expect(screen.getByText('1 Kings 19:5–6')).toBeOnTheScreen();
  });

  test('lists a saved verse after a relaunch', async () => {
    const { services } = await renderApp();
    await pressButton('Save Proverbs 15:17');

    await relaunchApp(services);
    await navigateTo('SavedVerses');

    expect(screen.getByText('Proverbs 15:17')).toBeOnTheScreen();
  });

  test('restores a removed verse at its index on Undo', async () => {
    await renderApp({ slices: { faith: { savedPassageIds: ['john_6_35', 'genesis_2_2'] } } });
    await navigateTo('SavedVerses');
    await pressButton('Remove Genesis 2:2 from saved verses');
    expect(screen.queryByText('Genesis 2:2')).toBeNull();

    await pressButton('Undo');

    const references = screen.getAllByText(/^\w+ \d+:\d+$/).map(text => text.children.join(''));
    expect(references).toEqual(['John 6:35', 'Genesis 2:2']);
  });

  test('shares the verse with its reference and translation', async () => {
    const { services } = await renderApp();

    await pressButton('Share Proverbs 15:17');

    expect(services.sharing.shareText).toHaveBeenCalledWith({
      title: 'Proverbs 15:17',
      text: 'Better is a dinner of herbs, where love is, than a fattened calf with hatred.\n\nProverbs 15:17 (World English Bible)',
    });
  });
});
