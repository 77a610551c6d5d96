import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';

const SectionLabel = ({ children, style }) => (
  <AppText role="heading" variant="label" tone="secondary" style={[styles.label, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -6 },
});

export default SectionLabel;
