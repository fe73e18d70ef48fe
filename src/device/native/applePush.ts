import Notifications, {
  type PushNotification,
  type PushNotificationPermissions,
} from '@react-native-community/push-notification-ios';
import type { Push, PushPermission } from '../Device';

const WANTED = { alert: true, sound: true };

function permissionOf(settings: PushNotificationPermissions): PushPermission {
  switch (settings.authorizationStatus) {
    case Notifications.AuthorizationStatus.UNAuthorizationStatusNotDetermined:
      return 'undecided';
    case Notifications.AuthorizationStatus.UNAuthorizationStatusDenied:
      return 'denied';
    default:
      return 'granted';
  }
}

export function createApplePush(): Push {
  let tokenRequest: Promise<string> | undefined;
  let launchRead = false;

  /** The library keeps one listener an event, so callers share a request. */
  function deviceToken(): Promise<string> {
    tokenRequest ??= new Promise<string>((resolve, reject) => {
      Notifications.addEventListener('register', resolve);
      Notifications.addEventListener('registrationError', ({ message }) =>
        reject(new Error(message)),
      );
      // Once permission is given, this shows nothing and registers with APNs.
      Notifications.requestPermissions(WANTED).catch(reject);
    }).finally(() => {
      Notifications.removeEventListener('register');
      Notifications.removeEventListener('registrationError');
      tokenRequest = undefined;
    });
    return tokenRequest;
  }

  return {
    permission: () =>
      new Promise(resolve =>
        Notifications.checkPermissions(settings =>
          resolve(permissionOf(settings)),
        ),
      ),

    askPermission: () =>
      Notifications.requestPermissions(WANTED).then(permissionOf),

    async start(register) {
      await register(await deviceToken());
    },

    async stop() {
      // After a sign-out made offline, the server still holds this phone's token.
      Notifications.abandonPermissions();
      Notifications.removeAllDeliveredNotifications();
    },

    onOpened(listener) {
      function open(notification: PushNotification | null): void {
        const alertId: unknown = notification?.getData().alertId;
        if (typeof alertId === 'string') {
          listener(alertId);
        }
      }
      if (!launchRead) {
        launchRead = true;
        void Notifications.getInitialNotification().then(open);
      }
      // The library's name for a tap on any notification.
      Notifications.addEventListener('localNotification', open);
      return () => Notifications.removeEventListener('localNotification');
    },
  };
}
