import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppNavigation } from './useAppNavigation';

/** What Back does on a screen: its own step back if it has one, or else leaving. */
export function useBack(stepBack?: () => void): () => void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!stepBack || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          stepBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [stepBack]),
  );
  return stepBack ?? navigation.goBack;
}
