import { createOptions, SYMPTOM_LABELS } from '../../data/labels';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

const SYMPTOM_OPTIONS = createOptions(SYMPTOM_LABELS);

const SymptomsSheet = ({ isVisible, value, onChange, onDismiss }) => {
  const handleToggle = (symptom) =>
    onChange(
      value.includes(symptom) ? value.filter((other) => other !== symptom) : [...value, symptom],
    );

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Symptoms"
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <ChipRow isWrapped role="group" aria-label="Symptoms">
        {SYMPTOM_OPTIONS.map(({ value: symptom, label }) => (
          <Chip
            key={symptom}
            role="checkbox"
            label={label}
            icon={value.includes(symptom) ? 'checkmark' : 'add'}
            isSelected={value.includes(symptom)}
            onPress={() => handleToggle(symptom)}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
};

export default SymptomsSheet;
