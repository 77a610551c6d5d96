import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../components/common/Button';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import UnsentEntryRow from '../components/outbox/UnsentEntryRow';
import AbsenceSheet from '../components/roster/AbsenceSheet';
import Banner from '../components/status/Banner';
import { selectIsOnline } from '../store/deviceSlice';
import { discardEntry, selectUnsentEntries } from '../store/outbox/outboxSlice';
import { syncOutbox } from '../store/outbox/outboxThunks';
import { groupEntriesByStatus } from '../utils/outboxEntries';

const EDITORS = {
  reading: { routeName: 'RecordTemperature', paramName: 'editedReading' },
  itinerary: { routeName: 'ItineraryForm', paramName: 'itinerary' },
  announcementDraft: { routeName: 'AnnouncementEditor', paramName: 'announcement' },
};

const UnsentScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const entries = useSelector(selectUnsentEntries);
  const isOnline = useSelector(selectIsOnline);
  const [discardTarget, setDiscardTarget] = useState(null);
  const [editedAbsence, setEditedAbsence] = useState(null);
  const [isSending, setIsSending] = useState(false);
  const sections = useMemo(() => groupEntriesByStatus(entries), [entries]);
  const hasPending = entries.some(({ status }) => status === 'pending');

  const handleEdit = useCallback(
    ({ kind, record, status }) => {
      if (kind === 'absence') {
        setEditedAbsence({ ...record, isUnsent: true });
        return;
      }
      const { routeName, paramName } = EDITORS[kind];
      navigation.navigate(routeName, { [paramName]: { ...record, syncStatus: status } });
    },
    [navigation],
  );

  const handleDiscard = () => {
    dispatch(discardEntry(discardTarget.key));
    setDiscardTarget(null);
  };

  const handleSend = async () => {
    setIsSending(true);
    await dispatch(syncOutbox());
    setIsSending(false);
  };

  const renderItem = useCallback(
    ({ item }) => <UnsentEntryRow entry={item} onEdit={handleEdit} onDiscard={setDiscardTarget} />,
    [handleEdit],
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Unsent items" />}
      footer={
        hasPending &&
        isOnline && <Button label="Send now" isBusy={isSending} onPress={handleSend} />
      }
    >
      <QueryList
        query={{ data: entries, refetch: handleSend }}
        sections={sections}
        keyExtractor={(entry) => entry.key}
        renderItem={renderItem}
        header={
          hasPending && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={`Waiting items are safe on this phone. Nobody else can see them until ${isOnline ? 'they are sent' : 'you reconnect'}.`}
            />
          )
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing left to send"
            message="Anything you save without a connection waits here until it is sent."
            actionLabel="Done"
            onAction={() => navigation.goBack()}
          />
        }
      />
      <ConfirmDialog
        isVisible={discardTarget !== null}
        title={`Discard “${discardTarget?.title}”?`}
        message="It will be removed from this phone and will not be sent."
        confirmLabel="Discard"
        cancelLabel="Keep"
        isDestructive
        onConfirm={handleDiscard}
        onDismiss={() => setDiscardTarget(null)}
      />
      <AbsenceSheet
        isVisible={editedAbsence !== null}
        person={editedAbsence && { id: editedAbsence.id, name: editedAbsence.personName }}
        absence={editedAbsence}
        onDismiss={() => setEditedAbsence(null)}
      />
    </Screen>
  );
};

export default UnsentScreen;
