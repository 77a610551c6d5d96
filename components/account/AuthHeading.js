import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

const AuthHeading = ({ icon, title, message }) => (
  <View style={styles.heading}>
    {icon && <IconTile icon={icon} size={56} style={styles.icon} />}
    <AppText role="heading" variant="largeTitle">
      {title}
    </AppText>
    <AppText tone="onFill">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.md },
  icon: { marginVertical: spacing.md },
});

export default AuthHeading;
