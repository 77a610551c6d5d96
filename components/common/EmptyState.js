import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import IconDisc from './IconDisc';
import TextSlot from './TextSlot';
import useIsTextEnlarged from './useIsTextEnlarged';

const MIN_REGULAR_HEIGHT = 640;

const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  isCompact,
  style,
}) => {
  const isWindowShort = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const isTextEnlarged = useIsTextEnlarged();
  const isSmall = isCompact || isWindowShort;
  const hasIcon = !isCompact || !(isWindowShort || isTextEnlarged);

  return (
    <View style={[styles.container, isSmall && styles.small, style]}>
      {hasIcon && (
        <IconDisc
          icon={icon}
          tone={tone}
          size={isSmall ? 72 : 144}
          iconSize={isSmall ? 32 : 56}
          style={styles.disc}
        />
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <TextSlot tone="secondary" align="center" style={styles.message}>
        {message}
      </TextSlot>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} isSmall={isCompact} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingTop: 72, paddingBottom: spacing.xl },
  small: { paddingTop: spacing.xl },
  disc: { marginBottom: spacing.sm },
  message: { maxWidth: 280 },
  action: { minWidth: 140, marginTop: spacing.lg },
});

export default EmptyState;
