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
  searchPlaceholder,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const text = options.find((option) => option.value === field.value)?.label;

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
        searchPlaceholder={searchPlaceholder}
        onChange={field.onChange}
        onDismiss={handleDismiss}
      />
    </>
  );
};

export default SelectField;
