import { z } from 'zod';
import { CATEGORIES, SPENDING_CATEGORIES } from '../categories';
import { tidyLine } from '../names';
import { PLAN_CODES } from '../plans';
import { TERMS } from '../terms';

export interface RouteSchema {
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The file fields of a multipart request. */
  upload?: readonly string[];
  /** Absent when the answer is 204, a file or a stream. */
  response?: z.ZodType;
  /** The media types of an answer that is not JSON. */
  produces?: readonly string[];
}
export type RouteTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  RouteSchema
>;

export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });
export const Empty = z.object({});
export const Day = z.iso.date().regex(/^(19|2\d)\d\d-/);
export const Month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);
export const Instant = z.iso.datetime({ offset: true });
export const Cents = z.int();
export const Amount = z.int().min(1).max(TERMS.maxAmountCents);
export const AmountOrZero = z.int().min(0).max(TERMS.maxAmountCents);
export const Currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
export const Country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
export const Tier = z.enum(PLAN_CODES);
export const AnyCategory = z.enum(CATEGORIES);
export const SpendCategory = z.enum(SPENDING_CATEGORIES);

/** Half of a surrogate pair is no character, and PostgreSQL cannot store it. */
const WellFormed = z.string().regex(/^\P{Cs}*$/u);

export function line(maxLength: number): z.ZodString {
  return WellFormed.overwrite(tidyLine).max(maxLength);
}
export const Name = line(TERMS.nameMaxLength).min(1);
export const Label = line(TERMS.labelMaxLength);
export const TypedPhone = line(40).min(1);
export const TypedCode = line(60).min(1);
export const MessageText = WellFormed.overwrite(text =>
  text.replaceAll('\0', ''),
)
  .trim()
  .min(1)
  .max(TERMS.messageMaxLength);

/** For a change whose fields are all optional: naming none of them is a mistake, not a success. */
export function namesAField(change: object): boolean {
  return Object.keys(change).length > 0;
}

export const Paging = z.object({
  cursor: Id.optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}
export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A place in the app that an alert, a tip, a decline or an answer opens. */
export const Link = z.object({
  to: z.enum([
    'home',
    'transaction',
    'transactions',
    'cards',
    'limits',
    'payment_check',
    'payees',
    'new_transfer',
    'transfer',
    'upcoming',
    'debits',
    'receive',
    'savings',
    'plan',
    'plan_worth',
    'coach',
    'goals',
    'forecast',
    'statements',
    'support',
    'profile',
    'notifications',
    'security',
    'closing',
    'deletion',
  ]),
  /** The transaction, the transfer, or the card for `cards` and `limits`. */
  id: Id.optional(),
});
export type Link = z.infer<typeof Link>;

export const Shortcut = z.object({ label: z.string(), link: Link });
export type Shortcut = z.infer<typeof Shortcut>;

export const DetailRow = z.object({ label: z.string(), value: z.string() });
export type DetailRow = z.infer<typeof DetailRow>;

export const Blocker = z.object({
  code: z.string(),
  message: z.string(),
  link: Link,
});
export type Blocker = z.infer<typeof Blocker>;

/** A QR code as one SVG path, to fill on a `size` × `size` view box. */
export const QrCode = z.object({
  payload: z.string(),
  size: z.int(),
  path: z.string(),
});
export type QrCode = z.infer<typeof QrCode>;

export const RefusalBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** The body's field at fault, to show the message beside it. */
  field: z.string().optional(),
  blockers: z.array(Blocker).optional(),
});
export type RefusalBody = z.infer<typeof RefusalBody>;
