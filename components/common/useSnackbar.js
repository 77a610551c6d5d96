import { useContext } from 'react';

import SnackbarContext from './SnackbarContext';

/** Returns `{ showSnackbar(message, { actionLabel, onAction }) }`. */
const useSnackbar = () => useContext(SnackbarContext);

export default useSnackbar;
