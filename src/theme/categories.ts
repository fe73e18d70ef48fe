import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Repeat from 'lucide-react-native/icons/repeat';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { Category } from '@galet/contract/categories';
import type { Tone } from './tokens';

export const CATEGORY_LOOKS: Record<
  Category,
  { icon: LucideIcon; tone: Tone }
> = {
  groceries: { icon: ShoppingBasket, tone: 'lime' },
  restaurants: { icon: Utensils, tone: 'orange' },
  transport: { icon: TramFront, tone: 'sky' },
  travel: { icon: Plane, tone: 'cyan' },
  shopping: { icon: ShoppingBag, tone: 'pink' },
  housing: { icon: House, tone: 'indigo' },
  bills: { icon: Zap, tone: 'yellow' },
  subscriptions: { icon: Repeat, tone: 'violet' },
  health: { icon: HeartPulse, tone: 'danger' },
  leisure: { icon: Ticket, tone: 'fuchsia' },
  education: { icon: GraduationCap, tone: 'warning' },
  services: { icon: Wrench, tone: 'teal' },
  taxes_fees: { icon: Landmark, tone: 'stone' },
  cash: { icon: Banknote, tone: 'success' },
  transfers: { icon: ArrowUpRight, tone: 'primary' },
  other: { icon: Shapes, tone: 'neutral' },
  income: { icon: ArrowDownLeft, tone: 'success' },
  savings: { icon: PiggyBank, tone: 'teal' },
};
