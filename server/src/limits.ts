import type { Elapsed } from './time/clock';

export interface Rate {
  count: number;
  per: Elapsed;
}

/** Counted in the database, so they hold across processes. A caller is a customer, or else an address. */
export const RATES = {
  publicRequestsByAddress: { count: 120, per: { minutes: 1 } },
  codeGuessesByCaller: { count: 20, per: { minutes: 15 } },
  smsByCaller: { count: 30, per: { hours: 1 } },
  smsByNumber: { count: 5, per: { hours: 1 } },
  activationsByCard: { count: 12, per: { hours: 1 } },
  uploadsByLogin: { count: 20, per: { hours: 1 } },
  nameChecksByCustomer: { count: 60, per: { hours: 1 } },
  supportMessagesByCustomer: { count: 120, per: { hours: 1 } },
} as const satisfies Record<string, Rate>;

export const LIMITS = {
  bodyBytes: 64 * 1024,
  bodyDepth: 10,
  /** The default for each login, or each address without one, on each process. */
  requestsPerMinute: 3000,
  photoPixels: 50_000_000,
  idempotencyKeyLength: 200,
  streamsByLogin: 5,
  payees: 200,
  goals: 30,
  passkeys: 10,
  keptCategories: 200,
  databaseConnections: 12,
  /** Past either queue, the answer is 503 at once. */
  waitingForDatabase: 500,
  waitingEvents: 2048,
} as const;
