import { describe, expect, it } from 'vitest';
import {
  ACCESS_CASES,
  PUBLIC_OPERATION_IDS,
} from '../../support/reliability/accessExpectations.js';
import { API_OPERATIONS, callOperation } from '../../support/reliability/apiOperations.js';
import {
  createInputs,
  createPopulatedOrganisation,
  PRIVATE_TEXT,
} from '../../support/reliability/populatedOrganisation.js';
import { useTestServer } from '../../support/testServer.js';

const ORGANISATION_TABLES = [
  ...['people', 'person_groups', 'group_admins', 'invitations', 'readings', 'absences'],
  ...['itineraries', 'announcements', 'reports'],
];

const server = useTestServer();
const getOperationIds = (operations) => operations.map(({ operationId }) => operationId).sort();

function readOrganisationRows({ id }) {
  return Promise.all([
    server.database('organisations').where({ id }),
    ...ORGANISATION_TABLES.map((tableName) => server.database(tableName).where({ org_id: id })),
  ]);
}

describe('openapi.yaml', () => {
  it('has no public operations but the expected ones', () => {
    const publicOperations = API_OPERATIONS.filter(({ isPublic }) => isPublic);

    expect(getOperationIds(publicOperations)).toEqual(PUBLIC_OPERATION_IDS.toSorted());
  });

  it('has an access expectation for every other operation', () => {
    const coveredIds = new Set(ACCESS_CASES.map(([operationId]) => operationId));
    const securedOperations = API_OPERATIONS.filter(({ isPublic }) => !isPublic);

    expect([...coveredIds].sort()).toEqual(getOperationIds(securedOperations));
  });
});

describe('access', () => {
  it.for(ACCESS_CASES)('%s gives %j', async ([operationId, callerResults, buildRequest]) => {
    const { organisation, groups, people, records } = await createPopulatedOrganisation(server);
    const { people: outsiders } = await server.createOrganisation({
      people: { deputy: { role: 'chiefAdmin' } },
    });
    const callers = { ...people, outsider: outsiders.chief, anonymous: undefined };
    const operation = API_OPERATIONS.find((candidate) => candidate.operationId === operationId);
    const ids = {
      personId: people.owner.id,
      groupId: groups.own.id,
      emptyGroupId: groups.empty.id,
    };
    const request =
      buildRequest?.({ organisation, ...ids, ...records, inputs: createInputs(server) }) ?? {};
    const expectedResults = { anonymous: 401, deactivated: 401, ...callerResults };

    async function checkCaller(callerName) {
      const response = await callOperation(server, operation, callers[callerName], request);
      expect(response.ok ? 'ok' : response.status, callerName).toBe(expectedResults[callerName]);
      expect(response.text, callerName).not.toContain(PRIVATE_TEXT);
    }

    const callerNames = Object.keys(expectedResults);
    const mayChangeData = (name) => name !== 'outsider' && expectedResults[name] === 'ok';
    const rowsBefore = await readOrganisationRows(organisation);
    await Promise.all(callerNames.filter((name) => !mayChangeData(name)).map(checkCaller));
    expect(await readOrganisationRows(organisation)).toEqual(rowsBefore);

    await Promise.all(callerNames.filter(mayChangeData).map(checkCaller));
    const allowedCaller = callers[request.allowedCaller ?? 'chief'];
    const response = await callOperation(server, operation, allowedCaller, request);
    expect(response.ok, response.text).toBe(true);
  });
});
