import AppText from '../components/common/AppText';
import DetailRow from '../components/common/DetailRow';
import RowGroup from '../components/common/RowGroup';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import { ROLE_LABELS } from '../data/labels';
import { useMe } from '../hooks/useMe';
import { useUpdateMeMutation } from '../store/endpoints/meApi';
import { profileSchema } from '../utils/accountSchemas';

const getProfileDetails = ({ person, organisation, group, administeredGroups }) =>
  Object.entries({
    Email: person.email,
    ...(!organisation.isPersonal && {
      Organisation: organisation.name,
      Role: ROLE_LABELS[person.role],
      Group: group?.name,
      Manages: administeredGroups.map(({ name }) => name).join(', '),
      'Reference number': person.referenceNumber,
    }),
  }).filter(([, value]) => value);

const ProfileScreen = () => {
  const me = useMe();
  const [updateMe] = useUpdateMeMutation();

  return (
    <FormScreen
      title="Profile"
      successMessage="Profile saved."
      schema={profileSchema}
      defaultValues={{ name: me.person.name }}
      onSubmit={(values) => updateMe(values).unwrap()}
    >
      {(form) => (
        <>
          <TextField
            control={form.control}
            name="name"
            label="Your name"
            type="name"
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
          <RowGroup>
            {getProfileDetails(me).map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
          </RowGroup>
          {me.person.role !== 'chiefAdmin' && (
            <AppText variant="small" tone="secondary">
              Your chief administrator can change your role and group.
            </AppText>
          )}
        </>
      )}
    </FormScreen>
  );
};

export default ProfileScreen;
