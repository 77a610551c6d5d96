import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';

/** One slice of a rounded card. Consecutive slices form a single card with dividers. */
const RowFrame = ({ isFirst, isLast, children }) => {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

export default RowFrame;
