import { useEffect } from 'react';
import { announce } from '../../utils/toast';

/** Tells screen readers of a step or a result that replaced what was on screen. */
export function useAnnouncement(message: string): void {
  useEffect(() => announce(message), [message]);
}
