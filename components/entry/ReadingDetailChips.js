import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SYMPTOM_LABELS } from '../../data/labels';
import { formatCount } from '../../utils/text';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import useScaledWindowWidth from '../common/useScaledWindowWidth';
import MeasuredAtChip from './MeasuredAtChip';
import MeasuredAtForm from './MeasuredAtForm';
import NoteSheet from './NoteSheet';
import SymptomsSheet from './SymptomsSheet';

// Below this width, the three chips fit on one line only without their icons.
const MIN_ICONS_WIDTH = 375;

const getSymptomsLabel = (symptoms) => {
  if (symptoms.length === 0) return 'Symptoms';
  return symptoms.length === 1
    ? SYMPTOM_LABELS[symptoms[0]]
    : formatCount(symptoms.length, 'symptom');
};

/** The time, symptoms and note of a reading, each with its editor. `onChange` gets changed fields. */
const ReadingDetailChips = ({ details: { measuredAt, symptoms, note }, onChange }) => {
  const hasIcons = useScaledWindowWidth() >= MIN_ICONS_WIDTH;
  const [openSheet, setOpenSheet] = useState(null);
  const handleDismiss = () => setOpenSheet(null);
  const hasSymptoms = symptoms.length > 0;

  const handleTimeSubmit = (nextMeasuredAt) => {
    onChange({ measuredAt: nextMeasuredAt });
    handleDismiss();
  };

  return (
    <>
      <ChipRow isWrapped style={styles.chips}>
        <MeasuredAtChip
          value={measuredAt}
          hasIcon={hasIcons}
          onPress={() => setOpenSheet('time')}
        />
        <Chip
          icon={hasIcons && (hasSymptoms ? 'medkit-outline' : 'add')}
          label={getSymptomsLabel(symptoms)}
          aria-label={hasSymptoms ? `Symptoms: ${getSymptomsLabel(symptoms)}` : 'Symptoms'}
          isSelected={hasSymptoms}
          onPress={() => setOpenSheet('symptoms')}
        />
        <Chip
          icon={hasIcons && (note ? 'document-text-outline' : 'add')}
          label="Note"
          aria-label={note ? `Note: ${note}` : 'Note'}
          isSelected={Boolean(note)}
          onPress={() => setOpenSheet('note')}
        />
      </ChipRow>
      <BottomSheet isVisible={openSheet === 'time'} title="Time measured" onDismiss={handleDismiss}>
        <MeasuredAtForm key={measuredAt} value={measuredAt} onSubmit={handleTimeSubmit} />
      </BottomSheet>
      <SymptomsSheet
        isVisible={openSheet === 'symptoms'}
        value={symptoms}
        onChange={(nextSymptoms) => onChange({ symptoms: nextSymptoms })}
        onDismiss={handleDismiss}
      />
      <NoteSheet
        isVisible={openSheet === 'note'}
        value={note}
        onChange={(nextNote) => onChange({ note: nextNote })}
        onDismiss={handleDismiss}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // Offsets the part of each 44-point target that lies outside its chip.
  chips: { marginVertical: -3 },
});

export default ReadingDetailChips;
