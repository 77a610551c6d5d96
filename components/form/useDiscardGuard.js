import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

/**
 * Returns the `guard` prop of DiscardGuard. `allowLeave()` takes effect synchronously, so a screen
 * can navigate away immediately after saving. `leaveScreen()` also goes back, if the screen is
 * still focused.
 */
const useDiscardGuard = () => {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  return useMemo(
    () => ({
      allowLeave: () => {
        isLeaveAllowedRef.current = true;
      },
      leaveScreen: () => {
        isLeaveAllowedRef.current = true;
        if (navigation.isFocused()) navigation.goBack();
      },
      isLeaveAllowed: () => isLeaveAllowedRef.current,
    }),
    [navigation],
  );
};

export default useDiscardGuard;
