import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/dates.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let people;

beforeEach(async () => {
  ({ people } = await server.createOrganisation({
    groups: { a: {} },
    people: {
      mei: { group: 'a' },
      admin: { role: 'groupAdmin', group: 'a' },
      deputy: { role: 'chiefAdmin' },
      pupil: { group: 'a', hasAccount: false, email: null },
      leaver: { status: 'deactivated' },
    },
  }));
});

/** Advances the clock, so that each write is later than the previous one. */
function getNextInstant() {
  server.clock.advance(MINUTE_MS);
  return server.clock.now().toISOString();
}

function postAnnouncement(fields, person = people.chief) {
  return server.as(person).post('/announcements', {
    id: randomUUID(),
    title: 'Flu clinic',
    body: 'Friday in the hall.',
    status: 'published',
    updatedAt: fields?.updatedAt ?? getNextInstant(),
    ...fields,
  });
}

async function createAnnouncement(fields) {
  return (await postAnnouncement(fields).expect(201)).body;
}

function patchAnnouncement({ id }, fields) {
  return server
    .as(people.chief)
    .patch(`/announcements/${id}`, { updatedAt: getNextInstant(), ...fields });
}

function markRead({ id }, person) {
  return server.as(person).post(`/announcements/${id}/read`);
}

async function listAnnouncements(person = people.mei, query = {}) {
  return (await server.as(person).get('/announcements', query).expect(200)).body.items;
}

describe('publishing', () => {
  it('lists pinned announcements first, then the newest', async () => {
    await createAnnouncement({ title: 'Oldest' });
    await createAnnouncement({ title: 'Pinned', pinned: true });
    await createAnnouncement({ title: 'Newest' });

    expect((await listAnnouncements()).map(({ title }) => title)).toEqual([
      'Pinned',
      'Newest',
      'Oldest',
    ]);
  });

  it('stores 2,000 characters of any script with their line breaks', async () => {
    const body = `${'🤒'.repeat(1995)}\n\n王小明`;
    await createAnnouncement({ body });

    expect(await listAnnouncements()).toMatchObject([{ body, authorName: people.chief.name }]);
  });

  it('refuses to publish a draft whose body is blank', async () => {
    const draft = await createAnnouncement({ status: 'draft', body: ' ' });
    const { body } = await patchAnnouncement(draft, { status: 'published' }).expect(422);

    expect(body).toMatchObject({ code: 'validation_failed', field: 'body' });
  });

  it('dates a draft from the time of publishing', async () => {
    const draft = await createAnnouncement({ status: 'draft' });
    await patchAnnouncement(draft, { status: 'published' }).expect(200);

    expect(await listAnnouncements()).toMatchObject([
      { publishedAt: server.clock.now().toISOString() },
    ]);
  });

  it('keeps publishedAt and the other fields when unpinning', async () => {
    const announcement = await createAnnouncement({ pinned: true });
    const { body } = await patchAnnouncement(announcement, { pinned: false }).expect(200);

    expect(body).toEqual({ ...announcement, pinned: false, updatedAt: expect.any(String) });
  });

  it.each(['published', 'draft'])(
    'pages through status=%s without gaps or repeats',
    async (status) => {
      for (const updatedAt of [getNextInstant(), getNextInstant()]) {
        for (const pinned of [true, false, false])
          await createAnnouncement({ status, pinned, updatedAt });
      }
      const allItems = await listAnnouncements(people.chief, { status });

      for (const limit of [1, 2, 3, 4, 5]) {
        const { body } = await server.as(people.chief).get('/announcements', { status, limit });
        const remainingItems = await listAnnouncements(people.chief, {
          status,
          cursor: body.nextCursor,
        });
        expect([...body.items, ...remainingItems]).toEqual(allItems);
      }
    },
  );
});

