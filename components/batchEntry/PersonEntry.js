import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import {
  classifyDraft,
  getNextPerson,
  getPerson,
  hasDetails,
} from '../../utils/batchEntry/batchEntrySelectors';
import KeypadScreen from '../entry/KeypadScreen';
import MethodSelector from '../entry/MethodSelector';
import ReadingDetailChips from '../entry/ReadingDetailChips';
import SymptomsSheet from '../entry/SymptomsSheet';
import TemperatureDisplay from '../entry/TemperatureDisplay';
import AbsenceSheet from '../roster/AbsenceSheet';
import PersonEntryActions from './PersonEntryActions';
import PersonEntryBanner from './PersonEntryBanner';
import PersonEntryHeader from './PersonEntryHeader';
import PersonHeading from './PersonHeading';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** The keypad for the current person. `onLeavePerson` dispatches an action that drops the draft. */
const PersonEntry = ({ state, roster, dispatch, onStartMode, onLeavePerson }) => {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsShortWindow() || fontScale > MAX_REGULAR_FONT_SCALE;
  const [openSheet, setOpenSheet] = useState(null);
  const [expandedPersonId, setExpandedPersonId] = useState(null);
  const { personId, input, details, method, mode } = state;
  const person = getPerson(state, personId);
  const liveStatus = getPerson(roster, personId);
  const classification = classifyDraft(state);
  const isExpanded = expandedPersonId === personId || hasDetails(state);

  const handleKeyPress = useCallback((key) => dispatch('pressKey', { key }), [dispatch]);
  const handleDetailsChange = (changes) => dispatch('setDetails', { details: changes });
  const handleSheetDismiss = () => setOpenSheet(null);

  const actions = (
    <PersonEntryActions
      classification={classification}
      isCompact={isCompact}
      isGridMode={mode === 'grid'}
      canMarkAbsent={!liveStatus?.absence}
      handlers={{
        confirmValue: () => dispatch('confirmValue'),
        clearInput: () => dispatch('clearInput'),
        toggleDetails: () => setExpandedPersonId(isExpanded ? null : personId),
        editSymptoms: () => {
          setExpandedPersonId(personId);
          setOpenSheet('symptoms');
        },
        markAbsent: () => setOpenSheet('absence'),
        skipPerson: () => onLeavePerson('skipPerson'),
        showGrid: () => onLeavePerson('showGrid'),
      }}
    />
  );
  const methodSelector = (
    <MethodSelector value={method} onChange={(value) => dispatch('setMethod', { method: value })} />
  );

  // The method is chosen once, so in the compact layout it is the part that scrolls out of view.
  return (
    <KeypadScreen
      header={<PersonEntryHeader state={state} roster={roster} onStartMode={onStartMode} />}
      actions={actions}
      onKeyPress={handleKeyPress}
    >
      <PersonHeading
        person={person}
        isCompact={isCompact}
        nextPerson={mode === 'sequential' && getNextPerson(state)}
        latestReading={liveStatus?.latestReading}
      />
      <TemperatureDisplay input={input} classification={classification} />
      {!isCompact && methodSelector}
      {isExpanded && classification !== 'outOfRange' && (
        <ReadingDetailChips key={personId} details={details} onChange={handleDetailsChange} />
      )}
      <PersonEntryBanner
        state={state}
        onUndo={() => onLeavePerson('undoStep')}
        onRetry={() => dispatch('retryWrites')}
        onStartMode={onStartMode}
      />
      {isCompact && methodSelector}
      <SymptomsSheet
        isVisible={openSheet === 'symptoms'}
        value={details.symptoms}
        onChange={(symptoms) => handleDetailsChange({ symptoms })}
        onDismiss={handleSheetDismiss}
      />
      <AbsenceSheet
        person={person}
        isVisible={openSheet === 'absence'}
        onDismiss={handleSheetDismiss}
        onSaved={(record) => dispatch('addAbsence', { record })}
      />
    </KeypadScreen>
  );
};

export default PersonEntry;
