import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AuthBackdrop from '../components/account/AuthBackdrop';
import AuthHeading from '../components/account/AuthHeading';
import ForgotPasswordLink from '../components/account/ForgotPasswordLink';
import UsernameField from '../components/account/UsernameField';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Logo from '../components/common/Logo';
import Screen from '../components/common/Screen';
import FormError from '../components/form/FormError';
import TextField from '../components/form/TextField';
import Banner from '../components/status/Banner';
import { INVITATION_HINT } from '../data/accountText';
import { useServerForm } from '../hooks/useServerForm';
import { useLoginMutation } from '../store/endpoints/authApi';
import { selectHasSessionExpired } from '../store/session/sessionSlice';
import { signIn } from '../store/session/sessionThunks';
import { spacing } from '../theme/tokens';
import { loginSchema } from '../utils/accountSchemas';
import { ERROR_MESSAGES } from '../utils/errorMessages';

const LoginScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const [login] = useLoginMutation();
  const { control, getValues, setFocus, reset, submit, isSubmitting, submitError } = useServerForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    errorFields: { invalid_credentials: 'password' },
    errorMessages: { network_error: 'Signing in needs a connection. Check yours and try again.' },
    onSubmit: async (credentials) => dispatch(signIn(await login(credentials).unwrap())),
  });

  const suggestedEmail = route.params?.email;
  useEffect(() => {
    if (suggestedEmail) reset({ email: suggestedEmail, password: '' });
  }, [reset, suggestedEmail]);

  return (
    <Screen backdrop={<AuthBackdrop />}>
      <View style={styles.brand}>
        <Logo />
      </View>
      <AuthHeading title="Welcome back" message="Sign in to record today’s temperature." />
      {hasSessionExpired && <Banner isAnnounced message={ERROR_MESSAGES.invalid_token} />}
      <UsernameField control={control} setFocus={setFocus} />
      <TextField
        control={control}
        name="password"
        label="Password"
        type="password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ForgotPasswordLink getEmail={() => getValues('email')} />
      <FormError message={submitError} />
      <Button label="Sign in" isBusy={isSubmitting} onPress={submit} />
      <View style={styles.registration}>
        <AppText variant="small" tone="secondary" align="center">
          Setting up a company, a school or just yourself?
        </AppText>
        <Button
          label="Request registration"
          variant="tonal"
          onPress={() => navigation.navigate('Registration')}
        />
        <AppText variant="small" tone="secondary" align="center">
          {INVITATION_HINT}
        </AppText>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  registration: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingTop: spacing.md },
});

export default LoginScreen;
