import { useCallback } from 'react';
import type { Link } from '@galet/contract/api';
import { actionFor } from '../../navigation/links';
import { useAppNavigation } from './useAppNavigation';

/** Opens the place that an alert, a tip, a fix or an answer points to. */
export function useOpenLink(): (link: Link) => void {
  const navigation = useAppNavigation();
  return useCallback(
    link => navigation.dispatch(actionFor(link)),
    [navigation],
  );
}
