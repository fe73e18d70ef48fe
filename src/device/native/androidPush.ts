import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Alerts from '../../specs/NativeAlertsAndroid';
import type { Push, PushPermission } from '../Device';

/** Android does not say whether it has asked before. */
const ASKED_KEY = 'notificationsAsked';
const FIRST_VERSION_THAT_ASKS = 33;
const ALERT_LINK = /^galet:\/\/alert\/([\da-f-]{36})$/;

async function permission(): Promise<PushPermission> {
  if (await Alerts.areNotificationsEnabled()) {
    return 'granted';
  }
  const canAsk =
    Number(Platform.Version) >= FIRST_VERSION_THAT_ASKS &&
    !(await AsyncStorage.getItem(ASKED_KEY));
  return canAsk ? 'undecided' : 'denied';
}

export function createAndroidPush(serverUrl: string): Push {
  let started = false;
  let lastLaunchUrl: string | null = null;

  return {
    permission,

    async askPermission() {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      await AsyncStorage.setItem(ASKED_KEY, 'true');
      return permission();
    },

    async start(register) {
      started = true;
      const token = await register();
      if (started) {
        await Alerts.start(`${serverUrl}/push/notifications`, token);
      }
    },

    stop() {
      started = false;
      return Alerts.stop();
    },

    onOpened(listener) {
      function open(url: string | null): void {
        const alertId = url?.match(ALERT_LINK)?.[1];
        if (alertId) {
          listener(alertId);
        }
      }
      void Linking.getInitialURL().then(url => {
        if (url !== lastLaunchUrl) {
          lastLaunchUrl = url;
          open(url);
        }
      });
      const subscription = Linking.addEventListener('url', ({ url }) =>
        open(url),
      );
      return () => subscription.remove();
    },
  };
}
