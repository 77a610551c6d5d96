import BottomSheet from './BottomSheet';
import OptionList from './OptionList';

/** A single choice, or a menu of actions when `value` is absent. */
const OptionSheet = ({
  isVisible,
  title,
  options,
  value,
  onChange,
  onDismiss,
  searchPlaceholder,
}) => {
  const handleSelect = (optionValue) => {
    onChange(optionValue);
    onDismiss();
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onDismiss={onDismiss} isScrollable={false}>
      <OptionList
        options={options}
        role={value === undefined ? 'button' : 'radio'}
        selectedValue={value}
        onSelect={handleSelect}
        searchPlaceholder={searchPlaceholder}
      />
    </BottomSheet>
  );
};

export default OptionSheet;
