import { useState } from 'react';

import AuthBackdrop from '../components/account/AuthBackdrop';
import AuthHeading from '../components/account/AuthHeading';
import CheckEmailView from '../components/account/CheckEmailView';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import FormFooter from '../components/form/FormFooter';
import TextField from '../components/form/TextField';
import { useServerForm } from '../hooks/useServerForm';
import { useRequestPasswordResetMutation } from '../store/endpoints/authApi';
import { forgotPasswordSchema } from '../utils/accountSchemas';

const ForgotPasswordScreen = ({ route }) => {
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [sentEmail, setSentEmail] = useState(null);
  const form = useServerForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await requestPasswordReset({ email }).unwrap();
      setSentEmail(email);
    },
  });

  if (sentEmail) {
    return (
      <CheckEmailView
        email={sentEmail}
        message="If this address has an account, a link to choose a new password is on its way."
        linkLifetime="1 hour"
        onResend={() => requestPasswordReset({ email: sentEmail }).unwrap()}
        onChangeEmail={() => setSentEmail(null)}
      />
    );
  }

  return (
    <Screen
      backdrop={<AuthBackdrop />}
      header={<ScreenHeader />}
      footer={<FormFooter form={form} label="Send reset link" />}
    >
      <AuthHeading
        icon="key"
        title="Forgot your password?"
        message="Enter your email and we’ll send you a link to choose a new one."
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        type="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
};

export default ForgotPasswordScreen;
