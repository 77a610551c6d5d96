import { useState } from 'react';

import ActionDialog from './ActionDialog';
import IconRow from './IconRow';

/** A row that opens an ActionDialog with the props in `dialog`. */
const ConfirmedActionRow = ({ isDestructive, dialog, onConfirm, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconRow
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
