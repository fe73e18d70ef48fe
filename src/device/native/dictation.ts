import { LOCALES } from '@galet/contract/language';
import Recognizer from '../../specs/NativeDictation';
import type { Dictation } from '../Device';
import { platform } from './platform';

/** So that a stop during the permission prompt keeps the microphone shut. */
let wanted = false;

export const dictation: Dictation = {
  async listen(language, onText) {
    wanted = true;
    if (!(await platform.askDictation())) {
      return 'denied';
    }
    if (!wanted) {
      return 'finished';
    }
    const subscription = Recognizer.onText(onText);
    return Recognizer.listen(LOCALES[language]).finally(() =>
      subscription.remove(),
    );
  },

  stop() {
    wanted = false;
    Recognizer.stop();
  },
};
