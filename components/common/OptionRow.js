import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import getSelectionProps from './getSelectionProps';
import Icon from './Icon';
import IconTile from './IconTile';
import ListRow from './ListRow';

const INDICATOR_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

const OptionRow = ({ option, role, isSelected, onPress }) => {
  const indicatorIcon = INDICATOR_ICONS[role]?.[isSelected ? 'selected' : 'unselected'];

  return (
    <ListRow
      {...getSelectionProps(role, isSelected)}
      title={option.label}
      titleWeight={isSelected || option.icon ? 'medium' : 'regular'}
      subtitle={option.description}
      leading={option.icon && <IconTile icon={option.icon} />}
      trailing={
        indicatorIcon && (
          <Icon name={indicatorIcon} size={24} tone={isSelected ? 'primary' : 'secondary'} />
        )
      }
      onPress={onPress}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
});

export default OptionRow;
