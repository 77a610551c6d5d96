import { useState } from 'react';

import CheckEmailView from '../components/account/CheckEmailView';
import PrivacyNoticeLink from '../components/account/PrivacyNoticeLink';
import RegistrationFields from '../components/account/RegistrationFields';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import DiscardGuard from '../components/form/DiscardGuard';
import FormFooter from '../components/form/FormFooter';
import Banner from '../components/status/Banner';
import { INVITATION_HINT } from '../data/accountText';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useServerForm } from '../hooks/useServerForm';
import { useRequestRegistrationMutation } from '../store/endpoints/authApi';
import { createRegistrationRequest, registrationSchema } from '../utils/accountSchemas';

const DEFAULT_VALUES = {
  isPersonal: false,
  orgName: '',
  orgType: 'school',
  applicantName: '',
  email: '',
  password: '',
};

const RegistrationScreen = () => {
  const { getTimezone } = useDeviceServices();
  const [requestRegistration] = useRequestRegistrationMutation();
  const [sentRequest, setSentRequest] = useState(null);
  const form = useServerForm({
    schema: registrationSchema,
    defaultValues: DEFAULT_VALUES,
    errorFields: { account_exists: 'email' },
    errorMessages: { account_exists: 'Account already exists. Go back to sign in.' },
    async onSubmit(values) {
      const request = createRegistrationRequest(values, getTimezone());
      await requestRegistration(request).unwrap();
      setSentRequest(request);
    },
  });

  if (sentRequest) {
    return (
      <CheckEmailView
        email={sentRequest.email}
        message="Open the link we sent to confirm your address. Then you can sign in."
        linkLifetime="24 hours"
        onResend={() => requestRegistration(sentRequest).unwrap()}
        onChangeEmail={() => setSentRequest(null)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Request registration" />}
      footer={<FormFooter form={form} label="Send request" />}
    >
      <Banner icon="mail-outline" message={INVITATION_HINT} />
      <RegistrationFields form={form} />
      <PrivacyNoticeLink />
      <DiscardGuard isDirty={form.isDirty} title="Discard this request?" />
    </Screen>
  );
};

export default RegistrationScreen;
