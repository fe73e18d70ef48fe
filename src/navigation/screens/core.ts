import { HomeScreen } from '../../screens/home/HomeScreen';
import { MoreScreen } from '../../screens/profile/MoreScreen';
import { TransactionDetailScreen } from '../../screens/transactions/TransactionDetailScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import type { ScreenTable } from '../types';

export const welcomeScreens: ScreenTable = {
  Welcome: WelcomeScreen,
};

export const coreScreens: ScreenTable = {
  Home: HomeScreen,
  TransactionDetail: TransactionDetailScreen,
  More: MoreScreen,
};
