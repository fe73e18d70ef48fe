import Permissions from '../../specs/NativePermissionsIOS';
import { AppleDatePicker } from './AppleDatePicker';
import { createApplePush } from './applePush';
import { appleWallet } from './appleWallet';
import type { PlatformServices } from './platform';

export const platform: PlatformServices = {
  deviceName: 'iPhone',
  // The image picker does not ask: once refused, it opens a black viewfinder.
  askCamera: () => Permissions.askCamera(),
  askDictation: () => Permissions.askDictation(),
  createPush: createApplePush,
  wallet: appleWallet,
  DatePicker: AppleDatePicker,
};
