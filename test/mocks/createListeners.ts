/** The listener list of an Expo module. */
export function createListeners() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
