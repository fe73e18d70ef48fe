import type { z } from 'zod';
import { alertRoutes } from './alerts';
import { authRoutes } from './auth';
import { cardRoutes } from './cards';
import { chatRoutes } from './chat';
import { coachRoutes } from './coach';
import { debitRoutes } from './debits';
import { deskRoutes } from './desk';
import { documentRoutes } from './documents';
import { onboardingRoutes } from './onboarding';
import { payeeRoutes } from './payees';
import { planRoutes } from './plans';
import { profileRoutes } from './profile';
import { reviewRoutes } from './reviews';
import { savingsRoutes } from './savings';
import { securityRoutes } from './security';
import { staffRoutes } from './staff';
import { transactionRoutes } from './transactions';
import { transferRoutes } from './transfers';

export * from './alerts';
export * from './auth';
export * from './cards';
export * from './chat';
export * from './coach';
export * from './common';
export * from './debits';
export * from './desk';
export * from './documents';
export * from './onboarding';
export * from './payees';
export * from './plans';
export * from './profile';
export * from './reviews';
export * from './savings';
export * from './security';
export * from './staff';
export * from './transactions';
export * from './transfers';

/** A route's name is its method and path, so a client needs only this table's type. */
export const ROUTES = {
  ...authRoutes,
  ...onboardingRoutes,
  ...transactionRoutes,
  ...cardRoutes,
  ...payeeRoutes,
  ...transferRoutes,
  ...debitRoutes,
  ...savingsRoutes,
  ...planRoutes,
  ...coachRoutes,
  ...alertRoutes,
  ...chatRoutes,
  ...profileRoutes,
  ...documentRoutes,
  ...securityRoutes,
  ...staffRoutes,
  ...reviewRoutes,
  ...deskRoutes,
};

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type RoutePart = 'params' | 'query' | 'body';

/** A part of a request as the client writes it; `undefined` when the route has none. */
export type Sent<Name extends RouteName, Part extends RoutePart> =
  Routes[Name] extends Record<Part, infer Schema> ? z.input<Schema> : undefined;

/** The same part once the server has checked and tidied it. */
export type Received<Name extends RouteName, Part extends RoutePart> =
  Routes[Name] extends Record<Part, infer Schema>
    ? z.output<Schema>
    : undefined;

export type Answer<Name extends RouteName> =
  Routes[Name] extends Record<'response', infer Schema>
    ? z.output<Schema>
    : void;

/** Routes that answer with a file, a page or a stream. */
export type FileRouteName = {
  [Name in RouteName]: Routes[Name] extends Record<'produces', unknown>
    ? Name
    : never;
}[RouteName];
