import { CardsScreen } from '../../screens/cards/CardsScreen';
import { LimitsScreen } from '../../screens/cards/LimitsScreen';
import { PaymentCheckScreen } from '../../screens/cards/PaymentCheckScreen';
import { ClosingScreen } from '../../screens/closing/ClosingScreen';
import { DeletionScreen } from '../../screens/closing/DeletionScreen';
import { CoachAlertsScreen } from '../../screens/coach/CoachAlertsScreen';
import { CoachScreen } from '../../screens/coach/CoachScreen';
import { ForecastScreen } from '../../screens/coach/ForecastScreen';
import { GoalScreen } from '../../screens/coach/GoalScreen';
import { GoalsScreen } from '../../screens/coach/GoalsScreen';
import { PlanChangeScreen } from '../../screens/plans/PlanChangeScreen';
import { PlanScreen } from '../../screens/plans/PlanScreen';
import { PlanWorthScreen } from '../../screens/plans/PlanWorthScreen';
import { SavingsScreen } from '../../screens/savings/SavingsScreen';
import type { ScreenTable } from '../types';

export const productsScreens: ScreenTable = {
  Cards: CardsScreen,
  Limits: LimitsScreen,
  PaymentCheck: PaymentCheckScreen,
  Savings: SavingsScreen,
  Plan: PlanScreen,
  PlanChange: PlanChangeScreen,
  PlanWorth: PlanWorthScreen,
  Closing: ClosingScreen,
  Deletion: DeletionScreen,
  Coach: CoachScreen,
  CoachAlerts: CoachAlertsScreen,
  Goals: GoalsScreen,
  Goal: GoalScreen,
  Forecast: ForecastScreen,
};
