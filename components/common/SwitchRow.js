import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import ListRow from './ListRow';

/** The whole row is the switch, which gives it a full-size target and a single label. */
const SwitchRow = ({ title, value, onValueChange, ...rowProps }) => {
  const { colors } = useAppTheme();

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      accessibilityHint={typeof rowProps.subtitle === 'string' ? rowProps.subtitle : undefined}
      title={title}
      onPress={() => onValueChange(!value)}
      {...rowProps}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? colors.primary : colors.fieldBorder },
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.onSolid }]}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.round },
});

export default SwitchRow;