describe('drafts', () => {
  it('lists drafts for every chief administrator, last edited first', async () => {
    const firstDraft = await createAnnouncement({ status: 'draft' });
    const secondDraft = await createAnnouncement({ status: 'draft' });
    await patchAnnouncement(firstDraft, { title: 'Edited' }).expect(200);

    expect(await listAnnouncements(people.deputy, { status: 'draft' })).toMatchObject([
      { id: firstDraft.id },
      { id: secondDraft.id },
    ]);
  });

  it.each(['mei', 'admin'])('hides a draft from %s on every route', async (personKey) => {
    const draft = await createAnnouncement({ status: 'draft' });
    const person = people[personKey];

    expect(await listAnnouncements(person)).toEqual([]);
    await server.as(person).get('/announcements', { status: 'draft' }).expect(403);
    await server.as(person).get(`/announcements/${draft.id}`).expect(404);
    await markRead(draft, person).expect(404);
  });

  it('ignores a queued draft that arrives after publishing', async () => {
    const announcement = await createAnnouncement();
    const { body } = await postAnnouncement({ id: announcement.id, title: 'Old', status: 'draft' });

    expect(body).toEqual(announcement);
  });
});

describe('synchronisation', () => {
  it('stores one draft when the request is sent several times at once', async () => {
    const fields = { id: randomUUID(), status: 'draft', updatedAt: getNextInstant() };
    const responses = await Promise.all([1, 2, 3].map(() => postAnnouncement(fields)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await listAnnouncements(people.chief, { status: 'draft' })).toHaveLength(1);
  });

  it('keeps the later updatedAt when the earlier write arrives last', async () => {
    const { id } = await createAnnouncement();
    const earlierInstant = getNextInstant();
    await postAnnouncement({ id, title: 'Later' }, people.deputy).expect(200);
    await postAnnouncement({ id, title: 'Earlier', updatedAt: earlierInstant }).expect(200);

    expect(await listAnnouncements()).toMatchObject([{ title: 'Later' }]);
  });

  it("refuses another organisation's id", async () => {
    const { id } = await createAnnouncement();
    const { people: outsiders } = await server.createOrganisation();
    const { body } = await postAnnouncement({ id }, outsiders.chief).expect(409);

    expect(body.code).toBe('id_conflict');
  });

  it('makes a deletion final', async () => {
    const { id } = await createAnnouncement();
    await server.as(people.chief).delete(`/announcements/${id}`).expect(204);
    await server.as(people.chief).delete(`/announcements/${id}`).expect(204);
    const { body } = await postAnnouncement({ id }).expect(200);

    expect(body.deleted).toBe(true);
    expect(await listAnnouncements()).toEqual([]);
    await server.as(people.mei).get(`/announcements/${id}`).expect(404);
  });
});

describe('read marks', () => {
  it('marks an announcement read for the reader only', async () => {
    await markRead(await createAnnouncement(), people.mei).expect(204);

    expect(await listAnnouncements(people.mei)).toMatchObject([{ isRead: true }]);
    expect(await listAnnouncements(people.admin)).toMatchObject([{ isRead: false }]);
  });

  it('is read for its author', async () => {
    await createAnnouncement();

    expect(await listAnnouncements(people.chief)).toMatchObject([{ isRead: true }]);
  });

  it('counts each reader once, among the other active people with a sign-in', async () => {
    const announcement = await createAnnouncement();
    const readers = [people.mei, people.mei, people.chief];
    await Promise.all(readers.map((reader) => markRead(announcement, reader).expect(204)));
    const { body } = await server.as(people.chief).get(`/announcements/${announcement.id}`);

    expect(body).toMatchObject({ readCount: 1, audienceCount: 3 });
  });

  it('hides the counts from members', async () => {
    const { id } = await createAnnouncement();
    const { body } = await server.as(people.mei).get(`/announcements/${id}`).expect(200);

    expect(body).not.toHaveProperty('readCount');
  });

  it('accepts a queued mark for an announcement that was deleted meanwhile', async () => {
    const announcement = await createAnnouncement();
    await server.as(people.chief).delete(`/announcements/${announcement.id}`).expect(204);

    expect((await markRead(announcement, people.mei)).status).toBe(204);
  });
});
