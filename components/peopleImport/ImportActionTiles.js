import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import StatTile from '../status/StatTile';

const TILES = [
  { action: 'invite', label: 'To invite', icon: 'mail', tone: 'primary' },
  { action: 'create', label: 'To add', icon: 'person-add', tone: 'success' },
  { action: 'skip', label: 'Already here', icon: 'checkmark-done', tone: 'neutral' },
  { action: 'error', label: 'Need fixing', icon: 'alert-circle', tone: 'danger' },
];

const ImportActionTiles = ({ rowsByAction, selectedAction, onSelect }) => (
  <View role="tablist" style={styles.tiles}>
    {TILES.map(({ action, tone, ...tileProps }) => (
      <StatTile
        key={action}
        {...tileProps}
        role="tab"
        tone={rowsByAction[action].length > 0 ? tone : 'neutral'}
        count={rowsByAction[action].length}
        isSelected={action === selectedAction}
        onPress={() => onSelect(action)}
        style={styles.tile}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { minWidth: '40%' },
});

export default ImportActionTiles;
