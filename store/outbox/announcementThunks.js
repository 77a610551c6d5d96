import { selectIsOnline } from '../deviceSlice';
import { announcementsApi } from '../endpoints/announcementsApi';
import { discardEntry, selectUnsentEntries } from './outboxSlice';
import { enqueueSave, enqueueWrite, getNextUpdatedAt, syncOutbox } from './outboxThunks';

export const saveDraft = (draft) => enqueueSave('announcementDraft', { ...draft, status: 'draft' });

export const markAnnouncementRead = (id) =>
  enqueueWrite({ kind: 'announcementRead', operation: 'save', record: { id } });

/**
 * Publishes an announcement, or edits a published one. This needs a connection.
 */
export const publishAnnouncement = (announcement) => async (dispatch, getState) => {
  const { id, title, body, pinned } = announcement;
  const findQueuedDraft = () =>
    selectUnsentEntries(getState()).find(
      ({ kind, record }) => kind === 'announcementDraft' && record.id === id,
    );

  if (findQueuedDraft() && selectIsOnline(getState())) await dispatch(syncOutbox());

  const updatedAt = getNextUpdatedAt(getState(), announcement);
  const input = { id, title, body, pinned, status: 'published', updatedAt };
  const stored = await dispatch(
    announcementsApi.endpoints.saveAnnouncement.initiate(input, { track: false }),
  ).unwrap();
  if (stored.deleted) {
    throw Object.assign(new Error(`Announcement ${id} is deleted`), { code: 'not_found' });
  }

  const supersededDraft = findQueuedDraft();
  if (supersededDraft) dispatch(discardEntry(supersededDraft.key));
};
