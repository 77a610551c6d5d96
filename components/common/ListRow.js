import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import Icon from './Icon';
import Tappable from './Tappable';
import TextSlot from './TextSlot';
import useIsTextEnlarged from './useIsTextEnlarged';

/** A row without a frame. `action` is a sibling of the pressable area, so controls never nest. */
const ListRow = ({
  title,
  titleTone,
  titleWeight = 'medium',
  titleAccessory,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron,
  onPress,
  children,
  style,
  ...contentProps
}) => {
  const isStacked = useIsTextEnlarged();
  const Content = onPress ? Tappable : View;

  return (
    <View style={[!isStacked && styles.row, style]}>
      <Content
        {...contentProps}
        {...(onPress && { onPress })}
        style={[styles.content, !isStacked && styles.inlineContent]}
      >
        {!isStacked && leading}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <TextSlot
              tone={titleTone}
              weight={titleWeight}
              numberOfLines={isStacked ? 4 : 2}
              style={styles.title}
            >
              {title}
            </TextSlot>
            {titleAccessory}
          </View>
          <TextSlot variant="small" tone="secondary">
            {subtitle}
          </TextSlot>
          {children}
        </View>
        {Boolean(trailing) && (
          <View style={styles.trailing}>
            <TextSlot variant="small" tone="secondary" align="right">
              {trailing}
            </TextSlot>
          </View>
        )}
        {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </Content>
      {Boolean(action) && (
        <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  inlineContent: { flex: 1 },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  stackedAction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  action: {
    maxWidth: '45%',
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
});

export default ListRow;
