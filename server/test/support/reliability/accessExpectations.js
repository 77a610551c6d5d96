import { SCENARIO_PASSWORD as password } from '../../../dev/scenario.js';

export const PUBLIC_OPERATION_IDS = [
  ...['getHealth', 'getPrivacyPage', 'getAccountDeletionPage', 'submitAccountDeletionPage'],
  ...['requestRegistration', 'verifyRegistration', 'login', 'refreshTokens', 'logout'],
  ...['requestPasswordReset', 'previewPasswordReset', 'resetPassword'],
  ...['getPasswordResetPage', 'submitPasswordResetPage'],
  ...['previewInvitation', 'acceptInvitation', 'getInvitationPage', 'submitInvitationPage'],
];

// Expected results for a member of the owner's group, the administrator of another group, and the
// chief administrator of another organisation. 'ok' is any 2xx status.
const ANY_CALLER = { member: 'ok', otherGroupAdmin: 'ok', outsider: 'ok' };
const ANY_ADMIN = { member: 403, otherGroupAdmin: 'ok', outsider: 'ok' };
const ANY_CHIEF = { member: 403, otherGroupAdmin: 403, outsider: 'ok' };
const SAME_ORGANISATION = { member: 'ok', otherGroupAdmin: 'ok', outsider: 404 };
const OUT_OF_SCOPE = { member: 403, otherGroupAdmin: 403, outsider: 404 };
const HIDDEN = { member: 404, otherGroupAdmin: 404, outsider: 404 };
const FOREIGN_ID = { member: 409, otherGroupAdmin: 409, outsider: 409 };
const FOREIGN_CHIEF_ID = { member: 403, otherGroupAdmin: 403, outsider: 409 };

const EDIT = { updatedAt: '2030-01-01T00:00:00Z' };

/**
 * `[operationId, expectedResults, buildRequest]` for a populated organisation. The request's
 * `allowedCaller`, by default the chief administrator, proves that the request itself is valid.
 */
