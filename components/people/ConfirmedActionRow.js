import { useState } from 'react';

import SettingsRow from '../settings/SettingsRow';
import ActionDialog from './ActionDialog';

/** A row that opens an ActionDialog with the props in `dialog`. */
const ConfirmedActionRow = ({ isDestructive, dialog, onConfirm, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        {...rowProps}
        tone={isDestructive ? 'danger' : undefined}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <ActionDialog
        {...dialog}
        isVisible={isOpen}
        isDestructive={isDestructive}
        onConfirm={onConfirm}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};

export default ConfirmedActionRow;
