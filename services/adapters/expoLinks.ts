import * as Linking from 'expo-linking';

import { LINK_PREFIX } from '@/domain/links';
import type { Links } from '@/services/links';

export const expoLinks: Links = {
  onOpen(handler) {
    function handleUrl(url: string | null): void {
      // The library keeps the last URL, and would report it again at the next subscription.
      Linking.clearInitialURL();
      // A development build is also opened by URLs of its own scheme.
      if (url?.toLowerCase().startsWith(LINK_PREFIX)) handler(url);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    handleUrl(Linking.getLinkingURL());
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
