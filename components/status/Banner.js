import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import Icon from '../common/Icon';
import InlineAction from '../common/InlineAction';
import TextSlot from '../common/TextSlot';
import useIsTextEnlarged from '../common/useIsTextEnlarged';
import useScreenReaderMessage from '../common/useScreenReaderMessage';

const DEFAULT_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

const Banner = ({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isAnnounced,
  style,
}) => {
  const { tones } = useAppTheme();
  const isTextEnlarged = useIsTextEnlarged();
  const { text, tint } = tones[tone === 'info' ? 'primary' : tone];
  useScreenReaderMessage(isAnnounced && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      {!isTextEnlarged && <Icon name={icon} color={text} />}
      <View style={styles.text}>
        <TextSlot variant="small" weight="bold" color={text}>
          {title}
        </TextSlot>
        <TextSlot variant="small" color={text}>
          {message}
        </TextSlot>
      </View>
      {Boolean(actionLabel) && <InlineAction label={actionLabel} color={text} onPress={onAction} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});

export default Banner;
