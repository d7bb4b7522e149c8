/**
 * Holds each notification press until a listener exists, because the press
 * that launches the app arrives before the first screen has subscribed.
 */
export function createPressChannel() {
  const listeners = new Set();
  const undeliveredIds = [];

  function deliverPresses() {
    while (listeners.size > 0 && undeliveredIds.length > 0) {
      const id = undeliveredIds.shift();
      [...listeners].forEach(listener => listener(id));
    }
  }

  return {
    publishPress(id) {
      undeliveredIds.push(id);
      deliverPresses();
    },

    subscribeToPress(listener) {
      listeners.add(listener);
      deliverPresses();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
