import { z } from 'zod';
import {
  Id,
  Instant,
  line,
  Link,
  listOf,
  Paging,
  type RouteTable,
} from './common';

export const CoachAlertType = z.enum([
  'cap_80',
  'cap_exceeded',
  'unusual_spend',
  'saving_nudge',
]);
export type CoachAlertType = z.infer<typeof CoachAlertType>;

export const AlertGroup = z.enum([
  'money',
  'cards',
  'coach',
  'support',
  'security',
]);
export type AlertGroup = z.infer<typeof AlertGroup>;

export const Alert = z.object({
  id: Id,
  userId: Id,
  goalId: Id.nullable(),
  /** One of the coach's four, or another such as `transfer_failed`. */
  type: z.string(),
  group: AlertGroup,
  title: z.string(),
  message: z.string(),
  link: Link,
  createdAt: Instant,
  read: z.boolean(),
});
export type Alert = z.infer<typeof Alert>;

export const AlertSettings = z.object({
  /** Which of the coach's alerts are raised at all. */
  coach: z.record(CoachAlertType, z.boolean()),
  /** Which alerts also reach the phone as a notification. Security alerts always do. */
  push: z.record(AlertGroup.exclude(['security']), z.boolean()),
});
export type AlertSettings = z.infer<typeof AlertSettings>;

export const PushDevice = z.object({
  /** Made once by the app, and kept across sign-ins. */
  installationId: line(64).min(16),
  /** iOS alone. */
  apnsToken: z.hex().min(2).max(400).optional(),
});
export type PushDevice = z.infer<typeof PushDevice>;

/** What shows on a locked screen: never an amount or a name. */
export const Notification = z.object({
  id: Id,
  title: z.string(),
  body: z.string(),
});
export type Notification = z.infer<typeof Notification>;

export const alertRoutes = {
  'GET /alerts': {
    summary: 'Alerts, newest first',
    query: Paging,
    response: listOf(Alert),
  },
  'POST /alerts/read': {
    summary: 'Mark these alerts as read, or all of them',
    body: z.object({ ids: z.array(Id).max(100).optional() }),
  },
  'GET /alerts/settings': {
    summary: 'Which alerts are on',
    response: AlertSettings,
  },
  'PUT /alerts/settings': {
    summary: 'Choose which alerts are on',
    body: AlertSettings,
    response: AlertSettings,
  },
  'PUT /push/device': {
    summary:
      'Register this phone, at each sign-in. The token opens /push/notifications alone',
    body: PushDevice,
    response: z.object({ token: z.string() }),
  },
  'GET /push/notifications': {
    summary:
      "Android's background worker asks for unread alerts after the last that it showed",
    query: z.object({ after: Id.optional() }),
    response: listOf(Notification),
  },
} as const satisfies RouteTable;
