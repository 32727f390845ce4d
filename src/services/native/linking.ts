import { Linking } from 'react-native';
import type { UrlOpener } from '../device/system';

/** Links come from strangers, and any other scheme can trigger an action in another app. */
const ALLOWED_SCHEME = /^(https?|tel):/i;

export const nativeUrlOpener: UrlOpener = {
  async openUrl(url) {
    if (!ALLOWED_SCHEME.test(url)) {
      throw new Error('url must use the http, https or tel scheme');
    }
    await Linking.openURL(url);
  },
};
