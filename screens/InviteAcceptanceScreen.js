import InvitationForm from '../components/account/InvitationForm';
import LinkStatusScreen from '../components/account/LinkStatusScreen';
import Button from '../components/common/Button';
import Banner from '../components/status/Banner';
import { useMe } from '../hooks/useMe';
import {
  LINK_PREVIEW_OPTIONS,
  useAcceptInvitationMutation,
  usePreviewInvitationQuery,
} from '../store/endpoints/authApi';
import { isExpiredLinkError } from '../utils/deepLinks';

const InviteAcceptanceScreen = ({ navigation, route }) => {
  const { token } = route.params;
  const me = useMe();
  const query = usePreviewInvitationQuery({ token }, LINK_PREVIEW_OPTIONS);
  const [acceptInvitation, acceptance] = useAcceptInvitationMutation();
  const isExpired = [query.error, acceptance.error].some(isExpiredLinkError);

  if (query.data && !isExpired) {
    return (
      <InvitationForm
        invitation={query.data}
        onAccept={(values) => acceptInvitation({ token, ...values }).unwrap()}
      />
    );
  }

  return (
    <LinkStatusScreen
      query={query}
      isExpired={isExpired}
      title="This invitation has expired"
      message="Invitations work once, for 7 days. If you have already joined, just sign in."
    >
      <Banner
        icon="mail-outline"
        title="Not joined yet?"
        message="Look for a newer invitation email, or ask your administrator to send it again."
      />
      <Button label={me ? 'Done' : 'Go to sign in'} onPress={() => navigation.goBack()} />
    </LinkStatusScreen>
  );
};

export default InviteAcceptanceScreen;
