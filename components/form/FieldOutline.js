import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from '../common/AppText';

const LABEL_OFFSET = 12;

/**
 * The outline of a field with its notched label. The top border is drawn in two parts around the
 * label, so the notch needs no background and works on any surface.
 */
const FieldOutline = ({ label, hasError, isFocused, children }) => {
  const { colors } = useAppTheme();
  const activeColor = (hasError && colors.danger) || (isFocused && colors.primary);
  const borderColor = activeColor || colors.fieldBorder;
  const width = activeColor ? 2 : 1;
  const edgeStyle = { borderColor, borderTopWidth: width, borderBottomWidth: width };

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.outline]}>
        <View style={[styles.start, edgeStyle, { borderLeftWidth: width }]} />
        <View style={[styles.notch, { borderColor, borderBottomWidth: width }]}>
          <AppText
            variant="caption"
            color={activeColor || colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.6}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        <View style={[styles.end, edgeStyle, { borderRightWidth: width }]} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    marginTop: spacing.sm,
    borderRadius: radius.field,
  },
  outline: { flexDirection: 'row', pointerEvents: 'none' },
  start: {
    width: LABEL_OFFSET,
    borderTopLeftRadius: radius.field,
    borderBottomLeftRadius: radius.field,
  },
  notch: { flexShrink: 1, paddingHorizontal: spacing.xs },
  label: { transform: [{ translateY: '-50%' }] },
  end: {
    flexGrow: 1,
    minWidth: LABEL_OFFSET,
    borderTopRightRadius: radius.field,
    borderBottomRightRadius: radius.field,
  },
});

export default FieldOutline;
