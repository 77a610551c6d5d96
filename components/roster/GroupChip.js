import { useRoster } from '../../hooks/useRoster';
import { formatGroupProgress } from '../../utils/rosterText';
import Chip from '../common/Chip';

const GroupChip = ({ group, isSelected, onPress }) => {
  const { roster } = useRoster(group.id, { refetchOnMountOrArgChange: false });
  const label = formatGroupProgress(group.name, roster);
  // The Fever tile reports only the selected group.
  const hasHiddenFever = !isSelected && roster?.counts.feverCount > 0;

  return (
    <Chip
      role="radio"
      label={label}
      aria-label={hasHiddenFever ? `${label}, with a fever` : label}
      icon={hasHiddenFever ? 'flame' : undefined}
      iconTone="danger"
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default GroupChip;
