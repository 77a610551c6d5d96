import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatDistinctName, formatReferenceNumber } from '../../utils/rosterText';
import { formatDegrees } from '../../utils/temperature';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

// Fits two lines, so that a name which wraps beside its value moves no other tile.
const BASE_HEIGHT = 56;

const getAppearance = (colors, { valueC, hasFever, isAbsent }) => {
  if (hasFever) return { fill: colors.dangerSolid, text: colors.onSolid };
  if (valueC !== undefined) return { fill: colors.successTint, text: colors.success };
  if (isAbsent) return { fill: colors.fill, text: colors.text };
  return { fill: colors.surface, text: colors.text, border: colors.border };
};

/** One name of the grid. Its status props are primitives, so only a changed tile renders again. */
const NameTile = ({ person, onSelect, ...status }) => {
  const { colors } = useAppTheme();
  const minHeight = BASE_HEIGHT * useWindowDimensions().fontScale;
  const { fill, text, border = fill } = getAppearance(colors, status);
  const { valueC, hasFever, isAbsent } = status;
  const result = valueC === undefined ? isAbsent && 'Away' : formatDegrees(valueC);

  return (
    <Tappable
      aria-label={[formatDistinctName(person), result, hasFever && 'fever']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(person.id)}
      style={[styles.tile, { minHeight, backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.name}>
        <AppText
          variant="small"
          weight="medium"
          color={text}
          numberOfLines={person.hasNamesake ? 1 : 2}
        >
          {person.name}
        </AppText>
        {person.hasNamesake && (
          <AppText variant="caption" color={text} numberOfLines={1}>
            {formatReferenceNumber(person)}
          </AppText>
        )}
      </View>
      {hasFever && <Icon name="flame" size={13} color={text} />}
      {result && (
        <AppText variant="label" weight="bold" color={text} isTabular>
          {result}
        </AppText>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  name: { flex: 1 },
});

export default memo(NameTile);
