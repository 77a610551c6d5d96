import LinkStatusScreen from '../components/account/LinkStatusScreen';
import ResetPasswordForm from '../components/account/ResetPasswordForm';
import Button from '../components/common/Button';
import {
  LINK_PREVIEW_OPTIONS,
  usePreviewPasswordResetQuery,
  useResetPasswordMutation,
} from '../store/endpoints/authApi';
import { isExpiredLinkError } from '../utils/deepLinks';

const ResetPasswordScreen = ({ navigation, route }) => {
  const { token } = route.params;
  const query = usePreviewPasswordResetQuery({ token }, LINK_PREVIEW_OPTIONS);
  const [resetPassword, reset] = useResetPasswordMutation();
  const isExpired = [query.error, reset.error].some(isExpiredLinkError);
  const email = query.data?.email;

  if (email && !isExpired) {
    return (
      <ResetPasswordForm
        email={email}
        onReset={(password) => resetPassword({ token, password }).unwrap()}
      />
    );
  }

  return (
    <LinkStatusScreen
      query={query}
      isExpired={isExpired}
      title="This link has expired"
      message="Password reset links work once, for 1 hour, and only the newest one works."
    >
      <Button
        label="Request a new link"
        onPress={() => navigation.replace('ForgotPassword', { email })}
      />
    </LinkStatusScreen>
  );
};

export default ResetPasswordScreen;
