import { describe, expect, it } from 'vitest';
import { DEMO_LOGINS, seedDemo } from '../../dev/demo/seedDemo.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function signIn({ email, password }) {
  const { body } = await server.anonymous.post('/auth/login', { email, password }).expect(200);
  const client = server.withToken(body.accessToken);
  return { get: async (path, query) => (await client.get(path, query).expect(200)).body };
}

describe('the demo school', () => {
  it('has a day in progress for each test login, even five minutes into a Sunday', async () => {
    server.clock.set('2026-03-15T00:05:00+09:00');
    await seedDemo(server.dependencies, 'Asia/Tokyo');
    const [member, groupAdmin, chief] = await Promise.all(DEMO_LOGINS.map(signIn));

    expect((await member.get('/readings', { limit: 1 })).items[0].localDate).toBe('2026-03-14');

    const { administeredGroups } = await groupAdmin.get('/me');
    expect(administeredGroups.map(({ name }) => name)).toEqual(['Class 7B', 'Class 8A']);
    const roster = await groupAdmin.get('/roster', { groupId: administeredGroups[0].id });
    expect(roster.counts).toMatchObject({ feverCount: 2, absentCount: 1 });

    const summary = await chief.get('/daily-summary');
    expect(summary).toMatchObject({ personCount: 149, invitedCount: 3, counts: { feverCount: 4 } });
    expect((await chief.get('/readings/daily-totals')).items).toHaveLength(30);
    expect((await chief.get('/readings', { deleted: true })).items).toHaveLength(1);
  });
});
