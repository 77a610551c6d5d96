import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import { useRemindGroupMutation } from '../../store/endpoints/rosterApi';
import { syncOutbox } from '../../store/outbox/outboxThunks';
import { getErrorMessage } from '../../utils/errorMessages';
import { describeReminderResult } from '../../utils/rosterText';
import Button from '../common/Button';
import useSnackbar from '../common/useSnackbar';

const ERROR_OVERRIDES = { network_error: 'Sending reminders needs a connection.' };

const RemindButton = ({ groupId }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { showSnackbar } = useSnackbar();
  const [remindGroup] = useRemindGroupMutation();
  const [isSending, setIsSending] = useState(false);

  const handlePress = async () => {
    setIsSending(true);
    // Otherwise the server would remind people whose reading or absence is still in the outbox.
    if (isOnline) await dispatch(syncOutbox());
    const { data, error } = await remindGroup(groupId);
    showSnackbar(error ? getErrorMessage(error, ERROR_OVERRIDES) : describeReminderResult(data));
    setIsSending(false);
  };

  return (
    <Button
      isSmall
      variant="tonal"
      icon="notifications-outline"
      label="Remind unmeasured"
      isBusy={isSending}
      onPress={handlePress}
    />
  );
};

export default RemindButton;
