import { describe, expect, it } from 'vitest';
import { createAccountRequests, NEW_PASSWORD } from '../support/accountRequests.js';
import { createSchool, editReading, recordReading } from '../support/readings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const { acceptInvitation, login, requestRegistration, requestResetToken, sendInvitation } =
  createAccountRequests(server);

/** Returns the names of the tables in which any row contains `text`. */
async function findTablesContaining(text) {
  const [tableRows] = await server.database.raw('SHOW TABLES');
  const matchingNames = [];
  for (const tableName of tableRows.flatMap(Object.values)) {
    const rows = await server.database(tableName);
    if (JSON.stringify(rows).includes(text)) matchingNames.push(tableName);
  }
  return matchingNames;
}

describe('the database', () => {
  it('holds no token or password in the clear', async () => {
    const { chief } = (await server.createOrganisation()).people;
    const registration = await requestRegistration();
    const secrets = [
      registration.token,
      registration.password,
      (await sendInvitation(chief)).token,
      await requestResetToken(chief),
      (await login(chief)).body.refreshToken,
    ];
    for (const secret of secrets) expect(await findTablesContaining(secret)).toEqual([]);
  });

  it('holds passwords as argon2id hashes', async () => {
    const { email } = await requestRegistration();
    const row = await server.database('registration_requests').where({ email }).first();
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  it('keeps no name or email of a deleted account', async () => {
    const invitation = await sendInvitation((await server.createOrganisation()).people.chief);
    const { body: tokens } = await acceptInvitation(invitation, 'Ottilie Quill');
    await server
      .withToken(tokens.accessToken)
      .delete('/me', { password: NEW_PASSWORD })
      .expect(204);
    expect(await findTablesContaining(invitation.email)).toEqual([]);
    expect(await findTablesContaining('Ottilie Quill')).toEqual([]);
  });

  it('keeps nothing of a deleted organisation but its ID in jobs', async () => {
    const { organisation, people } = await createSchool(server);
    const reading = await recordReading(server, people.ana, { valueC: 38.2 });
    await editReading(server, people.ana, reading, { valueC: 38.4 }).expect(200);
    await sendInvitation(people.chief);
    await server.as(people.chief).delete('/organisation', { name: organisation.name }).expect(204);
    await server.runDueJobs();
    expect(await findTablesContaining(organisation.id)).toEqual(['jobs']);
    expect(await findTablesContaining(people.ana.email)).toEqual([]);
  });
});
