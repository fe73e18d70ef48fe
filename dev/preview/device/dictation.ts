import type { Dictation } from '../../../src/device/Device';
import { controls } from '../controls';

const WORD_MS = 150;
let listening = false;

/** Says the panel's sentence, a word at a time. */
export const dictation: Dictation = {
  async listen(_, onText) {
    const { microphone, dictated } = controls.get();
    if (microphone === 'denied') {
      return 'denied';
    }
    const words = dictated.split(' ');
    listening = true;
    for (let heard = 1; listening && heard <= words.length; heard++) {
      onText(words.slice(0, heard).join(' '));
      await new Promise(resolve => setTimeout(resolve, WORD_MS));
    }
    return 'finished';
  },
  stop() {
    listening = false;
  },
};
