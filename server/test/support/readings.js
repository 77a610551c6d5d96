import { randomUUID } from 'node:crypto';

export const TODAY = '2026-03-11';
export const YESTERDAY = '2026-03-10';

/** Two groups with one administrator each, three members in `a` and one in `b`. */
export function createSchool(server, { groups, people, ...organisation } = {}) {
  return server.createOrganisation({
    ...organisation,
    groups: {
      a: { name: 'Class A', dailyDeadline: '09:30' },
      b: { name: 'Class B', dailyDeadline: '10:00' },
      ...groups,
    },
    people: {
      admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
      otherAdmin: { name: 'Olga Novak', role: 'groupAdmin', group: 'b' },
      ana: { name: 'Ana Silva', group: 'a', referenceNumber: '00417' },
      ben: { name: 'Ben Carter', group: 'a' },
      mei: { name: 'Mei Lin', group: 'a' },
      zoe: { name: 'Zoë Adams', group: 'b' },
      ...people,
    },
  });
}

export function createReadingInput(server, overrides) {
  const now = server.clock.now().toISOString();
  return {
    id: randomUUID(),
    valueC: 36.6,
    method: 'forehead',
    measuredAt: now,
    symptoms: [],
    note: '',
    updatedAt: now,
    ...overrides,
  };
}

export function postReading(server, person, overrides) {
  return server.as(person).post('/readings', createReadingInput(server, overrides));
}

export async function recordReading(server, person, overrides) {
  const response = await postReading(server, person, overrides).expect(201);
  return response.body;
}

export function recordProxyReading(server, administrator, person, overrides) {
  return recordReading(server, administrator, { isProxy: true, personId: person.id, ...overrides });
}

/** Sends an edit one second later than the previous write. */
export function editReading(server, person, reading, changes) {
  server.clock.advance(1000);
  const updatedAt = server.clock.now().toISOString();
  return server.as(person).patch(`/readings/${reading.id}`, { updatedAt, ...changes });
}

export async function listReadings(server, person, query) {
  const response = await server.as(person).get('/readings', query).expect(200);
  return response.body.items;
}

export async function getRoster(server, administrator, group) {
  const response = await server.as(administrator).get('/roster', { groupId: group.id }).expect(200);
  return response.body;
}

export function putAbsence(server, administrator, person, overrides) {
  const absence = { startDate: TODAY, endDate: TODAY, reason: 'sick', ...overrides };
  return server.as(administrator).put(`/people/${person.id}/absence`, absence);
}

/** Changes a stored person directly, as a chief administrator's edit would. */
export function updatePerson(server, person, changes) {
  return server.dependencies.repositories.people.update(person.orgId, person.id, changes);
}
