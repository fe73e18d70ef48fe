import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { SupportScreen } from '../../screens/support/SupportScreen';
import type { ScreenTable } from '../types';

export const chatScreens: ScreenTable = {
  Assistant: AssistantScreen,
  Support: SupportScreen,
};
