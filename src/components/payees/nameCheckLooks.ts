import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';

export const NAME_CHECK_LOOKS = {
  match: { icon: ShieldCheck, tone: 'success' },
  close_match: { icon: ShieldAlert, tone: 'warning' },
  no_match: { icon: ShieldX, tone: 'danger' },
  not_possible: { icon: ShieldQuestion, tone: 'warning' },
} as const;
