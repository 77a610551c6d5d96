import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';

export const POLLING_INTERVAL_MS = 30_000;

/** Calls `refetch` when the screen regains focus and, with `shouldPoll`, every 30 seconds on it. */
export const useRefreshWhileVisible = (refetch, { shouldPoll = false } = {}) => {
  const hasBeenFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      // Mounting the query has already fetched it.
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
      if (!shouldPoll) return undefined;

      const timer = setInterval(() => {
        if (AppState.currentState !== 'background') refetch();
      }, POLLING_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch, shouldPoll]),
  );
};
