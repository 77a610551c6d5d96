import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import RowFrame from './RowFrame';
import SectionLabel from './SectionLabel';

/** Renders one entry produced by `flattenSections`, or the blank entry of an empty list. */
const QueryListEntry = ({ entry, renderItem }) => {
  const { type, section, item, isFirst, isLast } = entry;

  if (type === 'blank') return null;
  if (type === 'header') {
    return (
      <View
        style={[
          section.title || section.header ? styles.header : null,
          !isFirst && styles.laterHeader,
        ]}
      >
        {section.header ?? (section.title && <SectionLabel>{section.title}</SectionLabel>)}
      </View>
    );
  }

  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      {renderItem({ item })}
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  laterHeader: { paddingTop: spacing.md },
});

export default QueryListEntry;
