import Share from 'react-native-share';
import type { Sharing } from '../Device';

function base64Of(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const sharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    await Share.open({
      // Given a single `url`, Android adds an extension of its own, and knows none for OFX.
      urls: [`data:${mimeType};base64,${await base64Of(content)}`],
      filenames: [name],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
