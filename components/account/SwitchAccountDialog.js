import { useMe } from '../../hooks/useMe';
import SignOutDialog from './SignOutDialog';

/** Asks before a link ends the signed-in person's session. */
const SwitchAccountDialog = (dialogProps) => {
  const { person } = useMe();

  return (
    <SignOutDialog
      title="Sign out to continue?"
      message={`${person.name} is signed in on this phone. This link is for a different account.`}
      {...dialogProps}
    />
  );
};

export default SwitchAccountDialog;
