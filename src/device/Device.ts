import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { WalletChallenge, WalletPass } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { PasskeyClient } from './PasskeyClient';

export type Unsubscribe = () => void;

export type SecretName = 'session' | 'draft' | 'recovery';

export interface Keychain {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, secret: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
  /** Asks for the phone's own face, finger or code. False when refused or not set up. */
  unlock(prompt: { title: string; cancel: string }): Promise<boolean>;
}

export interface PickedPhoto {
  /** For the preview. */
  uri: string;
  /** What `FormData.append` takes on this platform. */
  file: Blob | { uri: string; name: string; type: string };
}

export type PhotoResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' };

/** Photos come as JPEG of about 1 MB. */
export interface Photos {
  take(camera: 'front' | 'back'): Promise<PhotoResult>;
  pickFromGallery(): Promise<PhotoResult>;
}

export interface Connectivity {
  /** Calls the listener with the current state, then at each change. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export interface GradientProps {
  /** From the top left to the bottom right. */
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Days are YYYY-MM-DD. The picker is mounted while it is open. */
export interface DatePickerProps {
  label: string;
  value: string;
  min?: string;
  max?: string;
  language: Language;
  onPick(day: string): void;
  onDismiss(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Blob;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Pages {
  open(url: string): Promise<void>;
  /** Hears an outside page send the user back to the app. */
  onLinkBack(listener: () => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export type DictationEnd = 'finished' | 'denied' | 'unavailable';

export interface Dictation {
  /** Gives the whole text heard so far at each word, and settles when listening ends. */
  listen(
    language: Language,
    onText: (text: string) => void,
  ): Promise<DictationEnd>;
  stop(): void;
}

export interface WalletCard {
  id: string;
  holder: string;
  last4: string;
}

export interface Wallet {
  /** `handed_over` says that the wallet took the request; the processor says whether it worked. */
  add(
    card: WalletCard,
    fetchPass: (challenge: WalletChallenge) => Promise<WalletPass>,
  ): Promise<'handed_over' | 'cancelled' | 'unavailable'>;
}

export type PushPermission = 'granted' | 'denied' | 'undecided';

export interface Push {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  /** `register` tells the server about this phone, and gives the token that reads notifications. */
  start(register: (apnsToken?: string) => Promise<string>): Promise<void>;
  stop(): Promise<void>;
  /** Hears a tap on a notification, the one that launched the app included. */
  onOpened(listener: (alertId: string) => void): Unsubscribe;
}

/** What the app needs from the phone. Each entry point hands in its own. */
export interface Device {
  /** Shown in the list of signed-in devices. */
  name: string;
  passkeys: PasskeyClient;
  keychain: Keychain;
  photos: Photos;
  connectivity: Connectivity;
  sharing: Sharing;
  pages: Pages;
  dictation: Dictation;
  wallet: Wallet;
  push: Push;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
