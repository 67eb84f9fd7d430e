import { screen } from '@testing-library/react-native';

import { buildSampleFast } from '../../../dev/sampleData/fasts';
import {
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/support/renderApp';
import type { TestOptions } from '../../../test/support/testServices';
import type { Fast } from '../../domain/fasts/fast';
import { selectFasts } from '../../store/fasts/fastsSlice';

const daniel = buildSampleFast('daniel', { createdAt: '2027-01-04T08:00', intention: 'For Mum' });

async function openFasts(options?: TestOptions) {
  const app = await renderApp(options);
  await navigateTo('Fasts');
  return app;
}

async function openFastDetail(fast: Fast) {
  const app = await renderApp({ slices: { fasts: { fasts: [fast] } } });
  await navigateTo('FastDetail', { fastId: fast.id });
  return app;
}

test('shows a new Daniel Fast on Home after a relaunch', async () => {
  const { services } = await openFasts();
  await pressButton(/Daniel Fast/);
  await pressButton('Begin fast');

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: /Daniel Fast, Day 1 of 21/ })).toBeOnTheScreen();
});

test('keeps the intention off Home', async () => {
  await renderApp({ slices: { fasts: { fasts: [daniel] } } });

  expect(screen.getByRole('button', { name: /Day 9 of 21/ })).not.toHaveTextContent(/For Mum/);
});

test('schedules Lent for Ash Wednesday', async () => {
  await openFasts();

  await pressButton(/Ash Wednesday/);
  await pressButton('Schedule fast');

  expect(screen.getByRole('heading', { name: 'Begins Wed, Feb 10' })).toBeOnTheScreen();
});

test('saves edited food rules and an edited intention to the same fast', async () => {
  const { store } = await openFastDetail({ ...daniel, exclusions: ['meat'] });

  await pressButton('Edit fast');
  await pressControl('checkbox', 'Caffeine');
  await enterText('Intention (optional)', ' For peace ');
  await pressButton('Save changes');

  expect(selectFasts(store.getState())).toEqual([
    { ...daniel, exclusions: ['meat', 'caffeine'], intention: 'For peace' },
  ]);
});

test('disables saving when an edit moves the end of the fast into the past', async () => {
  await openFastDetail({ ...daniel, endDate: '2027-01-12' });

  await pressButton('Edit fast');
  await pressButton('Decrease Days');

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('asks before discarding a typed intention', async () => {
  await openFasts();
  await pressButton(/Daniel Fast/);
  await enterText('Intention (optional)', 'For peace');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('begins a timed fast after the health caution is confirmed', async () => {
  await openFasts();

  await pressButton(/Timed fast/);
  await pressButton('I understand, continue');
  await pressButton('Begin fast');

  expect(screen.getByRole('heading', { name: '6 h left' })).toBeOnTheScreen();
});

test('schedules a timed fast for tomorrow when its hours have passed today', async () => {
  await openFasts();
  await pressButton(/Timed fast/);
  await pressButton('I understand, continue');

  await pressControl('radio', 'Morning');
  await pressButton('Schedule fast');

  expect(screen.getByRole('heading', { name: /Begins tomorrow at 6:00/ })).toBeOnTheScreen();
});

test('begins the non-food alternative from the health caution', async () => {
  await openFasts();

  await pressButton(/Timed fast/);
  await pressButton('Begin a non-food fast');
  await pressControl('radio', 'Social media');
  await pressButton('Begin fast');

  expect(screen.getByRole('heading', { name: 'Social media fast' })).toBeOnTheScreen();
});

test.each([{ birthYear: 2011 }, { weightKg: 48 }])(
  'offers no timed fast to a user with %j',
  async profile => {
    await openFasts({ profile });

    expect(screen.getByRole('button', { name: /Non-food fast/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Timed fast/ })).toBeNull();
  },
);

test('shows the days kept when a fast is ended early', async () => {
  await openFastDetail(daniel);

  await pressButton('End fast');
  await pressButton('End now');

  expect(screen.getByText('Kept for 9 days')).toBeOnTheScreen();
});

test('removes a completed fast from Home after Amen', async () => {
  const fast = buildSampleFast('daniel', { createdAt: '2026-12-21T08:00' });
  await renderApp({ slices: { fasts: { fasts: [fast] } } });

  await pressButton(/Daniel Fast, Complete/);
  await pressButton('Amen');

  expect(screen.queryByRole('button', { name: /Daniel Fast/ })).toBeNull();
});

test('restores a deleted fast with Undo', async () => {
  const fast = buildSampleFast('lent');
  const { store } = await openFastDetail(fast);

  await pressButton('Delete fast');
  await pressButton('Undo');

  expect(selectFasts(store.getState())).toEqual([fast]);
});
