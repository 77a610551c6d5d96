import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import AppText from './AppText';

const TabHeader = ({ title, action }) => (
  <View style={styles.header}>
    <AppText role="heading" variant="title" style={styles.title}>
      {title}
    </AppText>
    {action}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  title: { flexShrink: 1 },
});

export default TabHeader;
