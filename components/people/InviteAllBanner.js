import { useState } from 'react';

import { useCreateInvitationsMutation } from '../../store/endpoints/peopleApi';
import { describeBulkInvitation } from '../../utils/people';
import { formatPeopleCount } from '../../utils/text';
import ActionDialog from '../common/ActionDialog';
import useSnackbar from '../common/useSnackbar';
import Banner from '../status/Banner';

const InviteAllBanner = ({ invitableCount }) => {
  const { showSnackbar } = useSnackbar();
  const [createInvitations] = useCreateInvitationsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatPeopleCount(invitableCount);

  const handleConfirm = async () =>
    showSnackbar(describeBulkInvitation(await createInvitations().unwrap()));

  return (
    <>
      <Banner
        icon="mail-outline"
        message={`${countText} yet to join`}
        actionLabel="Invite all"
        onAction={() => setIsConfirming(true)}
      />
      <ActionDialog
        isVisible={isConfirming}
        title={`Invite ${countText}?`}
        message="Everyone who has an email and has not joined gets a new link, including people added without a sign-in. Earlier links stop working."
        confirmLabel="Send invitations"
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};

export default InviteAllBanner;
