import BottomSheet from './BottomSheet';
import Button from './Button';
import OptionList from './OptionList';

/** A single choice, a multiple choice (`isMultiple`), or a menu of actions when `value` is absent. */
const OptionSheet = ({
  isVisible,
  title,
  options,
  value,
  onChange,
  onDismiss,
  isMultiple,
  searchPlaceholder,
}) => {
  const selectedValues = isMultiple ? (value ?? []) : [value];
  const singleChoiceRole = value === undefined ? 'button' : 'radio';

  const handleSelect = (optionValue) => {
    if (!isMultiple) {
      onChange(optionValue);
      onDismiss();
    } else if (selectedValues.includes(optionValue)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...selectedValues, optionValue]);
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onDismiss={onDismiss}
      isScrollable={false}
      footer={isMultiple && <Button label="Done" onPress={onDismiss} />}
    >
      <OptionList
        options={options}
        role={isMultiple ? 'checkbox' : singleChoiceRole}
        selectedValues={selectedValues}
        onSelect={handleSelect}
        searchPlaceholder={searchPlaceholder}
      />
    </BottomSheet>
  );
};

export default OptionSheet;
