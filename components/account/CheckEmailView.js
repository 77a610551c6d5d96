import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useMe } from '../../hooks/useMe';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Button from '../common/Button';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SuccessView from '../common/SuccessView';
import useSnackbar from '../common/useSnackbar';
import FormError from '../form/FormError';

/** Replaces a form once it has sent a link. `onResend` returns a promise that may reject. */
const CheckEmailView = ({ email, message, linkLifetime, onResend, onChangeEmail }) => {
  const navigation = useNavigation();
  const me = useMe();
  const { showSnackbar } = useSnackbar();
  const [resendState, setResendState] = useState({});

  const handleResend = async () => {
    setResendState({ isPending: true });
    try {
      await onResend();
      setResendState({});
      showSnackbar('Sent again. Only the newest link works.');
    } catch (error) {
      setResendState({ errorMessage: getErrorMessage(error) });
    }
  };

  const handleClose = () => (me ? navigation.goBack() : navigation.popTo('Login', { email }));

  return (
    <Screen
      header={<ScreenHeader leading="close" onBack={handleClose} />}
      footer={<Button label={me ? 'Done' : 'Back to sign in'} onPress={handleClose} />}
    >
      <SuccessView icon="mail-open" tone="primary" title="Check your email" message={message}>
        <RowGroup>
          <DetailRow label="Sent to" value={email} />
          <DetailRow label="Link works for" value={linkLifetime} />
        </RowGroup>
        <AppText variant="small" tone="secondary" align="center">
          Nothing after a minute? Look in your spam folder.
        </AppText>
        <FormError message={resendState.errorMessage} />
        <Button
          label="Resend email"
          variant="tonal"
          icon="refresh"
          isBusy={resendState.isPending}
          onPress={handleResend}
        />
        <Button label="Use a different email" variant="text" onPress={onChangeEmail} />
      </SuccessView>
    </Screen>
  );
};

export default CheckEmailView;
