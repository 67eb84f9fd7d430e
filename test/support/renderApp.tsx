import { CommonActions } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/common/Footer';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openRuntime } from '../../src/store/runtime';

import { createTestServices, type TestOptions, type TestServices } from './testServices';

/** Advances the fake timers by `durationMs` and completes the pending promises. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole App. By default onboarding is complete and the diary is empty. */
export async function renderApp(options: TestOptions & { services?: TestServices } = {}) {
  const services = options.services ?? (await createTestServices(options));
  render(<App services={services} />);
  await advanceTime();
  const { store } = await openRuntime(services);
  return { services, store };
}

/** Ends the process state and launches the App again on the same files. */
export async function relaunchApp(services: TestServices) {
  screen.unmount();
  await (await openRuntime(services)).close();
  return renderApp({ services });
}

export async function navigateTo(routeName: string, params?: object) {
  act(() => navigationRef.dispatch(CommonActions.navigate(routeName, params)));
  await advanceTime();
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

/** Waits first, so that the press is not the second tap of a double tap. */
export async function pressControl(role: string, name: string | RegExp) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the field whose label is `label`. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}
