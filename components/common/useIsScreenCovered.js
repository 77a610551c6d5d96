import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Whether the enclosing screen has lost focus. Unlike useIsFocused, it works outside a screen. */
const useIsScreenCovered = () => {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((type) =>
        navigation?.addListener(type, listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
};

export default useIsScreenCovered;
