import { StyleSheet, View } from 'react-native';

import { ROLE_LABELS } from '../../data/labels';
import { useMe } from '../../hooks/useMe';
import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import BrandGradient from '../common/BrandGradient';

const BOTTOM_LEFT = { x: 0, y: 1 };

const ProfileHero = () => {
  const { colors } = useAppTheme();
  const { person, organisation, group } = useMe();

  return (
    <View style={styles.container}>
      <View style={[styles.overscrollFill, { backgroundColor: colors.heroStart }]} />
      <BrandGradient end={BOTTOM_LEFT} style={styles.hero}>
        <Avatar name={person.name} size={80} variant="onHero" />
        <AppText variant="title" tone="onHero" align="center" style={styles.name}>
          {person.name}
        </AppText>
        <AppText variant="small" tone="onHero" align="center" style={styles.email}>
          {person.email}
        </AppText>
        <View style={[styles.badge, { backgroundColor: colors.heroOverlay }]}>
          <AppText variant="small" weight="medium" tone="onHero" align="center">
            {organisation.isPersonal
              ? 'Personal log'
              : joinDetails(ROLE_LABELS[person.role], group?.name)}
          </AppText>
        </View>
      </BrandGradient>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  overscrollFill: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
  hero: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  name: { maxWidth: '100%', marginTop: spacing.md },
  email: { maxWidth: '100%' },
  badge: {
    maxWidth: '100%',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
});

export default ProfileHero;
