import { randomUUID } from 'node:crypto';
import { createAccessTokenCodec } from '../src/auth/accessTokens.js';
import { getLocalDate } from '../src/dates.js';

async function mapSequentially(items, mapItem) {
  const results = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}

/**
 * Adds records to a scenario's organisation through the API, so that every rule applies to them.
 * `person` and `enteredBy` are keys of `people`; other fields are those of the request bodies.
 */
export async function createScenarioContent(
  { url, dependencies },
  { organisation, people },
  content,
) {
  const { readings = [], absences = [], itineraries = [], announcements = [] } = content;
  const accessTokens = createAccessTokenCodec(dependencies);
  const now = dependencies.clock.now();
  const today = getLocalDate(now, organisation.timezone);

  async function sendRequest(personKey, method, path, body) {
    const { id: personId, sessionId } = people[personKey];
    const headers = {
      Authorization: `Bearer ${accessTokens.sign({ personId, sessionId })}`,
      'Content-Type': 'application/json',
    };
    const response = await fetch(`${url}${path}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`${method} ${path} as ${personKey} failed: ${await response.text()}`);
    }
    return response.json();
  }

  function postRecord(personKey, path, fields) {
    return sendRequest(personKey, 'POST', path, { id: randomUUID(), updatedAt: now, ...fields });
  }

  function createReading({ person, enteredBy = person, ...fields }) {
    const defaults = { valueC: 36.6, method: 'forehead', measuredAt: now };
    const proxyFields = enteredBy === person ? {} : { isProxy: true, personId: people[person].id };
    return postRecord(enteredBy, '/readings', { ...defaults, ...proxyFields, ...fields });
  }

  function createAbsence({ person, ...fields }) {
    const absence = { startDate: today, endDate: today, reason: 'sick', ...fields };
    return sendRequest('chief', 'PUT', `/people/${people[person].id}/absence`, absence);
  }

  function createItinerary({ person, ...fields }) {
    const defaults = { place: 'Lisbon', startDate: today, endDate: today };
    return postRecord(person, '/itineraries', { ...defaults, ...fields });
  }

  function createAnnouncement(fields) {
    const defaults = { title: 'Notice', body: 'Details follow.', status: 'published' };
    return postRecord('chief', '/announcements', { ...defaults, ...fields });
  }

  return {
    readings: await mapSequentially(readings, createReading),
    absences: await mapSequentially(absences, createAbsence),
    itineraries: await mapSequentially(itineraries, createItinerary),
    announcements: await mapSequentially(announcements, createAnnouncement),
  };
}
