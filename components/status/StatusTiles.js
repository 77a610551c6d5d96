import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import StatTile from './StatTile';

const TILES = [
  {
    key: 'measured',
    countField: 'measuredCount',
    label: 'Measured',
    icon: 'checkmark-circle',
    tone: 'success',
  },
  {
    key: 'unmeasured',
    countField: 'unmeasuredCount',
    label: 'Not measured',
    icon: 'time',
    tone: 'warning',
  },
  { key: 'fever', countField: 'feverCount', label: 'Fever', icon: 'flame', tone: 'danger' },
];

const BASE_TILE_WIDTH = 80;

/** Today's three counts. They are tabs when `selectedKey` is given, and buttons otherwise. */
const StatusTiles = ({ counts, selectedKey, onSelect }) => {
  const { fontScale } = useWindowDimensions();
  const isTabList = selectedKey !== undefined;

  return (
    <View role={isTabList ? 'tablist' : undefined} style={styles.row}>
      {TILES.map(({ key, countField, ...tileProps }) => (
        <StatTile
          key={key}
          {...tileProps}
          count={counts?.[countField]}
          role={isTabList ? 'tab' : 'button'}
          isSelected={key === selectedKey}
          onPress={onSelect && (() => onSelect(key))}
          style={{ minWidth: BASE_TILE_WIDTH * fontScale }}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default StatusTiles;
