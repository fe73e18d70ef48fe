import { Linking } from 'react-native';
import type { Pages } from '../Device';

const LINK_BACK = /^galet:\/\/deposit\b/;

export const pages: Pages = {
  open: url => Linking.openURL(url),

  onLinkBack(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (LINK_BACK.test(url)) {
        listener();
      }
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
