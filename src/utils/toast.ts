import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { motion } from '../theme/tokens';

export type ToastKind = 'success' | 'error' | 'info';

let latest: { kind: ToastKind; message: string; until: number } | undefined;

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** A toast shown over a sheet leaves with it: this shows it again underneath. */
export function resumeToast(): void {
  if (latest && latest.until > Date.now()) {
    Toast.show({
      type: latest.kind,
      text1: latest.message,
      visibilityTime: latest.until - Date.now(),
    });
  }
}

/** An error left over a new try would pass for its result. */
export function dismissError(): void {
  if (latest?.kind === 'error') {
    latest = undefined;
    Toast.hide();
  }
}

function show(kind: ToastKind, message: string): void {
  const duration = kind === 'error' ? motion.errorToastMs : motion.toastMs;
  latest = { kind, message, until: Date.now() + duration };
  resumeToast();
  announce(message);
}

/** Shows a result, and says it to screen readers. */
export const toast: Record<ToastKind, (message: string) => void> = {
  success: message => show('success', message),
  error: message => show('error', message),
  info: message => show('info', message),
};
