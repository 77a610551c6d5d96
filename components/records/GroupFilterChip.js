import { useState } from 'react';

import { useGroupOptions } from '../../hooks/useGroupOptions';
import Chip from '../common/Chip';
import OptionSheet from '../common/OptionSheet';

const ALL_GROUPS_LABEL = 'All groups';

/** `group` is `{ id, name }`, or null for all groups. */
const GroupFilterChip = ({ group, onChange }) => {
  const groupOptions = useGroupOptions(ALL_GROUPS_LABEL);
  const [isOpen, setIsOpen] = useState(false);
  const label = group?.name ?? ALL_GROUPS_LABEL;

  const handleChange = (id) => {
    const option = groupOptions.options.find(({ value }) => value === id);
    onChange(id && { id, name: option.label });
  };

  return (
    <>
      <Chip
        label={label}
        aria-label={`Group: ${label}`}
        isSelected={Boolean(group)}
        isDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...groupOptions}
        isVisible={isOpen}
        title="Group"
        value={group?.id ?? null}
        onChange={handleChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};

export default GroupFilterChip;
