import ForgotPasswordLink from '../components/account/ForgotPasswordLink';
import NewPasswordField from '../components/account/NewPasswordField';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import Banner from '../components/status/Banner';
import { useMe } from '../hooks/useMe';
import { useChangePasswordMutation } from '../store/endpoints/accountApi';
import { changePasswordSchema } from '../utils/accountSchemas';

const ChangePasswordScreen = () => {
  const { person } = useMe();
  const [changePassword] = useChangePasswordMutation();

  return (
    <FormScreen
      title="Change password"
      successMessage="Password changed."
      schema={changePasswordSchema}
      defaultValues={{ currentPassword: '', newPassword: '' }}
      errorFields={{ invalid_credentials: 'currentPassword' }}
      errorMessages={{ invalid_credentials: 'That isn’t your current password.' }}
      onSubmit={(values) => changePassword(values).unwrap()}
    >
      {(form) => (
        <>
          <TextField
            control={form.control}
            name="currentPassword"
            label="Current password"
            type="password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <ForgotPasswordLink getEmail={() => person.email} />
          <NewPasswordField form={form} name="newPassword" label="New password" />
          <Banner message="You stay signed in here. Other phones will be signed out." />
        </>
      )}
    </FormScreen>
  );
};

export default ChangePasswordScreen;
