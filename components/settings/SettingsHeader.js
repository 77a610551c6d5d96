import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import ScreenHeader from '../common/ScreenHeader';

/** The fixed violet bar above ProfileHero. It extends under the status bar. */
const SettingsHeader = () => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingTop = Math.max(insets.top, spacing.sm);

  return (
    <View style={[styles.bar, { paddingTop, backgroundColor: colors.heroStart }]}>
      {isFocused && <StatusBar style="light" />}
      <ScreenHeader title="Settings" tone="onHero" />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});

export default SettingsHeader;
