import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';

const AuthHeading = ({ title, message }) => (
  <View style={styles.heading}>
    <AppText role="heading" variant="largeTitle">
      {title}
    </AppText>
    <AppText tone="secondary">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.md },
});

export default AuthHeading;
