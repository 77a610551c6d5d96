import FormScreen from '../components/form/FormScreen';
import PersonFields from '../components/people/PersonFields';
import ConnectionNotice from '../components/status/ConnectionNotice';
import { useCreateInvitationMutation } from '../store/endpoints/peopleApi';
import { getPersonFormValues, invitationSchema, PERSON_ERROR_FIELDS } from '../utils/personForm';

const EMAIL_PROPS = { label: 'Email', hint: 'They get a link that works for 7 days' };

const InvitePersonScreen = ({ route }) => {
  const [createInvitation] = useCreateInvitationMutation();

  // An omitted referenceNumber keeps the stored one when the email is already invited.
  const handleSubmit = ({ referenceNumber, ...fields }) =>
    createInvitation({ ...fields, referenceNumber: referenceNumber ?? undefined }).unwrap();

  return (
    <FormScreen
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
    </FormScreen>
  );
};

export default InvitePersonScreen;
