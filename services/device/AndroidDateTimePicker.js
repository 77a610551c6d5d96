import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import {
  clampPickerValue,
  formatPickerValue,
  getInitialPickerValue,
  getNativePickerProps,
} from './pickerValues';

const AndroidDateTimePicker = ({ mode, value, minimum, maximum, onConfirm, onDismiss }) => {
  // Android's time dialog ignores the bounds, so they are applied to its result.
  const handleValueChange = useEffectEvent((event, date) =>
    onConfirm(clampPickerValue(formatPickerValue(mode, date), { minimum, maximum })),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());

  // Opens once per mount: opening again on a re-render would reset the user's selection.
  const openDialog = useEffectEvent(() => {
    const initialValue = getInitialPickerValue({ mode, value, minimum, maximum });
    DateTimePickerAndroid.open({
      ...getNativePickerProps({ mode, value: initialValue, minimum, maximum }),
      is24Hour: true,
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default AndroidDateTimePicker;
