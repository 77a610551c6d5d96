import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Tappable from './Tappable';

/** The trailing text button of a banner or snackbar. */
const InlineAction = ({ label, color, onPress }) => (
  <Tappable onPress={onPress} style={styles.action}>
    <AppText variant="small" weight="bold" align="right" color={color}>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  action: { justifyContent: 'center', maxWidth: '40%' },
});

export default InlineAction;
