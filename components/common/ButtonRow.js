import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Lays buttons side by side, sharing the spare width, and wraps those that do not fit. */
const ButtonRow = ({ children, style }) => (
  <View style={[styles.row, style]}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
