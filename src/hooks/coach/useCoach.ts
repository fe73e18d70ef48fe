import { useState } from 'react';
import type { Answer, CoachMonth, Forecast } from '@galet/contract/api';
import { getCoachMonth, getForecast, listGoals } from '../../services/coach';
import { monthsBetween } from '../../utils/days';
import { useRemote, type Remote } from '../data/useRemote';

export interface MonthChoice {
  /** Newest first. */
  months: string[];
  month: string | undefined;
  choose(month: string | undefined): void;
}

export function useCoachMonth(): MonthChoice & { report: Remote<CoachMonth> } {
  const [chosen, choose] = useState<string>();
  const current = useRemote(getCoachMonth, { query: {} });
  const { firstMonth, currentMonth } = current.data ?? {};
  const month = chosen ?? currentMonth;
  const isPast = month !== currentMonth;
  const past = useRemote(getCoachMonth, isPast ? { query: { month } } : null);
  return {
    report: isPast ? past : current,
    months:
      firstMonth && currentMonth ? monthsBetween(firstMonth, currentMonth) : [],
    month,
    choose,
  };
}

export function useForecast(): Remote<Forecast> {
  return useRemote(getForecast, {});
}

export function useGoals(): Remote<Answer<'GET /goals'>> {
  return useRemote(listGoals, {});
}
