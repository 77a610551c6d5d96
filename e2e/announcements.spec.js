import { getOpenedUrls, setOnline } from './support/device';
import { expect, test } from './support/fixtures';

const openAnnouncements = (page) => page.getByRole('tab', { name: /^Announcements/ }).click();

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

const writeAnnouncement = async (page, title) => {
  await openAnnouncements(page);
  await clickButton(page, 'New announcement');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Message' }).fill('Bring your consent form.');
};

const listAnnouncements = async (server, person, status) =>
  (await server.as(person).get('/announcements', { status })).items;

test('acceptance 10: a pinned announcement is first and unread, then read', async ({
  server,
  openApp,
}) => {
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const chiefPage = await openApp(people.chief);
  await writeAnnouncement(chiefPage, 'Flu vaccinations');
  await chiefPage.getByRole('switch', { name: 'Pin to the top' }).click();
  await clickButton(chiefPage, 'Publish');
  await expect(chiefPage.getByRole('button', { name: /^Flu vaccinations/ })).toBeVisible();
  await server.as(people.chief).post('/announcements', {
    id: crypto.randomUUID(),
    title: 'A newer notice',
    body: 'Details follow.',
    status: 'published',
    updatedAt: server.getNow(),
  });

  const page = await openApp(people.mei);
  await page.getByRole('tab', { name: 'Announcements, 2 unread' }).click();
  const firstRow = page.getByRole('button', { name: /Today/ }).first();
  await expect(firstRow).toHaveAccessibleName('Flu vaccinations, Pinned · Today, unread');
  await firstRow.click();
  await clickButton(page, 'Back');

  await expect(firstRow).toHaveAccessibleName('Flu vaccinations, Pinned · Today');
  await expect(page.getByRole('tab', { name: 'Announcements, 1 unread' })).toBeVisible();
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
  await page.getByRole('tab', { name: 'Announcements, 1 unread' }).click();
  await setOnline(page, false);
  await page.getByRole('button', { name: /^Sports day/ }).click();
  await expect(page.getByRole('heading', { name: 'Sports day' })).toBeVisible();

  await setOnline(page, true);

  await expect.poll(() => listAnnouncements(server, people.mei)).toMatchObject([{ isRead: true }]);
  const chiefPage = await openApp(people.chief);
  await openAnnouncements(chiefPage);
  await chiefPage.getByRole('button', { name: /^Sports day/ }).click();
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
  await page.getByRole('button', { name: /^Forms/ }).click();

  await page.getByRole('link').click();

  expect(await getOpenedUrls(page)).toEqual(['https://example.org/forms']);
});

test('a draft saved offline syncs once', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  await writeAnnouncement(page, 'Term dates');
  await setOnline(page, false);
  await clickButton(page, 'Save as draft');
  const draftRow = page.getByRole('button', { name: /^Term dates/ });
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

  await clickButton(page, 'Publish');

  await expect(page.getByText('Publishing needs a connection')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Term dates');
});

test('a published draft leaves the drafts', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  await writeAnnouncement(page, 'Term dates');
  await clickButton(page, 'Save as draft');
  await page.getByRole('button', { name: /^Term dates/ }).click();

  await clickButton(page, 'Publish');

  await expect(page.getByRole('button', { name: /^Term dates/ })).toHaveAccessibleName(
    'Term dates, Today',
  );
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
  await page.getByRole('button', { name: /^Old/ }).click();

  await clickButton(page, 'Unpin');
  await expect(page.getByRole('button', { name: 'Pin to the top' })).toBeVisible();
  await clickButton(page, 'Delete announcement');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No announcements yet' })).toBeVisible();
});
