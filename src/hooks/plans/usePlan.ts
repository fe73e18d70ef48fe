import { useTranslation } from 'react-i18next';
import type { PlanOverview, PlanWorth } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import {
  changePlan,
  getPlan,
  getPlanWorth,
  switchOption,
  withdrawPlanChange,
} from '../../services/plans';
import { useCommand, type Command } from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';

export function usePlan(): Remote<PlanOverview> {
  return useRemote(getPlan, {});
}

export function usePlanWorth(): Remote<PlanWorth> {
  return useRemote(getPlanWorth, {});
}

export function usePlanChange(): Command<'PUT /plan'> {
  const { t } = useTranslation();
  return useCommand(changePlan, {
    reviewIn: 'sheet',
    success: t('plan.change.done'),
  });
}

export function usePlanWithdrawal(): Command<'DELETE /plan/pending'> {
  const { t } = useTranslation();
  return useCommand(withdrawPlanChange, {
    success: ({ plan }) =>
      t('plan.pending.withdrawn', { plan: PLAN_NAMES[plan] }),
  });
}

export function useOptionSwitch(): Command<'PUT /options/:code'> {
  const { t } = useTranslation();
  return useCommand(switchOption, {
    reviewIn: 'sheet',
    success: ({ code, active }) =>
      t(`plan.options.${code}.${active ? 'on' : 'off'}`),
  });
}
