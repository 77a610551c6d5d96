import { useSelector } from 'react-redux';

import { selectUnsentEntries } from '../../store/outbox/outboxSlice';
import { formatCount } from '../../utils/text';
import ConfirmDialog from '../common/ConfirmDialog';
import Banner from '../status/Banner';

/** Asks before a sign-out, with a warning when the outbox has unsent entries. */
const SignOutDialog = (dialogProps) => {
  const unsentCount = useSelector((state) => selectUnsentEntries(state).length);

  return (
    <ConfirmDialog confirmLabel="Sign out" isDestructive={unsentCount > 0} {...dialogProps}>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={`${formatCount(unsentCount, 'item has', 'items have')} not been sent`}
          message="Unsent items stay on this phone, where nobody else can see them, until this account signs in here again."
        />
      )}
    </ConfirmDialog>
  );
};

export default SignOutDialog;
