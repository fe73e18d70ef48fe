import ChartPie from 'lucide-react-native/icons/chart-pie';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Euro from 'lucide-react-native/icons/euro';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const ALERT_LOOKS = {
  money: { icon: Euro, tone: 'primary' },
  cards: { icon: CreditCard, tone: 'orange' },
  coach: { icon: ChartPie, tone: 'violet' },
  support: { icon: LifeBuoy, tone: 'warning' },
  security: { icon: ShieldCheck, tone: 'success' },
} as const;
