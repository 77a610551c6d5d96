import ConnectionNotice from '../components/people/ConnectionNotice';
import PersonFields from '../components/people/PersonFields';
import SettingsForm from '../components/settings/SettingsForm';
import { useCreateInvitationMutation } from '../store/endpoints/peopleApi';
import { getPersonFormValues, invitationSchema, PERSON_ERROR_FIELDS } from '../utils/personForm';

const EMAIL_PROPS = { label: 'Email', hint: 'They get a link that works for 7 days' };

const InvitePersonScreen = ({ route }) => {
  const [createInvitation] = useCreateInvitationMutation();

  // An omitted referenceNumber keeps the stored one when the email is already invited.
  const handleSubmit = ({ referenceNumber, ...fields }) =>
    createInvitation({ ...fields, referenceNumber: referenceNumber ?? undefined }).unwrap();

  return (
    <SettingsForm
      title="Invite by email"
      submitLabel="Send invitation"
      successMessage="Invitation sent"
      schema={invitationSchema}
      defaultValues={getPersonFormValues({ groupId: route.params?.groupId })}
      errorFields={PERSON_ERROR_FIELDS}
      onSubmit={handleSubmit}
    >
      {(form) => (
        <>
          <ConnectionNotice activity="Inviting" />
          <PersonFields form={form} emailProps={EMAIL_PROPS} />
        </>
      )}
    </SettingsForm>
  );
};

export default InvitePersonScreen;
