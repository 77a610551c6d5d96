import { describe, expect, it } from 'vitest';
import { createAccountRequests } from '../support/accountRequests.js';
import { useTestServer } from '../support/testServer.js';

const MARKUP_NAME = '<b>"Tom" & Co</b>\r\nBcc: other@example.org';
const ESCAPED_PREFIX = '&lt;b&gt;&quot;Tom&quot; &amp; Co&lt;/b&gt;';

const server = useTestServer();
const { sendInvitation } = createAccountRequests(server);

async function rename(name) {
  const { people } = await server.createOrganisation();
  return server.as(people.chief).patch('/me', { name });
}

describe('names', () => {
  it.each(['王小明', 'ليلى حسن', '👩‍👩‍👧 Lin', '𠮷'.repeat(100)])('stores %s whole', async (name) => {
    expect((await rename(name)).body.person.name).toBe(name);
  });

  it('are limited to 100 characters', async () => {
    expect((await rename('𠮷'.repeat(101))).status).toBe(422);
  });

  it('of groups hold 40 emoji', async () => {
    const { people } = await server.createOrganisation();
    const name = '🦊'.repeat(40);
    const response = await server
      .as(people.chief)
      .post('/groups', { name, dailyDeadline: '09:00' });
    expect(response.body.name).toBe(name);
  });
});

describe('markup and line breaks in a name', () => {
  async function inviteWithMarkup() {
    const { people } = await server.createOrganisation({ name: MARKUP_NAME });
    return sendInvitation(people.chief, { name: MARKUP_NAME });
  }

  it('stay inside the subject of an email', async () => {
    const { email } = await inviteWithMarkup();
    expect(server.getMail(email)[0].subject).toBe(
      'Join <b>"Tom" & Co</b> Bcc: other@example.org on Thermoroll',
    );
    expect(server.getMail('other@example.org')).toEqual([]);
  });

  it('are plain text in the body of an email', async () => {
    const [{ html, text }] = server.getMail((await inviteWithMarkup()).email);
    expect(html).toContain(ESCAPED_PREFIX);
    expect(html).not.toContain('<b>');
    expect(text).toContain('<b>"Tom" & Co</b>');
  });

  it('are plain text on a page', async () => {
    const { token } = await inviteWithMarkup();
    const response = await server.anonymous.get('/links/invitation', { token });
    expect(response.text).toContain(`value="${ESCAPED_PREFIX}`);
    expect(response.text).not.toContain('<b>');
  });
});
