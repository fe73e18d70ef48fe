import { useMemo } from 'react';
import { listCountries } from '../../services/profile';
import type { Choice } from '../../utils/choices';
import { useRemote, type Remote } from '../data/useRemote';

export function useCountries(): Remote<Choice[]> {
  const countries = useRemote(listCountries, {});
  const items = countries.data?.items;
  const data = useMemo(
    () => items?.map(({ code, name }) => ({ value: code, label: name })),
    [items],
  );
  return { ...countries, data };
}
