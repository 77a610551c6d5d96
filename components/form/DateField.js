import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { formatFullDate } from '../../utils/dateFormat';
import PickerField from './PickerField';

/** A calendar date. The value, `minimum` and `maximum` are 'YYYY-MM-DD' strings. */
const DateField = ({
  control,
  name,
  label,
  minimum,
  maximum,
  placeholder = 'Choose a date',
  onChange,
  ...fieldProps
}) => {
  const { DateTimePicker } = useDeviceServices();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = (date) => {
    setIsOpen(false);
    field.onChange(date);
    field.onBlur();
    onChange?.(date);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        text={field.value && formatFullDate(field.value)}
        placeholder={placeholder}
        icon="calendar-outline"
        error={fieldState.error?.message}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={field.value}
          minimum={minimum}
          maximum={maximum}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
