import { useMemo, useRef } from 'react';

/**
 * Returns the `guard` prop of DiscardGuard. `allowLeave()` takes effect synchronously, so a screen
 * can navigate away immediately after saving.
 */
const useDiscardGuard = () => {
  const isLeaveAllowedRef = useRef(false);

  return useMemo(
    () => ({
      allowLeave: () => {
        isLeaveAllowedRef.current = true;
      },
      isLeaveAllowed: () => isLeaveAllowedRef.current,
    }),
    [],
  );
};

export default useDiscardGuard;
