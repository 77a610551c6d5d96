import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import useSnackbar from './useSnackbar';

/** Keeps the snackbar `bottomOffset` points above the window's edge while the screen is focused. */
const useSnackbarOffset = (bottomOffset) => {
  const navigation = useContext(NavigationContext);
  const snackbar = useSnackbar();

  useEffect(() => {
    const applyOffset = () => snackbar?.setBottomOffset(bottomOffset);
    if (navigation?.isFocused()) applyOffset();
    return navigation?.addListener('focus', applyOffset);
  }, [bottomOffset, navigation, snackbar]);
};

export default useSnackbarOffset;
