import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const Pill = ({ label, tone = 'neutral', icon, isSolid, style, 'aria-label': ariaLabel }) => {
  const { colors, tones } = useAppTheme();
  const { text, tint } = isSolid ? { text: colors.onSolid, tint: colors.dangerSolid } : tones[tone];

  return (
    <View
      {...(ariaLabel && { accessible: true, role: 'img', 'aria-label': ariaLabel })}
      style={[styles.pill, { backgroundColor: tint }, style]}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText
        variant="caption"
        weight="medium"
        color={text}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});

export default Pill;
