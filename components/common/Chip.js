import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import getSelectionProps from './getSelectionProps';
import Icon from './Icon';
import Tappable from './Tappable';

const Chip = ({
  label,
  icon,
  iconTone,
  isSelected,
  isDropdown,
  role = 'button',
  style,
  ...tappableProps
}) => {
  const { colors } = useAppTheme();
  const maxWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const tone = isSelected ? 'primary' : 'default';

  return (
    <Tappable
      aria-label={label}
      accessibilityState={role === 'button' ? { selected: isSelected } : undefined}
      {...getSelectionProps(role, isSelected)}
      {...tappableProps}
      style={[styles.target, { maxWidth }, style]}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={iconTone ?? tone} />}
        <AppText
          variant="small"
          tone={tone}
          weight={isSelected ? 'medium' : 'regular'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {isDropdown && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
});

export default Chip;
