import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** One scrolling line of chips that extends over the screen gutter, or wrapped lines. */
const ChipRow = ({ isWrapped, style, ...containerProps }) =>
  isWrapped ? (
    <View {...containerProps} style={[styles.wrapped, style]} />
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...containerProps}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    />
  );

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  // The vertical margin offsets the part of each 44-point target that lies outside its chip.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -3 },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
