import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sparkles from 'lucide-react-native/icons/sparkles';

/** What Home's quick actions and the centre menu open. */
export const SHORTCUTS = {
  Transfer: { icon: ArrowUpRight, tone: 'primary' },
  Receive: { icon: ArrowDownLeft, tone: 'success' },
  Cards: { icon: CreditCard, tone: 'orange' },
  Savings: { icon: PiggyBank, tone: 'teal' },
  Assistant: { icon: Sparkles, tone: 'violet' },
} as const;
