import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

let groups, people, asChief;
beforeEach(async () => {
  ({ groups, people } = await server.createOrganisation({
    groups: { a: {}, b: {}, empty: {} },
    people: {
      admin: { role: 'groupAdmin', group: 'a', administers: ['a', 'empty'] },
      member: { group: 'a' },
      leaver: { group: 'b', status: 'deactivated' },
    },
  }));
  asChief = server.as(people.chief);
});

const postGroup = (fields) =>
  asChief.post('/groups', { name: 'Class 7B', dailyDeadline: '08:30', ...fields });
const patchGroup = (group, changes) => asChief.patch(`/groups/${group.id}`, changes);
const getNames = (response) => response.body.items.map(({ name }) => name);

describe('GET /groups', () => {
  it('lists groups by name with their administrators and sizes', async () => {
    const response = await asChief.get('/groups').expect(200);
    expect(response.body.items).toMatchObject([
      { name: 'Group A', personCount: 2, admins: [{ id: people.admin.id, name: 'Admin' }] },
      { name: 'Group B', personCount: 1, adminIds: [] },
      { name: 'Group Empty', personCount: 0 },
    ]);
  });

  it('continues from the cursor', async () => {
    const firstPage = await asChief.get('/groups', { limit: 2 });
    const secondPage = await asChief.get('/groups', {
      limit: 2,
      cursor: firstPage.body.nextCursor,
    });
    expect(getNames(secondPage)).toEqual(['Group Empty']);
    expect(secondPage.body.nextCursor).toBeNull();
  });

  it('shows a group administrator only the groups they manage', async () => {
    expect(getNames(await server.as(people.admin).get('/groups'))).toEqual([
      'Group A',
      'Group Empty',
    ]);
  });

  it('is refused to a member', async () => {
    await server.as(people.member).get('/groups').expect(403);
  });
});

describe('POST /groups', () => {
  it('trims the name and defaults to all seven weekdays', async () => {
    const response = await postGroup({ name: ' Class 7B ' }).expect(201);
    expect(response.body).toMatchObject({
      name: 'Class 7B',
      dailyDeadline: '08:30',
      measurementWeekdays: [0, 1, 2, 3, 4, 5, 6],
    });
  });

  it('promotes a member who is listed as an administrator', async () => {
    const { body: group } = await postGroup({ adminIds: [people.member.id] });
    const { body } = await server.as(people.member).get('/me');
    expect(body).toMatchObject({
      person: { role: 'groupAdmin' },
      administeredGroups: [{ id: group.id }],
    });
  });

  it('refuses a name that differs from another only by case', async () => {
    const response = await postGroup({ name: 'group a' }).expect(422);
    expect(response.body.code).toBe('group_name_taken');
  });

  it('refuses a deactivated administrator', async () => {
    const response = await postGroup({ adminIds: [people.leaver.id] }).expect(422);
    expect(response.body.code).toBe('person_not_active');
  });

  it('does not find an administrator of another organisation', async () => {
    const other = await server.createOrganisation();
    await postGroup({ adminIds: [other.people.chief.id] }).expect(404);
  });

  it.each([
    ['dailyDeadline', '24:00'],
    ['measurementWeekdays', []],
    ['name', 'x'.repeat(41)],
  ])('refuses the %s %j', async (field, value) => {
    const response = await postGroup({ [field]: value }).expect(422);
    expect(response.body.field).toBe(field);
  });

  it('turns a personal organisation into an ordinary one', async () => {
    const personal = await server.createOrganisation({ isPersonal: true });
    asChief = server.as(personal.people.chief);
    await postGroup().expect(201);
    expect((await asChief.get('/me')).body.organisation.isPersonal).toBe(false);
  });
});

describe('PATCH /groups/:id', () => {
  it('changes only the given fields', async () => {
    const response = await patchGroup(groups.a, { measurementWeekdays: [5, 1] }).expect(200);
    expect(response.body).toMatchObject({
      name: 'Group A',
      dailyDeadline: '10:00',
      measurementWeekdays: [1, 5],
      adminIds: [people.admin.id],
    });
  });

  it("allows changing the case of the group's own name", async () => {
    const response = await patchGroup(groups.a, { name: 'GROUP A' }).expect(200);
    expect(response.body.name).toBe('GROUP A');
  });

  it("ends a removed administrator's access at once", async () => {
    await patchGroup(groups.a, { adminIds: [] }).expect(200);
    await server.as(people.admin).get(`/people/${people.member.id}`).expect(403);
  });

  it('keeps the role of a chief administrator who is listed', async () => {
    await patchGroup(groups.b, { adminIds: [people.chief.id] }).expect(200);
    expect((await asChief.get('/me')).body.person.role).toBe('chiefAdmin');
  });

  it("is refused to the group's own administrator", async () => {
    await server.as(people.admin).patch(`/groups/${groups.a.id}`, { name: 'Mine' }).expect(403);
  });
});

describe('DELETE /groups/:id', () => {
  const deleteGroup = (group) => asChief.delete(`/groups/${group.id}`);

  it('removes an empty group, also from its administrators', async () => {
    await deleteGroup(groups.empty).expect(204);
    expect(getNames(await asChief.get('/groups'))).toEqual(['Group A', 'Group B']);
    expect(getNames(await server.as(people.admin).get('/groups'))).toEqual(['Group A']);
  });

  it('succeeds when repeated', async () => {
    await deleteGroup(groups.empty).expect(204);
    await deleteGroup(groups.empty).expect(204);
  });

  it('frees the name', async () => {
    await deleteGroup(groups.empty);
    await postGroup({ name: groups.empty.name }).expect(201);
  });

  it('refuses a group that has a person, even a deactivated one', async () => {
    const response = await deleteGroup(groups.b).expect(422);
    expect(response.body.code).toBe('group_not_empty');
  });

  it("does not find another organisation's group", async () => {
    const other = await server.createOrganisation({ groups: { a: {} } });
    await deleteGroup(other.groups.a).expect(404);
  });
});
