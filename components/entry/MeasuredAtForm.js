import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useMe } from '../../hooks/useMe';
import { useTimezoneName } from '../../hooks/useTimezoneName';
import { useToday } from '../../hooks/useToday';
import { getServerTimeMs, selectNowMs } from '../../store/deviceSlice';
import { formatFullDate } from '../../utils/dateFormat';
import { getEarliestReadingDate, resolveMeasuredAt, splitInstant } from '../../utils/readingForm';
import Button from '../common/Button';
import PickerField from '../form/PickerField';

/** Edits an instant as a date and time in the organisation's timezone. A null `value` means now. */
const MeasuredAtForm = ({ value, onSubmit }) => {
  const { DateTimePicker } = useDeviceServices();
  const { timezone } = useMe().organisation;
  const timezoneName = useTimezoneName();
  const today = useToday();
  const store = useStore();
  const nowMs = useSelector(selectNowMs);
  const [selection, setSelection] = useState(null);
  const [pickerMode, setPickerMode] = useState(null);
  const [error, setError] = useState();
  const shownParts = selection ?? splitInstant(value ?? nowMs, timezone);
  const pickerOptions = {
    date: { title: 'Date', minimum: getEarliestReadingDate(today), maximum: today },
    time: { title: 'Time' },
  };

  const handlePick = (pickedValue) => {
    setSelection({ ...shownParts, [pickerMode]: pickedValue });
    setPickerMode(null);
    setError(undefined);
  };

  const handleDone = () => {
    const result = selection
      ? resolveMeasuredAt(selection, timezone, getServerTimeMs(store.getState()))
      : { measuredAt: value };
    if (result.error) setError(result.error);
    else onSubmit(result.measuredAt);
  };

  return (
    <>
      <PickerField
        label="Date"
        text={formatFullDate(shownParts.date)}
        icon="calendar-outline"
        isOpen={pickerMode === 'date'}
        onPress={() => setPickerMode('date')}
      />
      <PickerField
        label="Time"
        text={shownParts.time}
        icon="time-outline"
        error={error}
        hint={timezoneName ? `${timezoneName}, your organisation’s time zone.` : undefined}
        isOpen={pickerMode === 'time'}
        onPress={() => setPickerMode('time')}
      />
      <Button label="Done" onPress={handleDone} />
      {value && <Button variant="text" label="Use current time" onPress={() => onSubmit(null)} />}
      {pickerMode && (
        <DateTimePicker
          {...pickerOptions[pickerMode]}
          mode={pickerMode}
          value={shownParts[pickerMode]}
          onConfirm={handlePick}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </>
  );
};

export default MeasuredAtForm;
