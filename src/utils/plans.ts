import {
  PLAN_CODES,
  type LimitKind,
  type PlanCode,
} from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';

const HOURS_A_DAY = 24;

export function windowDays(limit: LimitKind): number {
  return TERMS[`${limit}WindowHours`] / HOURS_A_DAY;
}

export function planMove(
  from: PlanCode,
  to: PlanCode,
): 'upgrade' | 'downgrade' {
  return PLAN_CODES.indexOf(to) > PLAN_CODES.indexOf(from)
    ? 'upgrade'
    : 'downgrade';
}
