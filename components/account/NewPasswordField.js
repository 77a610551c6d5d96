import { MIN_PASSWORD_LENGTH } from '../../data/limits';
import TextField from '../form/TextField';

/** The last field of a `useServerForm` form; its return key submits the form. */
const NewPasswordField = ({ form, name = 'password', label }) => (
  <TextField
    control={form.control}
    name={name}
    label={label}
    type="newPassword"
    hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
    returnKeyType="go"
    onSubmitEditing={form.submit}
  />
);

export default NewPasswordField;
