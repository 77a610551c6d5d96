import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_FEVER_THRESHOLD_C, MIN_FEVER_THRESHOLD_C } from '../../data/limits';
import { spacing } from '../../theme/tokens';
import { stepThreshold } from '../../utils/organisationSettings';
import { formatTemperature } from '../../utils/temperature';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import useScreenReaderMessage from '../common/useScreenReaderMessage';

const ThresholdField = ({ control, name }) => {
  const { field, fieldState } = useController({ control, name });
  const text = formatTemperature(field.value);
  useScreenReaderMessage(fieldState.isDirty && text);

  return (
    <Card>
      <AppText weight="medium">Fever threshold</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Lower the threshold"
          isTonal
          isDisabled={field.value <= MIN_FEVER_THRESHOLD_C}
          onPress={() => field.onChange(stepThreshold(field.value, -1))}
        />
        <AppText variant="largeTitle" align="center" isTabular style={styles.value}>
          {text}
        </AppText>
        <IconButton
          icon="add"
          label="Raise the threshold"
          isTonal
          isDisabled={field.value >= MAX_FEVER_THRESHOLD_C}
          onPress={() => field.onChange(stepThreshold(field.value, 1))}
        />
      </View>
      <AppText variant="small" tone="secondary">
        This value or above counts as a fever. A change applies to today’s readings too; earlier
        days keep their flags.
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  value: { flex: 1 },
});

export default ThresholdField;
