import { useState } from 'react';

import { useMe } from '../../hooks/useMe';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import DiscardGuard from '../form/DiscardGuard';
import FormFooter from '../form/FormFooter';
import AuthBackdrop from './AuthBackdrop';
import SwitchAccountDialog from './SwitchAccountDialog';

/**
 * The frame of a form that signs `email` in. While another person is signed in, it asks first.
 * `children` is called with the form whose `submit` includes that question.
 */
const LinkFormScreen = ({ form, email, submitLabel, children }) => {
  const me = useMe();
  const [isConfirming, setIsConfirming] = useState(false);
  const isAnotherPersonSignedIn = me !== null && me.person.email !== email;
  const guardedForm = isAnotherPersonSignedIn
    ? { ...form, submit: form.handleSubmit(() => setIsConfirming(true)) }
    : form;

  const handleConfirm = () => {
    setIsConfirming(false);
    form.submit();
  };

  return (
    <Screen
      backdrop={<AuthBackdrop />}
      header={<ScreenHeader leading="close" />}
      footer={<FormFooter form={guardedForm} label={submitLabel} />}
    >
      {children(guardedForm)}
      {isAnotherPersonSignedIn && (
        <SwitchAccountDialog
          isVisible={isConfirming}
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard isDirty={form.isDirty} />
    </Screen>
  );
};

export default LinkFormScreen;
