import { useState } from 'react';
import { useController } from 'react-hook-form';

import OptionSheet from '../common/OptionSheet';
import PickerField from './PickerField';

const SelectField = ({
  control,
  name,
  label,
  options,
  placeholder = 'Choose',
  isMultiple,
  searchPlaceholder,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const selectedValues = isMultiple ? (field.value ?? []) : [field.value];
  const text = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  const handleDismiss = () => {
    setIsOpen(false);
    field.onBlur();
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        text={text}
        placeholder={placeholder}
        icon="chevron-down"
        error={fieldState.error?.message}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={field.value ?? null}
        isMultiple={isMultiple}
        searchPlaceholder={searchPlaceholder}
        onChange={field.onChange}
        onDismiss={handleDismiss}
      />
    </>
  );
};

export default SelectField;
