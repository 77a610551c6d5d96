import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import AppText from '../common/AppText';

const COLUMN_FLEX_VALUES = [1.3, 2.3, 0.9, 1.1];
const EXAMPLE_ROWS = [
  ['Name', 'Email', 'Class', 'Role'],
  ['Ana Silva', 'ana@example.org', '7A', 'Teacher'],
  ['Mei Lin', '', '7A', 'Pupil'],
];

const ImportExample = () => {
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="img"
      aria-label="Example sheet with the columns Name, Email, Class and Role, and one person in each row"
      style={[styles.table, { borderColor: colors.border, backgroundColor: colors.border }]}
    >
      {EXAMPLE_ROWS.map((cells, rowIndex) => {
        const isHeader = rowIndex === 0;
        const backgroundColor = isHeader ? colors.primaryTint : colors.surface;
        return (
          <View key={cells[0]} style={[styles.row, { backgroundColor }]}>
            {cells.map((text, columnIndex) => (
              <AppText
                key={columnIndex}
                variant="caption"
                tone={isHeader ? 'primary' : 'default'}
                weight={isHeader ? 'bold' : 'regular'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={{ flex: COLUMN_FLEX_VALUES[columnIndex] }}
              >
                {text}
              </AppText>
            ))}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { gap: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
});

export default ImportExample;
