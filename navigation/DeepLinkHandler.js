import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import SwitchAccountDialog from '../components/account/SwitchAccountDialog';
import useSnackbar from '../components/common/useSnackbar';
import { useMe } from '../hooks/useMe';
import { signOut } from '../store/session/sessionThunks';
import { getLinkAction } from '../utils/deepLinks';

const createOpenAction = (link, isSignedIn) => {
  if (isSignedIn) return StackActions.push(link.name, link.params);
  const routes = link.name === 'Login' ? [link] : [{ name: 'Login' }, link];
  return CommonActions.reset({ index: routes.length - 1, routes });
};

/** Opens `link`. A link that requires a sign-out stays pending, and opens after the remount. */
const DeepLinkHandler = ({ link, onHandled }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const signedInEmail = useMe()?.person.email ?? null;
  const action = getLinkAction(link, signedInEmail);

  useEffect(() => {
    if (action === 'confirmSignOut') return;
    if (action === 'open') navigation.dispatch(createOpenAction(link, signedInEmail !== null));
    else showSnackbar(`You’re already signed in as ${signedInEmail}.`);
    onHandled();
  }, [action, link, navigation, onHandled, showSnackbar, signedInEmail]);

  if (action !== 'confirmSignOut') return null;
  return (
    <SwitchAccountDialog isVisible onConfirm={() => dispatch(signOut())} onDismiss={onHandled} />
  );
};

export default DeepLinkHandler;
