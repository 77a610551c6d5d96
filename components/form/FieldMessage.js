import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';
import useScreenReaderMessage from '../common/useScreenReaderMessage';

/** The line under a field: its error, else its hint, and an optional counter. */
const FieldMessage = ({ error, hint, counter }) => {
  useScreenReaderMessage(error);
  if (!error && !hint && !counter) return null;

  return (
    <View style={styles.line}>
      {Boolean(error) && <Icon name="alert-circle" size={16} tone="danger" style={styles.icon} />}
      <AppText
        role={error ? 'alert' : undefined}
        variant="small"
        tone={error ? 'danger' : 'secondary'}
        style={styles.message}
      >
        {error || hint}
      </AppText>
      {counter}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, marginTop: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});

export default FieldMessage;
