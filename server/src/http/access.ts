import type { LoginRole, Scope } from '../auth/tables';

export type Role = LoginRole | Scope;
export type Access = readonly Role[];

export const CUSTOMER: Access = ['customer'];
/** An approved customer can still read how the application ended. */
export const APPLICANT: Access = ['draft', 'applicant', 'customer'];
export const RECOVERING: Access = ['recovering'];

export const SUPERVISOR: Access = ['supervisor'];
export const AGENT: Access = ['agent', ...SUPERVISOR];
export const REVIEWER: Access = ['reviewer', ...SUPERVISOR];
export const STAFF: Access = ['agent', ...REVIEWER];

export const ANY_SESSION: Access = [...APPLICANT, ...RECOVERING, ...STAFF];
