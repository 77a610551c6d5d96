import { StyleSheet, View } from 'react-native';

import { formatDegrees } from '../../utils/temperature';
import AppText from '../common/AppText';
import FeverPill from '../status/FeverPill';

/** The value at the end of a row, above a pill when it is a fever. */
const TemperatureValue = ({ valueC, isFever }) => (
  <View style={styles.value}>
    <AppText variant="heading" isTabular tone={isFever ? 'danger' : 'default'}>
      {formatDegrees(valueC)}
    </AppText>
    {isFever && <FeverPill />}
  </View>
);

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end' },
});

export default TemperatureValue;
