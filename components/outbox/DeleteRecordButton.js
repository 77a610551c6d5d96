import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { enqueueDelete } from '../../store/outbox/outboxThunks';
import { getErrorMessage } from '../../utils/errorMessages';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import useSnackbar from '../common/useSnackbar';

/** Deletes a record of an outbox `kind` after a confirmation that names it. */
const DeleteRecordButton = ({ kind, record, label, recordName, deletedMessage, onDeleted }) => {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    setIsConfirming(false);
    try {
      await dispatch(enqueueDelete(kind, record));
      showSnackbar(deletedMessage);
      onDeleted();
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  };

  return (
    <>
      <Button
        label={label}
        variant="dangerTonal"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${recordName}?`}
        message="This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteRecordButton;
