import type { Device, Push } from '../Device';

/** What iOS and Android do differently. Metro picks platform.ios.ts or platform.android.ts. */
export interface PlatformServices extends Pick<
  Device,
  'wallet' | 'DatePicker'
> {
  deviceName: string;
  askCamera(): Promise<boolean>;
  askDictation(): Promise<boolean>;
  createPush(serverUrl: string): Push;
}

export declare const platform: PlatformServices;
