import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../../dev/scenario.js';
import { API_OPERATIONS, callOperation } from '../../support/reliability/apiOperations.js';
import { createPopulatedOrganisation } from '../../support/reliability/populatedOrganisation.js';
import {
  createWeightedArbitrary,
  createRequestArbitrary,
} from '../../support/reliability/requestArbitraries.js';
import { useTestServer } from '../../support/testServer.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 15);
// Each import starts a process, and each of its bodies holds many rows.
const IMPORT_RUN_COUNT = Math.ceil(RUN_COUNT / 5);

const server = useTestServer();

/** Returns the token of the link that the public `path` consumes. */
async function getLinkToken(path, { people, records }) {
  if (path.includes('invitation')) return server.receiveLinkToken(records.invitation.email);
  await server.anonymous.post('/auth/forgot', { email: people.owner.email }).expect(202);
  return server.receiveLinkToken(people.owner.email);
}

async function getKnownValues({ path, isPublic }, fixture) {
  const { groups, people, records } = fixture;
  const getIds = (recordsByKey) => Object.values(recordsByKey).map(({ id }) => id);
  const idsByResource = {
    groups: getIds(groups),
    people: [...getIds(people), records.invitation.personId],
    readings: [records.reading.id],
    itineraries: [records.itinerary.id],
    announcements: [records.announcement.id, records.draft.id],
    invitations: [records.invitation.id],
  };
  const storedIds = idsByResource[path.split('/')[1]] ?? [records.report.id];
  const hasLink = isPublic && /invitation|reset/.test(path);
  return {
    id: path.includes('{id}') ? storedIds : [...storedIds, randomUUID(), randomUUID()],
    groupId: idsByResource.groups,
    personId: idsByResource.people,
    adminIds: idsByResource.people.map((id) => [id]),
    email: [people.owner.email, records.invitation.email, createUniqueEmail()],
    timezone: ['Europe/Rome', 'asia/tokyo', '+01:00'],
    currentPassword: [people.owner.password],
    token: [hasLink ? await getLinkToken(path, fixture) : 'unknown'],
  };
}

describe('random requests', () => {
  // The test server validates responses, so one that breaks openapi.yaml is a 500 as well.
  it.for(API_OPERATIONS)('$operationId never answers with a 5xx status', async (operation) => {
    const fixture = await createPopulatedOrganisation(server);
    const requests = createRequestArbitrary(operation, await getKnownValues(operation, fixture));
    // Only its owner edits a reading or an itinerary; a chief administrator does all the rest.
    const isOwnerOperation = /Itinerary|updateReading/.test(operation.operationId);
    const callerNames = createWeightedArbitrary(
      fc.constant(isOwnerOperation ? 'owner' : 'chief'),
      fc.constantFrom('member', 'otherGroupAdmin'),
    );

    const property = fc.asyncProperty(callerNames, requests, async (callerName, request) => {
      const response = await callOperation(server, operation, fixture.people[callerName], request);
      expect(response.status, server.logLines.slice(-2).join('')).toBeLessThan(500);
    });

    const numRuns = operation.operationId === 'importPeople' ? IMPORT_RUN_COUNT : RUN_COUNT;
    // Requests change the data, so a shrunk request would not run against the same state.
    await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true, unbiased: true });
  });
});
