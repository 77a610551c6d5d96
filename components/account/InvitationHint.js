import AppText from '../common/AppText';

const InvitationHint = () => (
  <AppText variant="small" tone="secondary" align="center">
    Invited by your school or company? Use the link in your invitation email instead.
  </AppText>
);

export default InvitationHint;
