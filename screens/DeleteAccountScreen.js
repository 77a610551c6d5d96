import ForgotPasswordLink from '../components/account/ForgotPasswordLink';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import FormFooter from '../components/form/FormFooter';
import TextField from '../components/form/TextField';
import InfoList from '../components/settings/InfoList';
import LastChiefAdminView from '../components/settings/LastChiefAdminView';
import Banner from '../components/status/Banner';
import { useEraseLocalAccount } from '../hooks/useEraseLocalAccount';
import { useMe } from '../hooks/useMe';
import { useServerForm } from '../hooks/useServerForm';
import { useDeleteMeMutation } from '../store/endpoints/accountApi';
import { deleteAccountSchema } from '../utils/accountSchemas';

const ERASED_DATA = {
  icon: 'trash-outline',
  tone: 'danger',
  title: 'Erased',
  subtitle:
    'Your sign-in, name, email, reference number, notes and itineraries, and anything unsent on this phone.',
};

const RETAINED_READINGS = {
  icon: 'document-text-outline',
  tone: 'neutral',
  title: 'Kept without your name',
  subtitle: 'Your readings stay in your organisation’s reports as “Deleted person”.',
};

const ERASED_PERSONAL_LOG = {
  ...ERASED_DATA,
  subtitle: 'Your sign-in, your details and your whole log: every reading, note and itinerary.',
};

const DeleteAccountScreen = () => {
  const { person, organisation } = useMe();
  const eraseLocalAccount = useEraseLocalAccount();
  const [deleteMe, deletion] = useDeleteMeMutation();
  const form = useServerForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    errorFields: { invalid_credentials: 'password' },
    errorMessages: { invalid_credentials: 'That isn’t your password.' },
    async onSubmit(values) {
      await deleteMe(values).unwrap();
      await eraseLocalAccount('Your account has been deleted.');
    },
  });
  const header = <ScreenHeader title="Delete my account" />;

  if (deletion.error?.code === 'last_chief_admin') {
    return (
      <Screen header={header}>
        <LastChiefAdminView />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<FormFooter form={form} variant="danger" label="Delete account for good" />}
    >
      <Banner
        tone="danger"
        icon="warning"
        title="This can’t be undone"
        message={`You are deleting the account of ${person.email}.`}
      />
      <InfoList
        items={organisation.isPersonal ? [ERASED_PERSONAL_LOG] : [ERASED_DATA, RETAINED_READINGS]}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        type="password"
        returnKeyType="done"
      />
      <ForgotPasswordLink getEmail={() => person.email} />
    </Screen>
  );
};

export default DeleteAccountScreen;
