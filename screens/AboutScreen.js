import { StyleSheet, View } from 'react-native';

import PrivacyNoticeLink from '../components/account/PrivacyNoticeLink';
import AppText from '../components/common/AppText';
import Logo from '../components/common/Logo';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionLabel from '../components/common/SectionLabel';
import InfoList from '../components/settings/InfoList';
import Banner from '../components/status/Banner';
import { PRIVACY_SUMMARY } from '../data/accountText';
import { MEDICAL_DISCLAIMER } from '../data/guidance';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { spacing } from '../theme/tokens';

const AboutScreen = () => {
  const { appVersion } = useDeviceServices();

  return (
    <Screen header={<ScreenHeader title="About and privacy" />}>
      <View style={styles.brand}>
        <Logo size={56} />
        <AppText variant="small" tone="secondary">
          Version {appVersion}
        </AppText>
      </View>
      <Banner icon="medkit" title="Not medical advice" message={MEDICAL_DISCLAIMER} />
      <SectionLabel>Your privacy</SectionLabel>
      <InfoList items={PRIVACY_SUMMARY} />
      <PrivacyNoticeLink />
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});

export default AboutScreen;
