import { useState } from 'react';

import { SYMPTOM_LABELS } from '../../data/labels';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { formatCount } from '../../utils/text';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import MeasuredAtChip from './MeasuredAtChip';
import MeasuredAtForm from './MeasuredAtForm';
import NoteSheet from './NoteSheet';
import SymptomsSheet from './SymptomsSheet';

const getSymptomsLabel = (symptoms) => {
  if (symptoms.length === 0) return 'Symptoms';
  return symptoms.length === 1
    ? SYMPTOM_LABELS[symptoms[0]]
    : formatCount(symptoms.length, 'symptom');
};

/** The time, symptoms and note of a reading, each with its editor. `onChange` gets changed fields. */
const ReadingDetailChips = ({ details: { measuredAt, symptoms, note }, onChange }) => {
  const isShortWindow = useIsShortWindow();
  const [openSheet, setOpenSheet] = useState(null);
  const handleDismiss = () => setOpenSheet(null);
  const hasSymptoms = symptoms.length > 0;

  const handleTimeSubmit = (nextMeasuredAt) => {
    onChange({ measuredAt: nextMeasuredAt });
    handleDismiss();
  };

  return (
    <>
      <ChipRow isWrapped={!isShortWindow}>
        <MeasuredAtChip value={measuredAt} onPress={() => setOpenSheet('time')} />
        <Chip
          icon={hasSymptoms ? 'medkit-outline' : 'add'}
          label={getSymptomsLabel(symptoms)}
          aria-label={hasSymptoms ? `Symptoms: ${getSymptomsLabel(symptoms)}` : 'Symptoms'}
          isSelected={hasSymptoms}
          onPress={() => setOpenSheet('symptoms')}
        />
        <Chip
          icon={note ? 'document-text-outline' : 'add'}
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

export default ReadingDetailChips;
