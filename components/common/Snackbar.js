import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from './AppText';
import InlineAction from './InlineAction';

const Snackbar = ({ message, actionLabel, onAction, style }) => {
  const { colors, shadows } = useAppTheme();

  return (
    <View
      role="status"
      style={[styles.snackbar, { backgroundColor: colors.text, boxShadow: shadows.raised }, style]}
    >
      <AppText variant="small" color={colors.background} style={styles.message}>
        {message}
      </AppText>
      {Boolean(actionLabel) && (
        <InlineAction label={actionLabel} color={colors.tonal} onPress={onAction} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: 14 },
});

export default Snackbar;
