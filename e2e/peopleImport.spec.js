import { createEmail, getLatestMail, submitForm } from './support/accounts';
import { pickFile } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab } from './support/locators';
import {
  createCsvFile,
  openPeopleTab,
  previewPastedRows,
  startAddingPeople,
} from './support/people';

const CLASS_COUNT = 25;
const PUPIL_COUNT = 775;

const createSchoolRows = (teacherEmails) => [
  ['Full name', 'E-mail', 'Class', 'Role', 'Pupil ID'],
  ...teacherEmails.map((email, index) => [
    `Teacher ${index}`,
    email,
    `Class ${index}`,
    'Teacher',
    '',
  ]),
  ...Array.from({ length: PUPIL_COUNT }, (_, index) => [
    `Pupil ${index}`,
    '',
    `Class ${index % CLASS_COUNT}`,
    'Pupil',
    String(index).padStart(5, '0'),
  ]),
];

const openImport = async (server, openApp) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await startAddingPeople(page, 'Import a list');
  return { page, client: server.as(people.chief) };
};

test('an 800-row file becomes groups, people and invitations, once', async ({
  server,
  openApp,
}) => {
  const teacherEmails = Array.from({ length: CLASS_COUNT }, () => createEmail('teacher'));
  const file = createCsvFile(createSchoolRows(teacherEmails));
  const { page, client } = await openImport(server, openApp);

  await pickFile(getButton(page, 'Choose a file'), file);
  await expect(getTab(page, 'To invite: 25')).toBeVisible();
  await getTab(page, 'To add: 775').click();
  await expect(page.getByText('Class 0 · No. 00000')).toBeVisible();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(100);
  expect(await client.get('/people/counts')).toMatchObject({ totalCount: 1 });

  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await submitForm(page, { 'Daily deadline': '0845' }, 'Import');
  await expect(getHeading(page, '800 people imported')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('radio', { name: 'People · 801' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Groups · 25' })).toBeVisible();
  expect((await client.get('/groups')).items[0]).toMatchObject({
    dailyDeadline: '08:45',
    measurementWeekdays: [1, 2, 3, 4, 5, 6],
    admins: [{ name: 'Teacher 0' }],
    personCount: 32,
  });
  for (const email of teacherEmails) {
    expect((await getLatestMail(server, email)).link).toContain('token=');
  }

  await startAddingPeople(page, 'Import a list');
  await pickFile(getButton(page, 'Choose a file'), file);
  await expect(getTab(page, 'Already here: 800')).toBeVisible();
  await expect(getButton(page, 'Nobody new to import')).toBeDisabled();
});

test('pasted rows with errors are explained and left out', async ({ server, openApp }) => {
  const parentEmail = createEmail('parent');
  const { page, client } = await openImport(server, openApp);

  await previewPastedRows(page, [
    ['Name', 'Email'],
    ['Zoë Müller', parentEmail],
    ['王小明', parentEmail],
    ['Ben Carter', 'ben at home'],
  ]);
  await expect(getTab(page, 'Need fixing: 2')).toBeVisible();
  await expect(page.getByText('Someone else has this email')).toBeVisible();
  await expect(page.getByText('Row 4')).toBeVisible();

  await page.getByRole('switch', { name: 'Send invitations' }).click();
  await expect(getTab(page, 'Need fixing: 1')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import').click();

  await expect(getHeading(page, '2 people imported')).toBeVisible();
  const { items } = await client.get('/people', { search: parentEmail });
  expect(items.map(({ name }) => name)).toEqual(['Zoë Müller', '王小明']);
  expect(await server.getMail(parentEmail)).toEqual([]);
});

test('pasted rows survive a refusal and a return from the preview', async ({ server, openApp }) => {
  const { page } = await openImport(server, openApp);

  await previewPastedRows(page, [['Name'], ['"Mei Lin']]);
  await expect(page.getByRole('alert')).toContainText('Row 2: A quotation mark is never closed');

  await previewPastedRows(page, [['Name'], ['Mei Lin']]);
  await expect(getTab(page, 'To add: 1')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getField(page, 'Pasted rows')).toHaveValue('Name\nMei Lin');
});
