import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import type { DirectDebit } from '@galet/contract/api';

export const DEBIT_LOOKS = {
  upcoming: { icon: Repeat, tone: 'violet' },
  paid: { icon: CircleCheck, tone: 'success' },
  refused: { icon: Ban, tone: 'neutral' },
  returned: { icon: CircleAlert, tone: 'danger' },
  refunded: { icon: Undo, tone: 'primary' },
} as const;

/** It has cost, or will cost, nothing. */
export function isVoid({ status, returnMessage }: DirectDebit): boolean {
  return status === 'upcoming' ? returnMessage !== null : status !== 'paid';
}
