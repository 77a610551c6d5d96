const pickFields = (record, fieldNames) =>
  Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));

// A repeated POST is an edit, so one request covers both a new and an edited record.
const defineCollectionRequests = (url, getFields) => ({
  save: (record) => ({
    method: 'post',
    url,
    data: pickFields(record, ['id', 'updatedAt', ...getFields(record)]),
  }),
  delete: (record) => ({ method: 'delete', url: `${url}/${record.id}` }),
});

/**
 * For each kind of outbox entry: the request of each operation, and the cache tags to invalidate
 * once the server has accepted it. Rosters overlay accepted writes until their next poll, so a
 * batch entry does not refetch them once per person.
 */
export const OUTBOX_KINDS = {
  /** @see {import('../../services/apiTypes').operations['saveReading']} */
  reading: {
    requests: defineCollectionRequests('/readings', ({ isProxy }) => [
      ...['valueC', 'method', 'measuredAt', 'symptoms', 'note'],
      ...(isProxy ? ['isProxy', 'personId'] : []),
    ]),
    getTags: ({ id, personId }) => [
      { type: 'Reading', id },
      { type: 'PersonReadings', id: personId },
      'Records',
      'Summary',
    ],
  },
  /** @see {import('../../services/apiTypes').operations['saveItinerary']} */
  itinerary: {
    requests: defineCollectionRequests('/itineraries', () => [
      'place',
      'startDate',
      'endDate',
      'purpose',
      'highRisk',
    ]),
    getTags: () => ['Itineraries'],
  },
  /** @see {import('../../services/apiTypes').operations['saveAnnouncement']} */
  announcementDraft: {
    requests: defineCollectionRequests('/announcements', () => [
      'title',
      'body',
      'pinned',
      'status',
    ]),
    getTags: () => ['Announcements'],
  },
  /** @see {import('../../services/apiTypes').operations['markAnnouncementRead']} */
  announcementRead: {
    requests: { save: ({ id }) => ({ method: 'post', url: `/announcements/${id}/read` }) },
    getTags: () => [],
    // A read mark for a deleted announcement leaves nothing for its owner to correct.
    isObsoleteWhenNotFound: true,
  },
  /**
   * The record's id is the absent person's id.
   * @see {import('../../services/apiTypes').operations['setAbsence']}
   */
  absence: {
    requests: {
      save: (record) => ({
        method: 'put',
        url: `/people/${record.id}/absence`,
        data: pickFields(record, ['startDate', 'endDate', 'reason']),
      }),
      delete: ({ id }) => ({ method: 'delete', url: `/people/${id}/absence` }),
    },
    getTags: () => ['Summary', 'People', 'MyStatus'],
  },
};
