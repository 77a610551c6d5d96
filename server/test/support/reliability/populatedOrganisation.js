import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from '../../../dev/scenario.js';
import { createReadingInput } from '../readings.js';

/** Occurs in every text that only the owner and the owner's administrators may read. */
export const PRIVATE_TEXT = 'Confidential';

/** Returns valid request bodies, each with a new id. */
export function createInputs(server) {
  const now = server.clock.now().toISOString();
  const today = now.slice(0, 10);
  const dates = { startDate: today, endDate: today };
  const createSyncFields = () => ({ id: randomUUID(), updatedAt: now });
  return {
    reading: createReadingInput(server),
    itinerary: { ...createSyncFields(), ...dates, place: 'Leeds' },
    announcement: { ...createSyncFields(), title: 'Notice', body: 'Text', status: 'published' },
    absence: { ...dates, reason: 'sick' },
    invitation: { name: 'Invitee', email: createUniqueEmail('invitee'), role: 'member' },
    report: { from: today, to: today, format: 'csv' },
  };
}

/** Creates an organisation with one record of each kind. `owner` is the subject of the private ones. */
export async function createPopulatedOrganisation(server) {
  const { organisation, groups, people } = await server.createOrganisation({
    groups: { own: {}, other: {}, empty: {} },
    people: {
      owner: { name: `${PRIVATE_TEXT} Owner`, group: 'own' },
      member: { group: 'own' },
      otherGroupAdmin: { role: 'groupAdmin', group: 'other' },
      deactivated: { role: 'chiefAdmin', status: 'deactivated' },
      deputy: { role: 'chiefAdmin' },
    },
  });
  const { owner, chief } = people;
  const inputs = createInputs(server);
  const postRecord = async (person, path, body, status = 201) =>
    (await server.as(person).post(path, body).expect(status)).body;

  const draftInput = { ...createInputs(server).announcement, body: PRIVATE_TEXT, status: 'draft' };
  const [reading, itinerary, announcement, draft, invitation, report] = await Promise.all([
    postRecord(owner, '/readings', { ...inputs.reading, note: PRIVATE_TEXT }),
    postRecord(owner, '/itineraries', { ...inputs.itinerary, purpose: PRIVATE_TEXT }),
    postRecord(chief, '/announcements', inputs.announcement),
    postRecord(chief, '/announcements', draftInput),
    postRecord(chief, '/invitations', inputs.invitation),
    postRecord(chief, '/reports', inputs.report, 202),
    server.as(chief).put(`/people/${owner.id}/absence`, inputs.absence).expect(200),
  ]);
  const records = { reading, itinerary, announcement, draft, invitation, report };
  return { organisation, groups, people, records };
}
