import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const SHORTCUTS = [
  { route: 'People', icon: 'people-outline', label: 'People & groups' },
  { route: 'ExportReport', icon: 'download-outline', label: 'Export report' },
  { route: 'AnnouncementEditor', icon: 'megaphone-outline', label: 'Announce' },
];

const SummaryShortcuts = () => {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon, label }) => (
        <Card
          key={route}
          aria-label={label}
          style={styles.card}
          onPress={() => navigation.navigate(route)}
        >
          <Icon name={icon} size={22} tone="primary" />
          <AppText variant="label" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});

export default SummaryShortcuts;
