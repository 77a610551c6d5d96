import { StyleSheet } from 'react-native';

import { formatTemperature } from '../../utils/temperature';
import AppText from '../common/AppText';

/** A reading's value as the title of a row, struck through once it is deleted. */
const ReadingValueTitle = ({ reading: { valueC, isFever, deleted } }) => (
  <AppText
    variant="heading"
    isTabular
    tone={isFever ? 'danger' : 'default'}
    style={deleted && styles.deleted}
  >
    {formatTemperature(valueC)}
  </AppText>
);

const styles = StyleSheet.create({
  deleted: { textDecorationLine: 'line-through' },
});

export default ReadingValueTitle;
