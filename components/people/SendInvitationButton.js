import { useCreateInvitationMutation } from '../../store/endpoints/peopleApi';
import { setSubmitError } from '../../utils/formErrors';
import { getPersonFormValues, PERSON_ERROR_FIELDS } from '../../utils/personForm';
import Button from '../common/Button';
import useSnackbar from '../common/useSnackbar';

/** Invites an existing person with the current values of `form`, which the server also stores. */
const SendInvitationButton = ({ person, form }) => {
  const { showSnackbar } = useSnackbar();
  const [createInvitation, { isLoading }] = useCreateInvitationMutation();

  const sendInvitation = async (values) => {
    if (!values.email) {
      const message = 'Enter an email address to send the invitation to.';
      form.setError('email', { message }, { shouldFocus: true });
      return;
    }
    const { error } = await createInvitation({ ...values, personId: person.id });
    if (error) {
      setSubmitError(form, { ...error, field: PERSON_ERROR_FIELDS[error.code] ?? error.field });
      return;
    }
    form.reset(getPersonFormValues(values));
    showSnackbar(`Invitation sent to ${values.email}`);
  };

  return (
    <Button
      variant="tonal"
      icon="mail-outline"
      label={person.invitation ? 'Resend invitation' : 'Send invitation'}
      isBusy={isLoading}
      onPress={() => form.handleSubmit(sendInvitation)()}
    />
  );
};

export default SendInvitationButton;
