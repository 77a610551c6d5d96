import { useState } from 'react';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, getListRange, limitRange, PERIOD_PRESETS } from '../../utils/recordsPeriod';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import OptionSheet from '../common/OptionSheet';
import DateRangeForm from './DateRangeForm';

const OPTIONS = [
  ...Object.entries(PERIOD_PRESETS).map(([value, { label }]) => ({ value, label })),
  { value: 'day', label: 'Choose a day…' },
  { value: 'range', label: 'Choose a range…' },
];

const PeriodChip = ({ period, onChange }) => {
  const { DateTimePicker } = useDeviceServices();
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openPicker, setOpenPicker] = useState(null);
  const label = formatPeriod(period, today);
  const range = limitRange(getListRange(period, today), today);

  const handleOptionChange = (value) => {
    if (value in PERIOD_PRESETS) onChange({ preset: value });
    else setOpenPicker(value);
  };

  const closePicker = () => setOpenPicker(null);

  const handleRangeChange = (chosenRange) => {
    closePicker();
    onChange({ range: chosenRange });
  };

  return (
    <>
      <Chip
        label={label}
        aria-label={`Dates: ${label}`}
        isSelected
        isDropdown
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title="Dates"
        options={OPTIONS}
        value={(!period.selectedDate && period.preset) || null}
        onChange={handleOptionChange}
        onDismiss={() => setIsMenuOpen(false)}
      />
      <BottomSheet
        isVisible={openPicker === 'range'}
        title="Choose a range"
        onDismiss={closePicker}
      >
        <DateRangeForm initialRange={range} onSubmit={handleRangeChange} />
      </BottomSheet>
      {openPicker === 'day' && (
        <DateTimePicker
          mode="date"
          title="Choose a day"
          value={range.to}
          maximum={today}
          onConfirm={(date) => handleRangeChange({ from: date, to: date })}
          onDismiss={closePicker}
        />
      )}
    </>
  );
};

export default PeriodChip;
