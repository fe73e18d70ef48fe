import {
  PermissionsAndroid,
  Platform,
  type PlatformAndroidStatic,
} from 'react-native';
import WalletApp from '../../specs/NativeWalletAppAndroid';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createAndroidPush } from './androidPush';
import type { PlatformServices } from './platform';

export const platform: PlatformServices = {
  deviceName: (Platform as PlatformAndroidStatic).constants.Model,
  // The phone's camera app takes the photo, under its own permission.
  askCamera: async () => true,
  askDictation: async () =>
    (await PermissionsAndroid.request('android.permission.RECORD_AUDIO')) ===
    'granted',
  createPush: createAndroidPush,
  wallet: {
    add: async () => ((await WalletApp.open()) ? 'handed_over' : 'unavailable'),
  },
  DatePicker: AndroidDatePicker,
};
