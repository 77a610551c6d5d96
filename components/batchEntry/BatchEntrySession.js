import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBatchEntry } from '../../hooks/useBatchEntry';
import { getPerson, hasDraftContent, listWrites } from '../../utils/batchEntry/batchEntrySelectors';
import { describeProgress } from '../../utils/batchEntry/batchEntryText';
import { isAwaitingReading } from '../../utils/roster';
import ConfirmDialog from '../common/ConfirmDialog';
import useScreenReaderMessage from '../common/useScreenReaderMessage';
import DiscardGuard from '../form/DiscardGuard';
import BatchEntrySummary from './BatchEntrySummary';
import NameGrid from './NameGrid';
import PersonEntry from './PersonEntry';

/** Returns the action that Close and Android back dispatch, or null when they leave the screen. */
const getBackAction = ({ view, mode, steps }) => {
  if (view === 'entry' && mode === 'grid') return 'showGrid';
  return view !== 'summary' && steps.length > 0 ? 'showSummary' : null;
};

const BatchEntrySession = ({ roster }) => {
  const { state, dispatch } = useBatchEntry(roster.people);
  const [blockedAction, setBlockedAction] = useState(null);
  const { view, mode, personId } = state;
  const backAction = getBackAction(state);
  const hasFailedWrites = listWrites(state, 'failed').length > 0;
  useScreenReaderMessage(view !== 'summary' && describeProgress(state));

  const leavePerson = (type, payload) => {
    if (hasDraftContent(state)) setBlockedAction({ type, payload });
    else dispatch(type, payload);
  };

  const handleDiscard = () => {
    setBlockedAction(null);
    if (blockedAction) dispatch(blockedAction.type, blockedAction.payload);
  };

  const handleStartMode = (nextMode) => {
    const awaitingIds = roster.people.filter(isAwaitingReading).map(({ id }) => id);
    leavePerson('startMode', { mode: nextMode, awaitingIds });
  };

  usePreventRemove(backAction !== null, () => leavePerson(backAction));

  const viewProps = { state, roster, dispatch, onStartMode: handleStartMode };
  const isGridCovered = view !== 'grid';

  return (
    <>
      {/* The grid stays mounted under the keypad, which keeps its scroll position. */}
      {mode === 'grid' && view !== 'summary' && (
        <View
          aria-hidden={isGridCovered}
          style={[StyleSheet.absoluteFill, isGridCovered && styles.covered]}
        >
          <NameGrid {...viewProps} />
        </View>
      )}
      {view === 'entry' && <PersonEntry {...viewProps} onLeavePerson={leavePerson} />}
      {view === 'summary' && <BatchEntrySummary {...viewProps} />}
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={`Discard this reading for ${getPerson(state, personId)?.name}?`}
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={handleDiscard}
        onDismiss={() => setBlockedAction(null)}
      />
      <DiscardGuard
        isDirty={backAction === null && (hasFailedWrites || hasDraftContent(state))}
        title="Discard what isn’t saved?"
        message="Some of what you entered has not been saved on this phone."
      />
    </>
  );
};

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
});

export default BatchEntrySession;
