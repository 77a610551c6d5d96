import { getOpenedUrls, setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab } from './support/locators';

const openAnnouncements = (page) => getTab(page, /^Announcements/).click();

const writeAnnouncement = async (page, title) => {
  await openAnnouncements(page);
  await getButton(page, 'New announcement').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Message').fill('Bring your consent form.');
};

const listAnnouncements = async (server, person, status) =>
  (await server.as(person).get('/announcements', { status })).items;

test('a pinned announcement is first and unread, then read', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const chiefPage = await openApp(people.chief);
  await writeAnnouncement(chiefPage, 'Flu vaccinations');
  await chiefPage.getByRole('switch', { name: 'Pin to the top' }).click();
  await getButton(chiefPage, 'Publish').click();
  await expect(getButton(chiefPage, /^Flu vaccinations/)).toBeVisible();
  await server.as(people.chief).post('/announcements', {
    id: crypto.randomUUID(),
    title: 'A newer notice',
    body: 'Details follow.',
    status: 'published',
    updatedAt: server.getNow(),
  });

  const page = await openApp(people.mei);
  await getTab(page, 'Announcements, 2 unread').click();
  const firstRow = getButton(page, /Today/).first();
  await expect(firstRow).toHaveAccessibleName('Flu vaccinations, Pinned · Today, unread');
  await firstRow.click();
  await getButton(page, 'Back').click();

  await expect(firstRow).toHaveAccessibleName('Flu vaccinations, Pinned · Today');
  await expect(getTab(page, 'Announcements, 1 unread')).toBeVisible();
});

test('an announcement opened offline counts as read after reconnecting', async ({
  server,
  openApp,
}) => {
  const { people } = await server.createOrganisation({
    people: { mei: {}, ben: {} },
    announcements: [{ title: 'Sports day' }],
  });
  const page = await openApp(people.mei);
  await getTab(page, 'Announcements, 1 unread').click();
  await setOnline(page, false);
  await getButton(page, /^Sports day/).click();
  await expect(getHeading(page, 'Sports day')).toBeVisible();

  await setOnline(page, true);

  await expect.poll(() => listAnnouncements(server, people.mei)).toMatchObject([{ isRead: true }]);
  const chiefPage = await openApp(people.chief);
  await openAnnouncements(chiefPage);
  await getButton(chiefPage, /^Sports day/).click();
  await expect(chiefPage.getByText('Read by 1 of 2 people')).toBeVisible();
});

test('only web addresses in an announcement are links', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({
    people: { mei: {} },
    announcements: [
      { title: 'Forms', body: 'See https://example.org/forms.\nNot file:///etc/hosts' },
    ],
  });
  const page = await openApp(people.mei);
  await getButton(page, /^Forms/).click();

  await page.getByRole('link').click();

  expect(await getOpenedUrls(page)).toEqual(['https://example.org/forms']);
});

test('a draft saved offline syncs once', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  await writeAnnouncement(page, 'Term dates');
  await setOnline(page, false);
  await getButton(page, 'Save as draft').click();
  const draftRow = getButton(page, /^Term dates/);
  await expect(draftRow).toContainText('Pending sync');

  await setOnline(page, true);

  await expect(draftRow).not.toContainText('Pending sync');
  expect(await listAnnouncements(server, people.chief, 'draft')).toMatchObject([
    { title: 'Term dates' },
  ]);
});

test('publishing offline asks for a connection and keeps the text', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  await writeAnnouncement(page, 'Term dates');
  await setOnline(page, false);

  await getButton(page, 'Publish').click();

  await expect(page.getByText('Publishing needs a connection')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Term dates');
});

test('a published draft leaves the drafts', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  await writeAnnouncement(page, 'Term dates');
  await getButton(page, 'Save as draft').click();
  await getButton(page, /^Term dates/).click();

  await getButton(page, 'Publish').click();

  await expect(getButton(page, /^Term dates/)).toHaveAccessibleName('Term dates, Today');
  expect(await listAnnouncements(server, people.chief, 'draft')).toEqual([]);
});

test('a chief administrator unpins and then deletes an announcement', async ({
  server,
  openApp,
}) => {
  const { people } = await server.createOrganisation({
    announcements: [{ title: 'Old', pinned: true }],
  });
  const page = await openApp(people.chief);
  await openAnnouncements(page);
  await getButton(page, /^Old/).click();

  await getButton(page, 'Unpin').click();
  await expect(getButton(page, 'Pin to the top')).toBeVisible();
  await getButton(page, 'Delete announcement').click();
  await getButton(page, 'Delete').click();

  await expect(getHeading(page, 'No announcements yet')).toBeVisible();
});
