import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useAppDispatch } from '../data/useStore';

/** Whether the app switcher may be showing the app. A passkey prompt is not the switcher. */
export function useCovered(): boolean {
  const dispatch = useAppDispatch();
  const [covered, setCovered] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      const prompting = dispatch((_, getState) => getState().session.prompting);
      // Android has no inactive state: its prompt sends the app to the background.
      const underPrompt = Platform.OS === 'android' ? 'background' : 'inactive';
      setCovered(state !== 'active' && !(prompting && state === underPrompt));
    });
    return () => subscription.remove();
  }, [dispatch]);

  return covered;
}