export const ACCESS_CASES = [
  ['getMe', ANY_CALLER],
  ['updateMe', ANY_CALLER, () => ({ body: { name: 'Renamed' } })],
  ['deleteMe', ANY_CALLER, () => ({ body: { password } })],
  ['getMyStatus', ANY_CALLER],
  [
    'changePassword',
    ANY_CALLER,
    () => ({ body: { currentPassword: password, newPassword: 'another one' } }),
  ],
  ['updateOrganisation', ANY_CHIEF, () => ({ body: { feverThresholdC: 37 } })],
  ['deleteOrganisation', ANY_CHIEF, ({ organisation }) => ({ body: { name: organisation.name } })],

  ['createInvitation', ANY_CHIEF, ({ inputs }) => ({ body: inputs.invitation })],
  [
    'createInvitation',
    OUT_OF_SCOPE,
    ({ inputs, groupId }) => ({ body: { ...inputs.invitation, groupId } }),
  ],
  [
    'createInvitation',
    OUT_OF_SCOPE,
    ({ inputs, invitation }) => ({ body: { ...inputs.invitation, personId: invitation.personId } }),
  ],
  ['createInvitations', ANY_CHIEF],
  ['revokeInvitation', OUT_OF_SCOPE, ({ invitation }) => ({ id: invitation.id })],

  ['listGroups', ANY_ADMIN],
  ['createGroup', ANY_CHIEF, () => ({ body: { name: 'New', dailyDeadline: '09:00' } })],
  [
    'createGroup',
    OUT_OF_SCOPE,
    ({ personId }) => ({ body: { name: 'New', dailyDeadline: '09:00', adminIds: [personId] } }),
  ],
  ['updateGroup', OUT_OF_SCOPE, ({ groupId }) => ({ id: groupId, body: { name: 'Renamed' } })],
  ['deleteGroup', OUT_OF_SCOPE, ({ emptyGroupId }) => ({ id: emptyGroupId })],
  ['remindGroup', OUT_OF_SCOPE, ({ groupId }) => ({ id: groupId })],

  ['listPeople', ANY_CHIEF],
  ['createPerson', ANY_CHIEF, () => ({ body: { name: 'Pupil' } })],
  ['createPerson', OUT_OF_SCOPE, ({ groupId }) => ({ body: { name: 'Pupil', groupId } })],
  ['getPeopleCounts', ANY_CHIEF],
  ['importPeople', ANY_CHIEF, () => ({ body: Buffer.from('Name,Group\nPupil,Group Own') })],
  ['getPerson', OUT_OF_SCOPE, ({ personId }) => ({ id: personId })],
  [
    'updatePerson',
    OUT_OF_SCOPE,
    ({ personId }) => ({ id: personId, body: { role: 'chiefAdmin' } }),
  ],
  [
    'setAbsence',
    OUT_OF_SCOPE,
    ({ inputs, personId }) => ({ id: personId, body: { ...inputs.absence, reason: 'other' } }),
  ],
  ['endAbsence', OUT_OF_SCOPE, ({ personId }) => ({ id: personId })],

  ['listReadings', ANY_CALLER],
  ['listReadings', OUT_OF_SCOPE, ({ personId }) => ({ query: { personId } })],
  ['listReadings', OUT_OF_SCOPE, ({ groupId }) => ({ query: { groupId } })],
  ['getDailyTotals', OUT_OF_SCOPE, ({ personId }) => ({ query: { personId } })],
  ['getDailyTotals', OUT_OF_SCOPE, ({ groupId }) => ({ query: { groupId } })],
  [
    'saveReading',
    OUT_OF_SCOPE,
    ({ inputs, personId }) => ({ body: { ...inputs.reading, isProxy: true, personId } }),
  ],
  [
    'saveReading',
    FOREIGN_ID,
    ({ inputs, reading }) => ({
      body: { ...inputs.reading, ...EDIT, id: reading.id },
      allowedCaller: 'owner',
    }),
  ],
  ['getReading', OUT_OF_SCOPE, ({ reading }) => ({ id: reading.id })],
  [
    'updateReading',
    OUT_OF_SCOPE,
    ({ reading }) => ({ id: reading.id, body: { ...EDIT, valueC: 37 }, allowedCaller: 'owner' }),
  ],
  ['deleteReading', OUT_OF_SCOPE, ({ reading }) => ({ id: reading.id })],

  ['getRoster', OUT_OF_SCOPE, ({ groupId }) => ({ query: { groupId } })],
  ['getOrganisationRoster', ANY_CHIEF],
  ['getOrganisationRoster', OUT_OF_SCOPE, ({ groupId }) => ({ query: { groupId } })],
  ['getDailySummary', ANY_CHIEF],

  ['listItineraries', ANY_CALLER],
  ['listItineraries', OUT_OF_SCOPE, ({ personId }) => ({ query: { personId } })],
  [
    'saveItinerary',
    FOREIGN_ID,
    ({ inputs, itinerary }) => ({
      body: { ...inputs.itinerary, ...EDIT, id: itinerary.id },
      allowedCaller: 'owner',
    }),
  ],
  [
    'updateItinerary',
    OUT_OF_SCOPE,
    ({ itinerary }) => ({ id: itinerary.id, body: EDIT, allowedCaller: 'owner' }),
  ],
  [
    'deleteItinerary',
    OUT_OF_SCOPE,
    ({ itinerary }) => ({ id: itinerary.id, allowedCaller: 'owner' }),
  ],

  ['listAnnouncements', ANY_CALLER],
  ['listAnnouncements', ANY_CHIEF, () => ({ query: { status: 'draft' } })],
  [
    'saveAnnouncement',
    FOREIGN_CHIEF_ID,
    ({ inputs, draft }) => ({ body: { ...inputs.announcement, ...EDIT, id: draft.id } }),
  ],
  ['getAnnouncement', SAME_ORGANISATION, ({ announcement }) => ({ id: announcement.id })],
  ['getAnnouncement', HIDDEN, ({ draft }) => ({ id: draft.id })],
  [
    'updateAnnouncement',
    OUT_OF_SCOPE,
    ({ announcement }) => ({ id: announcement.id, body: { ...EDIT, pinned: true } }),
  ],
  ['deleteAnnouncement', OUT_OF_SCOPE, ({ announcement }) => ({ id: announcement.id })],
  ['markAnnouncementRead', SAME_ORGANISATION, ({ announcement }) => ({ id: announcement.id })],

  ['listReports', ANY_CHIEF],
  [
    'createReport',
    OUT_OF_SCOPE,
    ({ inputs, groupId }) => ({ body: { ...inputs.report, groupId } }),
  ],
  ['getReport', OUT_OF_SCOPE, ({ report }) => ({ id: report.id })],
];
