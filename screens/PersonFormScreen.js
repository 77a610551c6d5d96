import QueryStatus from '../components/common/QueryStatus';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import FormScreen from '../components/form/FormScreen';
import PersonEditor from '../components/people/PersonEditor';
import { useGetPersonQuery, useUpdatePersonMutation } from '../store/endpoints/peopleApi';
import { getChangedFields } from '../utils/changedFields';
import {
  getPersonFormValues,
  invitationSchema,
  PERSON_ERROR_FIELDS,
  personSchema,
} from '../utils/personForm';

const TITLE = 'Edit person';

const PersonFormScreen = ({ route }) => {
  const query = useGetPersonQuery(route.params.personId);
  const [updatePerson] = useUpdatePersonMutation();
  const person = query.currentData;

  if (!person) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const handleSubmit = (values) =>
    updatePerson({ id: person.id, ...getChangedFields(person, values) }).unwrap();

  return (
    <FormScreen
      key={person.id}
      title={TITLE}
      successMessage="Changes saved"
      schema={person.status === 'invited' ? invitationSchema : personSchema}
      defaultValues={getPersonFormValues(person)}
      errorFields={PERSON_ERROR_FIELDS}
      onSubmit={handleSubmit}
    >
      {(form, leaveScreen) => <PersonEditor person={person} form={form} onRemoved={leaveScreen} />}
    </FormScreen>
  );
};

export default PersonFormScreen;
