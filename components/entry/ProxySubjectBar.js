import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatReferenceNumber } from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Names the person whom a proxy reading is for. */
const ProxySubjectBar = ({ subject }) => {
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const details = joinDetails(formatReferenceNumber(subject), !isShortWindow && subject.groupName);

  return (
    <View style={[styles.bar, { backgroundColor: colors.tonal }]}>
      <Icon name="person-circle" size={22} tone="primary" />
      <AppText variant="small" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.text}>
        {'For '}
        <AppText weight="bold">{subject.name}</AppText>
        {details && ` · ${details}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});

export default ProxySubjectBar;
