import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import TextSlot from './TextSlot';

const DetailRow = ({ label, value }) => (
  <View accessible style={styles.row}>
    <AppText tone="secondary" style={styles.text}>
      {label}
    </AppText>
    <TextSlot weight="medium" style={styles.text}>
      {value}
    </TextSlot>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});

export default DetailRow;
