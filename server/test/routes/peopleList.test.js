import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

let groups, people, asChief;
beforeAll(async () => {
  ({ groups, people } = await server.createOrganisation({
    groups: { b: {}, a: {} },
    people: {
      zoe: { name: 'Zoë Hart', group: 'a', referenceNumber: '00417' },
      ben: { name: 'ben Cole', group: 'a', role: 'groupAdmin' },
      namesake: { name: 'Zoë Hart', group: 'a', email: null },
      ada: { name: 'Ada 100%', group: 'b', status: 'invited' },
      dan: { name: 'Dan Fox', status: 'deactivated' },
    },
  }));
  asChief = server.as(people.chief);
});

async function listNames(query) {
  const response = await asChief.get('/people', query).expect(200);
  return response.body.items.map(({ name }) => name);
}

describe('GET /people', () => {
  it('orders by group and name, with people without a group last', async () => {
    expect(await listNames()).toEqual([
      'ben Cole',
      'Zoë Hart',
      'Zoë Hart',
      'Ada 100%',
      'Chief',
      'Dan Fox',
    ]);
  });

  it('returns everyone exactly once across pages', async () => {
    const { body: singlePage } = await asChief.get('/people');
    const items = [];
    let cursor;
    do {
      const { body } = await asChief.get('/people', { limit: 1, cursor }).expect(200);
      items.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);
    expect(items).toEqual(singlePage.items);
  });

  it.each([
    [{ search: 'ZOE H' }, ['Zoë Hart', 'Zoë Hart']],
    [{ search: 'DAN.' }, ['Dan Fox']],
    [{ search: '00417' }, ['Zoë Hart']],
    [{ search: '%' }, ['Ada 100%']],
    [{ status: 'invited', search: '' }, ['Ada 100%']],
    [{ role: 'groupAdmin' }, ['ben Cole']],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('finds a name whose capital letter has no single-character lower case', async () => {
    const other = await server.createOrganisation({ people: { ipek: { name: 'İpek Demir' } } });
    const response = await server.as(other.people.chief).get('/people', { search: 'İpek' });
    expect(response.body.items).toMatchObject([{ name: 'İpek Demir' }]);
  });

  it('filters by group', async () => {
    expect(await listNames({ groupId: groups.b.id })).toEqual(['Ada 100%']);
  });

  it('refuses a malformed cursor', async () => {
    const response = await asChief.get('/people', { cursor: 'nonsense' }).expect(422);
    expect(response.body.field).toBe('cursor');
  });

  it('is refused to a group administrator', async () => {
    await server.as(people.ben).get('/people').expect(403);
  });
});

describe('GET /people/counts', () => {
  it('counts everyone, and those who can be invited', async () => {
    await asChief.get('/people/counts').expect(200, { totalCount: 6, invitableCount: 1 });
  });
});

describe('GET /people/:id', () => {
  it('shows a group administrator a person of their group', async () => {
    const response = await server.as(people.ben).get(`/people/${people.zoe.id}`).expect(200);
    expect(response.body).toMatchObject({ name: 'Zoë Hart', groupName: 'Group A', absence: null });
  });

  it('shows a group administrator their own record, outside the groups they manage', async () => {
    const other = await server.createOrganisation({ people: { admin: { role: 'groupAdmin' } } });
    const { admin } = other.people;
    const response = await server.as(admin).get(`/people/${admin.id}`).expect(200);
    expect(response.body.email).toBe(admin.email);
  });

  it('includes the current absence', async () => {
    const absence = { startDate: '2026-03-11', endDate: '2026-03-13', reason: 'sick' };
    await asChief.put(`/people/${people.namesake.id}/absence`, absence).expect(200);
    expect((await asChief.get(`/people/${people.namesake.id}`)).body.absence).toEqual(absence);
  });

  it('refuses a group administrator a person of another group', async () => {
    await server.as(people.ben).get(`/people/${people.ada.id}`).expect(403);
  });

  it("does not find another organisation's person", async () => {
    const other = await server.createOrganisation();
    await asChief.get(`/people/${other.people.chief.id}`).expect(404);
  });
});
