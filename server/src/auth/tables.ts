import type { Generated } from 'kysely';
import type { StaffRole } from '@galet/contract/api';

export type LoginRole = 'applicant' | 'customer' | 'recovering' | StaffRole;

/** A token with a scope opens less than its login could. */
export type Scope = 'draft' | 'invitation' | 'notifications';

export interface AuthTables {
  logins: {
    id: string;
    role: LoginRole;
    failures: Generated<number>;
    lockedUntil: Date | null;
  };
  passkeys: {
    id: string;
    loginId: string;
    credentialId: string;
    publicKey: Buffer;
    counter: number;
    name: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  sessions: {
    id: string;
    loginId: string;
    tokenHash: string;
    scope: Scope | null;
    passkeyId: string | null;
    parentId: string | null;
    name: string;
    idleMinutes: number | null;
    createdAt: Date;
    expiresAt: Date;
  };
  challenges: { challenge: string; purpose: string; expiresAt: Date };
  smsCodes: { key: string; codeHash: string; tries: number; expiresAt: Date };
  rateCounts: { key: string; count: number; expiresAt: Date };
  idempotencyKeys: {
    loginId: string;
    route: string;
    key: string;
    fingerprint: string;
    answer: unknown;
  };
}
