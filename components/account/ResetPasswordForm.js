import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServerForm } from '../../hooks/useServerForm';
import { useLoginMutation } from '../../store/endpoints/authApi';
import { signIn } from '../../store/session/sessionThunks';
import { resetPasswordSchema } from '../../utils/accountSchemas';
import Button from '../common/Button';
import Screen from '../common/Screen';
import SuccessView from '../common/SuccessView';
import useSnackbar from '../common/useSnackbar';
import AuthHeading from './AuthHeading';
import LinkFormScreen from './LinkFormScreen';
import NewPasswordField from './NewPasswordField';

/** `onReset` receives the new password and returns a promise. */
const ResetPasswordForm = ({ email, onReset }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const [login] = useLoginMutation();
  const [isSignInRequired, setIsSignInRequired] = useState(false);
  const form = useServerForm({
    schema: resetPasswordSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await onReset(password);
      // The link is now used, so a failed sign-in must not lead back to this form.
      const { data: tokens } = await login({ email, password });
      if (tokens) {
        await dispatch(signIn(tokens));
        showSnackbar('Password changed.');
      } else {
        setIsSignInRequired(true);
      }
    },
  });

  if (isSignInRequired) {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <SuccessView title="Password changed" message={`Use it to sign in as ${email}.`} />
      </Screen>
    );
  }

  return (
    <LinkFormScreen form={form} email={email} submitLabel="Save and sign in">
      {(guardedForm) => (
        <>
          <AuthHeading
            icon="key"
            title="Choose a new password"
            message={`For ${email}. Other phones will be signed out.`}
          />
          <NewPasswordField form={guardedForm} label="New password" />
        </>
      )}
    </LinkFormScreen>
  );
};

export default ResetPasswordForm;
