import AppText from '../components/common/AppText';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import FormFooter from '../components/form/FormFooter';
import TextField from '../components/form/TextField';
import InfoList from '../components/settings/InfoList';
import Banner from '../components/status/Banner';
import { useEraseLocalAccount } from '../hooks/useEraseLocalAccount';
import { useMe } from '../hooks/useMe';
import { useServerForm } from '../hooks/useServerForm';
import { useDeleteOrganisationMutation } from '../store/endpoints/accountApi';
import { createNameConfirmationSchema } from '../utils/organisationSettings';

const CONSEQUENCES = [
  {
    icon: 'people-outline',
    tone: 'danger',
    title: 'Every account',
    subtitle: 'Everyone is signed out at once and can’t sign in again, including you.',
  },
  {
    icon: 'documents-outline',
    tone: 'danger',
    title: 'Every record',
    subtitle: 'All groups, readings, itineraries and announcements. Export what you need first.',
  },
];

const DeleteOrganisationScreen = () => {
  const { name } = useMe().organisation;
  const eraseLocalAccount = useEraseLocalAccount();
  const [deleteOrganisation] = useDeleteOrganisationMutation();
  const form = useServerForm({
    schema: createNameConfirmationSchema(name),
    defaultValues: { name: '' },
    async onSubmit() {
      await deleteOrganisation({ name }).unwrap();
      await eraseLocalAccount(`${name} has been deleted.`);
    },
  });

  return (
    <Screen
      header={<ScreenHeader title="Delete organisation" />}
      footer={<FormFooter form={form} variant="danger" label="Delete organisation for good" />}
    >
      <Banner
        tone="danger"
        icon="warning"
        title="This can’t be undone"
        message="Everything below is erased, for everyone."
      />
      <InfoList items={CONSEQUENCES} />
      <AppText>
        To confirm, type <AppText weight="bold">{name}</AppText>
      </AppText>
      <TextField
        control={form.control}
        name="name"
        label="Organisation name"
        type="code"
        returnKeyType="done"
      />
    </Screen>
  );
};

export default DeleteOrganisationScreen;
