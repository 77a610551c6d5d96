import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import getSelectionProps from './getSelectionProps';
import Icon from './Icon';
import IconTile from './IconTile';
import ListRow from './ListRow';

const OptionRow = ({ option, role, isSelected, onPress }) => {
  const indicatorIcon = isSelected ? 'radio-button-on' : 'radio-button-off';

  return (
    <ListRow
      {...getSelectionProps(role, isSelected)}
      title={option.label}
      titleWeight={isSelected || option.icon ? 'medium' : 'regular'}
      subtitle={option.description}
      leading={option.icon && <IconTile icon={option.icon} />}
      trailing={
        role === 'radio' && (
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
