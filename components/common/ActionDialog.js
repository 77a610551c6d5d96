import { useState } from 'react';

import { getErrorMessage } from '../../utils/errorMessages';
import FormError from '../form/FormError';
import ConfirmDialog from './ConfirmDialog';

/** A confirmation that is busy until `onConfirm` settles, and stays open to show a rejection. */
const ActionDialog = ({ onConfirm, onDismiss, ...dialogProps }) => {
  const [{ isBusy, error }, setRequest] = useState({});

  const handleDismiss = () => {
    setRequest({});
    onDismiss();
  };

  const handleConfirm = () => {
    setRequest({ isBusy: true });
    onConfirm().then(handleDismiss, (rejection) => setRequest({ error: rejection }));
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={isBusy}
      onConfirm={handleConfirm}
      onDismiss={handleDismiss}
    >
      <FormError message={error && getErrorMessage(error)} />
    </ConfirmDialog>
  );
};

export default ActionDialog;
