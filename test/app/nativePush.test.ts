import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { createAndroidPush } from '../../src/device/native/androidPush';
import { createApplePush } from '../../src/device/native/applePush';
import { pages } from '../../src/device/native/pages';
import Alerts from '../../src/specs/NativeAlertsAndroid';

jest.mock('../../src/specs/NativeAlertsAndroid', () => ({
  areNotificationsEnabled: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));

// The library's own JavaScript runs, over a stand-in for its native half.
jest.mock('@react-native-community/push-notification-ios', () => {
  require('react-native').NativeModules.RNCPushNotificationIOS = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    checkPermissions: jest.fn(),
    getInitialNotification: jest.fn(),
    requestPermissions: async () => ({ authorizationStatus: 2 }),
  };
  return jest.requireActual('@react-native-community/push-notification-ios');
});

const FIRST = '0194f0a0-7c00-7000-8000-000000000001';
const SECOND = '0194f0a0-7c00-7000-8000-000000000002';
const register = jest.fn(async (_apnsToken?: string) => 'push-token');
const opened = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((event, listener) =>
      DeviceEventEmitter.addListener(event, listener),
    );
});

describe('on iOS', () => {
  const native = NativeModules.RNCPushNotificationIOS;

  test.each([
    [0, 'undecided'],
    [1, 'denied'],
    [2, 'granted'],
    [3, 'granted'],
  ])(
    'authorization status %i reads as %s',
    async (authorizationStatus, permission) => {
      native.checkPermissions.mockImplementation(
        (answer: (settings: object) => void) => answer({ authorizationStatus }),
      );
      expect(await createApplePush().permission()).toBe(permission);
    },
  );

  test('a failed registration throws, and later starts all get the token', async () => {
    const push = createApplePush();
    const failing = push.start(register);
    DeviceEventEmitter.emit('remoteNotificationRegistrationError', {
      message: 'No network',
    });
    await expect(failing).rejects.toThrow('No network');

    const starts = [push.start(register), push.start(register)];
    DeviceEventEmitter.emit('remoteNotificationsRegistered', {
      deviceToken: 'a1b2',
    });
    await Promise.all(starts);
    expect(register.mock.calls).toEqual([['a1b2'], ['a1b2']]);
  });

  test('the tap that launched the app opens its alert once, and so does a later tap', async () => {
    native.getInitialNotification.mockResolvedValue({
      remote: true,
      aps: {},
      alertId: FIRST,
    });
    const push = createApplePush();
    push.onOpened(opened)();
    const unsubscribe = push.onOpened(opened);
    await waitFor(() => expect(opened).toHaveBeenCalled());
    DeviceEventEmitter.emit('localNotificationReceived', {
      userInfo: { alertId: SECOND },
    });
    unsubscribe();
    expect(opened.mock.calls).toEqual([[FIRST], [SECOND]]);
  });
});

describe('on Android', () => {
  const push = createAndroidPush('https://bank.example');

  test('permission is undecided until asked, and follows Settings afterwards', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    expect(await push.permission()).toBe('undecided');
    expect(await push.askPermission()).toBe('denied');
    jest.mocked(Alerts.areNotificationsEnabled).mockResolvedValueOnce(true);
    expect(await push.permission()).toBe('granted');
  });

  test('the worker gets the address and its own token', async () => {
    await push.start(register);
    expect(Alerts.start).toHaveBeenCalledWith(
      'https://bank.example/push/notifications',
      'push-token',
    );
  });

  test('a sign-out during registration leaves the worker stopped', async () => {
    await Promise.all([push.start(register), push.stop()]);
    expect(Alerts.stop).toHaveBeenCalled();
    expect(Alerts.start).not.toHaveBeenCalled();
  });

  test('alert links and the link back from a deposit each reach their own listener', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue(`galet://alert/${FIRST}`);
    const linkedBack = jest.fn();
    const subscriptions = [push.onOpened(opened), pages.onLinkBack(linkedBack)];
    await waitFor(() => expect(opened).toHaveBeenCalled());
    for (const path of [
      'deposit?status=ok',
      'deposits',
      'alert/../me',
      `alert/${SECOND}`,
    ]) {
      DeviceEventEmitter.emit('url', { url: `galet://${path}` });
    }
    subscriptions.forEach(unsubscribe => unsubscribe());
    expect(opened.mock.calls).toEqual([[FIRST], [SECOND]]);
    expect(linkedBack).toHaveBeenCalledTimes(1);
  });
});
