import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmDialog from '../common/ConfirmDialog';

/** Asks before the screen is removed by a button, a gesture or Android back while `isDirty`. */
const DiscardGuard = ({
  isDirty,
  guard,
  title = 'Discard changes?',
  message = 'What you have entered will not be saved.',
}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(Boolean(isDirty), ({ data }) => {
    if (guard?.isLeaveAllowed()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onDismiss={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
