import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import Icon from './Icon';
import Tappable from './Tappable';
import TextSlot from './TextSlot';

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
  const Content = onPress ? Tappable : View;

  return (
    <View style={[styles.row, style]}>
      <Content {...contentProps} {...(onPress && { onPress })} style={styles.content}>
        {leading}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <TextSlot tone={titleTone} weight={titleWeight} numberOfLines={2} style={styles.title}>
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
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  action: {
    maxWidth: '45%',
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
});

export default ListRow;
