import { useDispatch } from 'react-redux';

import useSnackbar from '../components/common/useSnackbar';
import { discardOwnerEntries } from '../store/outbox/outboxSlice';
import { signOut } from '../store/session/sessionThunks';
import { useMe } from './useMe';

/**
 * Returns a function to call once the server has deleted the account. It removes everything that
 * this phone holds for the person, including their outbox, and then shows `message`.
 */
export const useEraseLocalAccount = () => {
  const dispatch = useDispatch();
  const { person } = useMe();
  const { showSnackbar } = useSnackbar();

  return async (message) => {
    dispatch(discardOwnerEntries(person.id));
    await dispatch(signOut());
    showSnackbar(message);
  };
};
