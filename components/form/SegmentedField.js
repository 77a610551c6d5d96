import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import SegmentedControl from '../common/SegmentedControl';
import FieldMessage from './FieldMessage';

const SegmentedField = ({ control, name, label, options, hint }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <View>
      <AppText aria-hidden variant="label" tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
});

export default SegmentedField;
