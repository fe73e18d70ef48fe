import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { NotificationsScreen } from '../../screens/alerts/NotificationsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { MoreScreen } from '../../screens/profile/MoreScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { TransactionDetailScreen } from '../../screens/transactions/TransactionDetailScreen';
import { TransactionsScreen } from '../../screens/transactions/TransactionsScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import type { ScreenTable } from '../types';

export const welcomeScreens: ScreenTable = {
  Welcome: WelcomeScreen,
  Onboarding: OnboardingScreen,
};

export const coreScreens: ScreenTable = {
  Home: HomeScreen,
  Transactions: TransactionsScreen,
  TransactionDetail: TransactionDetailScreen,
  Alerts: AlertsScreen,
  More: MoreScreen,
  Profile: ProfileScreen,
  Notifications: NotificationsScreen,
};
