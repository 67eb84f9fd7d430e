import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildEntry, buildWaterEntry, TODAY, TOMORROW } from '../dev/sampleData/builders';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../test/support/renderApp';
import { createTestServices } from '../test/support/testServices';

import * as appTextModule from './components/common/AppText';
import { selectDayWaterMl } from './store/diary/diarySelectors';
import { logWater } from './store/diary/diaryThunks';

const DIARY_PATH = 'data/diary-2027-01.json';

async function addWater(store) {
  await act(() => store.dispatch(logWater({ date: TODAY, ml: 250, source: 'quick' })));
  await advanceTime();
}

function getCalorieRing() {
  return screen.getByRole('progressbar', { name: 'Calories' });
}

afterEach(() => jest.mocked(console.error).mockRestore?.());

describe('Home', () => {
  test('greets the user by the local hour', async () => {
    await renderApp({ now: `${TODAY}T07:00`, profile: { nickname: 'Ruth' } });

    expect(screen.getByRole('heading', { name: 'Good morning, Ruth' })).toBeOnTheScreen();
  });

  test('counts only saved entries', async () => {
    await renderApp({ diary: { foods: [buildEntry(), buildEntry({ status: 'analysed' })] } });

    expect(getCalorieRing()).toHaveAccessibilityValue({ text: '130 of 2,100 kcal' });
  });

  test('shows the new, empty day when the app is open across midnight', async () => {
    await renderApp({ now: `${TODAY}T23:59:58`, diary: { foods: [buildEntry()] } });

    await advanceTime(3000);

    expect(getCalorieRing()).toHaveAccessibilityValue({ text: '0 of 2,100 kcal' });
  });

  test('shows the new, empty day when the app resumes after midnight', async () => {
    const { services } = await renderApp({ diary: { foods: [buildEntry()] } });

    services.clock.setNow(`${TOMORROW}T07:00`);
    await act(async () => services.appLifecycle.enterForeground());

    expect(getCalorieRing()).toHaveAccessibilityValue({ text: '0 of 2,100 kcal' });
  });

  test('re-renders no text outside the water card when water is added', async () => {
    const renderText = jest.spyOn(appTextModule, 'AppText');
    const { store } = await renderApp({
      diary: { foods: [buildEntry()], water: [buildWaterEntry({ ml: 1500 })] },
    });
    renderText.mockClear();

    await addWater(store);

    const renderedText = renderText.mock.calls
      .flatMap(([props]) => props.children)
      .filter(child => typeof child === 'string');
    screen.unmount();
    renderText.mockRestore();
    expect(renderedText.join(' ').trim()).toBe('of 2,800\u00a0ml 1,750 +250 +500 Custom');
  });

  test('does not sign in at launch', async () => {
    const { services } = await renderApp();

    expect(services.auth.getIdToken).not.toHaveBeenCalled();
  });
});

describe('storage faults', () => {
  test('shows a failed write and stores the entry on Retry', async () => {
    const { services, store } = await renderApp();
    const writeText = jest
      .spyOn(services.fileSystem, 'writeText')
      .mockRejectedValue(new Error('ENOSPC'));
    await addWater(store);
    expect(screen.getByText('Your last change is not saved yet')).toBeOnTheScreen();
    writeText.mockRestore();

    await pressButton('Retry');

    expect(await services.fileSystem.readText(DIARY_PATH)).toContain('"ml":250');
  });

  test('loads the previous copy of a corrupt file and tells the user', async () => {
    const { services, store } = await renderApp({
      diary: { water: [buildWaterEntry({ ml: 500 })] },
    });
    await addWater(store);
    await services.fileSystem.writeText(DIARY_PATH, '{');

    const relaunched = await relaunchApp(services);

    expect(screen.getByText('A saved file was damaged')).toBeOnTheScreen();
    expect(selectDayWaterMl(relaunched.store.getState(), TODAY)).toBe(500);
  });

  test('asks for an update when a file has a newer schemaVersion', async () => {
    const services = await createTestServices();
    await services.fileSystem.writeText(DIARY_PATH, '{"schemaVersion":99,"data":{}}');

    await expect(renderApp({ services })).rejects.toThrow('schemaVersion');

    expect(screen.getByText('Please update the app')).toBeOnTheScreen();
  });

  test('loads a photo from the current documents directory after the container path changes', async () => {
    const services = await createTestServices({
      diary: { foods: [buildEntry({ photoUri: 'photos/a.jpg' })] },
    });
    services.fileSystem.getUri = path => `file:///new-container/${path}`;
    await renderApp({ services });

    await pressControl('tab', 'Log');

    expect(screen.getByTestId('entry-photo')).toHaveProp('source', {
      uri: 'file:///new-container/photos/a.jpg',
    });
  });
});

test('shows the recovery screen after a render error and returns to Home on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp();
  services.deviceInfo.getAppVersion = () => {
    throw new Error('Injected render error');
  };
  await pressControl('tab', 'Profile');
  await pressButton(/^Settings/);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('a double tap on a footer button', () => {
  test('saves one entry while the first save is pending', async () => {
    await renderApp();
    await pressButton('Log food');
    await enterText(/^Search/, '450');
    const button = screen.getByRole('button', { name: 'Add to lunch' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(getCalorieRing()).toHaveAccessibilityValue({ text: '450 of 2,100 kcal' });
  });

  test('runs a synchronous action once', async () => {
    const { store } = await renderApp();
    await pressControl('tab', 'Plan');

    await pressButton(/^Generate/);
    await userEvent.press(screen.getByRole('button', { name: /^Generate/ }));

    expect(store.getState().plan.generationCount).toBe(1);
  });
});
