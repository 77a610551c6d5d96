/** Returns a function that unsubscribes. */
export const subscribeToWindowEvent = (eventName, listener) => {
  window.addEventListener(eventName, listener);
  return () => window.removeEventListener(eventName, listener);
};
