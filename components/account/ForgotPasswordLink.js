import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import Button from '../common/Button';

/** Sits under a password field. `getEmail` is called on a press, to prefill the reset form. */
const ForgotPasswordLink = ({ getEmail }) => {
  const navigation = useNavigation();

  return (
    <Button
      label="Forgot password"
      variant="text"
      isSmall
      onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
      style={styles.link}
    />
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginTop: -spacing.sm },
});

export default ForgotPasswordLink;
