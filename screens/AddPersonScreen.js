import FormScreen from '../components/form/FormScreen';
import PersonFields from '../components/people/PersonFields';
import Banner from '../components/status/Banner';
import ConnectionNotice from '../components/status/ConnectionNotice';
import { useCreatePersonMutation } from '../store/endpoints/peopleApi';
import { getPersonFormValues, personSchema } from '../utils/personForm';

const EMAIL_PROPS = {
  label: 'Email (optional)',
  hint: 'For reminders, and for an invitation later',
};

const AddPersonScreen = ({ route }) => {
  const [createPerson] = useCreatePersonMutation();

  const handleSubmit = ({ name, email, groupId, referenceNumber }) =>
    createPerson({ name, email: email ?? undefined, groupId, referenceNumber }).unwrap();

  return (
    <FormScreen
      title="Add without a sign-in"
      submitLabel="Add person"
      successMessage="Person added"
      schema={personSchema}
      defaultValues={getPersonFormValues({ groupId: route.params?.groupId })}
      onSubmit={handleSubmit}
    >
      {(form) => (
        <>
          <ConnectionNotice activity="Adding people" />
          <Banner message="They join the roster at once, and an administrator fills in their readings." />
          <PersonFields form={form} emailProps={EMAIL_PROPS} hasRole={false} />
        </>
      )}
    </FormScreen>
  );
};

export default AddPersonScreen;
