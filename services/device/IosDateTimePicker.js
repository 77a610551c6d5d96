import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import useAppTheme from '../../theme/useAppTheme';
import PickerSheet from './PickerSheet';
import {
  clampPickerValue,
  formatPickerValue,
  getInitialPickerValue,
  getNativePickerProps,
} from './pickerValues';

const IosDateTimePicker = ({ mode, title, value, minimum, maximum, onConfirm, onDismiss }) => {
  const { colors, isDark } = useAppTheme();
  const [selection, setSelection] = useState(() =>
    getInitialPickerValue({ mode, value, minimum, maximum }),
  );

  const handleDone = () => onConfirm(clampPickerValue(selection, { minimum, maximum }));

  return (
    <PickerSheet title={title} onDone={handleDone} onDismiss={onDismiss}>
      <NativeDateTimePicker
        {...getNativePickerProps({ mode, value: selection, minimum, maximum })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(event, date) => setSelection(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </PickerSheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDateTimePicker;
