// Notifee's JavaScript layer and its validation run unchanged; only its native module is mocked.
const EVENT_NAME = 'app.notifee.notification-event';
const PAYLOAD = { kind: 'water' };
const NOTIFICATION = { id: 'id-1', data: PAYLOAD };

function buildNotification(overrides = {}) {
  return {
    title: 'Title',
    body: 'Body',
    channel: { id: 'water', name: 'Water' },
    actionLabel: '+250 ml',
    payload: PAYLOAD,
    timestampMs: Date.now() + 60_000,
    ...overrides,
  };
}

/** Loads the modules again, because Notifee reads Platform.OS on import. */
function loadService(platformName: string) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
    getTriggerNotifications: jest.fn(async () => []),
    requestPermission: jest.fn(),
    setNotificationCategories: jest.fn(),
  };
  Platform.OS = platformName;
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const { EventType, AlarmType } = jest.requireActual('@notifee/react-native');
  const buildEvent = typeName => ({
    type: EventType[typeName],
    detail: { notification: NOTIFICATION },
  });
  return {
    AlarmType,
    nativeModule,
    service: jest.requireActual('./notifications').createNativeNotifications(),
    emitEvent: typeName => DeviceEventEmitter.emit(EVENT_NAME, buildEvent(typeName)),
    runHeadlessTask: typeName => headlessTasks.get(EVENT_NAME)()(buildEvent(typeName)),
  };
}

async function subscribeToPress(service) {
  const listener = jest.fn();
  service.subscribeToPress(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

describe('on Android', () => {
  test('schedules an inexact alarm', async () => {
    const { service, nativeModule, AlarmType } = loadService('android');

    await service.scheduleNotification('id-1', buildNotification({ actionLabel: undefined }));

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('launches the app for the notification, but not for its button', async () => {
    const { service, nativeModule } = loadService('android');

    await service.displayNotification(buildNotification());

    const [{ android }] = nativeModule.displayNotification.mock.lastCall;
    expect(android.pressAction.launchActivity).toBe('default');
    expect(android.actions[0].pressAction.launchActivity).toBeUndefined();
  });

  test('sets the alarms of stored triggers again once per process', async () => {
    const { service, nativeModule } = loadService('android');
    await service.scheduleNotification('id-1', buildNotification());
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    nativeModule.createTriggerNotification.mockClear();
    nativeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

    await service.getScheduledIds();
    await service.getScheduledIds();

    expect(nativeModule.createTriggerNotification.mock.calls).toEqual([[notification, trigger]]);
  });

  test('keeps the headless task pending until the action handler completes', async () => {
    const { service, runHeadlessTask } = loadService('android');
    const onTaskEnd = jest.fn();
    service.setActionHandler(() => new Promise(resolve => setTimeout(resolve, 1000)));

    runHeadlessTask('ACTION_PRESS').then(onTaskEnd);

    await jest.advanceTimersByTimeAsync(999);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  test.each([
    [{ id: 'default' }, [[PAYLOAD]]],
    [{ id: 'button' }, []],
    [undefined, []],
  ])(
    'reports an initial notification with pressAction %j as the presses %j',
    async (pressAction, expected) => {
      const { service, nativeModule } = loadService('android');
      nativeModule.getInitialNotification.mockResolvedValue({
        notification: NOTIFICATION,
        pressAction,
      });

      expect((await subscribeToPress(service)).mock.calls).toEqual(expected);
    },
  );

  test('reports a press once when it is also the initial notification', async () => {
    const { service, nativeModule, runHeadlessTask } = loadService('android');
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
      pressAction: { id: 'default' },
    });

    await runHeadlessTask('PRESS');

    expect(await subscribeToPress(service)).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('registers the button as a background action of the notification category', async () => {
    const { service, nativeModule } = loadService('ios');

    await service.scheduleNotification('id-1', buildNotification());

    const [{ ios }] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(nativeModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: ios.categoryId, actions: [{ title: '+250 ml', foreground: false }] },
    ]);
  });

  test('skips a notification whose time has passed', async () => {
    const { service, nativeModule } = loadService('ios');

    await service.scheduleNotification('id-1', buildNotification({ timestampMs: Date.now() }));

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('reports a press that preceded the subscription to the first listener only', async () => {
    const { service, emitEvent } = loadService('ios');

    emitEvent('PRESS');

    expect(await subscribeToPress(service)).toHaveBeenCalledWith(PAYLOAD);
    expect(await subscribeToPress(service)).not.toHaveBeenCalled();
  });

  test('runs the action handler in the foreground', () => {
    const { service, emitEvent } = loadService('ios');
    const handler = jest.fn();
    service.setActionHandler(handler);

    emitEvent('ACTION_PRESS');

    expect(handler).toHaveBeenCalledWith(PAYLOAD);
  });

  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('maps authorizationStatus %i to %s', async (authorizationStatus, expected) => {
    const { service, nativeModule } = loadService('ios');
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await service.requestPermission()).toBe(expected);
  });
});
