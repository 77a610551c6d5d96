import TextField from '../form/TextField';

/** The email field above a `password` field; password managers store it as the username. */
const UsernameField = ({ control, setFocus }) => (
  <TextField
    control={control}
    name="email"
    label="Email"
    type="email"
    textContentType="username"
    returnKeyType="next"
    onSubmitEditing={() => setFocus('password')}
  />
);

export default UsernameField;
