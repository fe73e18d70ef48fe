import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { StackParams } from '../../navigation/types';

export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation<StackNavigationProp<StackParams>>();
}
