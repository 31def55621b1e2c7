/** A mock of expo-linking. It keeps the last URL until it is cleared, as the native module does. */
import { createListeners } from './createListeners';

const listeners = createListeners();
let lastUrl = null;

export const linkingState = {
  openUrl(url) {
    lastUrl = url;
    listeners.emit({ url });
  },
};

export const getLinkingURL = () => lastUrl;
export const addEventListener = (_type, listener) => listeners.addListener(listener);

export function clearInitialURL() {
  lastUrl = null;
}
