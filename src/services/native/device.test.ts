import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState, Platform } from 'react-native';
import { request } from 'react-native-permissions';

import { nativeAppLifecycle } from './appLifecycle';
import { nativeDeviceInfo } from './deviceInfo';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { nativeSystemUi } from './systemUi';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '2.0.1' }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

describe('createNativeNetwork', () => {
  test('disables the reachability request', () => {
    createNativeNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s', async (isConnected, expected) => {
    NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await createNativeNetwork().isOnline()).toBe(expected);
  });
});

describe('nativePermissions', () => {
  test.each([
    ['granted', true],
    ['limited', true],
    ['denied', false],
    ['blocked', false],
  ])('maps status %s to %s', async (status, expected) => {
    request.mockResolvedValue(status);

    expect(await nativePermissions.requestPermission('photoLibrary')).toBe(expected);
  });

  test('grants the photo library on Android without a request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    request.mockResolvedValue('blocked');

    expect(await nativePermissions.requestPermission('photoLibrary')).toBe(true);
  });
});

test('nativeAppLifecycle reports only the change to active', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  nativeAppLifecycle.subscribeToForeground(listener);

  ['inactive', 'background', 'active'].forEach(addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('nativeDeviceInfo returns the version of the installed build', () => {
  expect(nativeDeviceInfo.getAppVersion()).toBe('2.0.1');
});

test('nativeSystemUi sets the colour scheme of the native views', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeSystemUi.setColorScheme('dark');

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
