import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';

const SectionHeader = ({ title, detail, actionLabel, onAction, style }) => (
  <View style={[styles.header, style]}>
    <AppText role="heading" variant="heading" style={styles.text}>
      {title}
    </AppText>
    {Boolean(detail) && (
      <AppText variant="small" tone="secondary" weight="medium" style={styles.text}>
        {detail}
      </AppText>
    )}
    {Boolean(actionLabel) && (
      <Button variant="text" isSmall label={actionLabel} onPress={onAction} />
    )}
  </View>
);

const styles = StyleSheet.create({
  // The negative margins keep the visual spacing while the row is as tall as its action's target.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  text: { flexShrink: 1 },
});

export default SectionHeader;
