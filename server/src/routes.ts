import { alertRoutes } from './alerts/routes';
import { assistantRoutes } from './assistant/routes';
import { authRoutes } from './auth/routes';
import { cardRoutes } from './cards/routes';
import { closingRoutes } from './closing/routes';
import { coachRoutes } from './coach/routes';
import { customerRoutes } from './customers/routes';
import { debitRoutes } from './debits/routes';
import { documentRoutes } from './documents/routes';
import { homeRoutes } from './home/routes';
import type { Route } from './http/route';
import { liveRoutes } from './live/routes';
import { onboardingRoutes } from './onboarding/routes';
import { payeeRoutes } from './payees/routes';
import { photoRoutes } from './photos/routes';
import { planRoutes } from './plans/routes';
import { pushRoutes } from './push/routes';
import { recoveryRoutes } from './recovery/routes';
import { reviewRoutes } from './reviews/routes';
import { savingsRoutes } from './savings/routes';
import { securityRoutes } from './security/routes';
import { staffRoutes } from './staff/routes';
import { deskRoutes } from './support/deskRoutes';
import { supportRoutes } from './support/routes';
import { transactionRoutes } from './transactions/routes';
import { transferRoutes } from './transfers/routes';

export const ALL_ROUTES: Route[] = [
  authRoutes,
  liveRoutes,
  onboardingRoutes,
  photoRoutes,
  homeRoutes,
  transactionRoutes,
  cardRoutes,
  payeeRoutes,
  transferRoutes,
  debitRoutes,
  savingsRoutes,
  planRoutes,
  coachRoutes,
  alertRoutes,
  pushRoutes,
  assistantRoutes,
  supportRoutes,
  customerRoutes,
  closingRoutes,
  documentRoutes,
  securityRoutes,
  recoveryRoutes,
  staffRoutes,
  reviewRoutes,
  deskRoutes,
].flat();
