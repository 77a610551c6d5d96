import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import ChipRow from '../common/ChipRow';
import GroupChip from './GroupChip';

/** A line of group chips that scrolls beside a fixed `action`. */
const GroupSwitcher = ({ groups, selectedGroupId, onSelect, action }) => (
  <View style={styles.row}>
    <ChipRow role="radiogroup" aria-label="Group" style={styles.chips}>
      {groups.map((group) => (
        <GroupChip
          key={group.id}
          group={group}
          isSelected={group.id === selectedGroupId}
          onPress={() => onSelect(group.id)}
        />
      ))}
    </ChipRow>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginVertical: -spacing.xs,
  },
  chips: { flexGrow: 1, flexShrink: 1, marginRight: 0, marginVertical: 0 },
});

export default GroupSwitcher;
