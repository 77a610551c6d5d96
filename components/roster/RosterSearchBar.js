import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import Button from '../common/Button';
import SearchField from '../common/SearchField';

const RosterSearchBar = ({ groupName, value, onChangeText, onCancel }) => (
  <View style={styles.row}>
    <SearchField
      autoFocus
      placeholder={`Search ${groupName}`}
      value={value}
      onChangeText={onChangeText}
      style={styles.field}
    />
    <Button variant="text" label="Cancel" onPress={onCancel} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { flex: 1 },
});

export default RosterSearchBar;
