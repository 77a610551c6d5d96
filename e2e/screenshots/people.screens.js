import { createEmail } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading, getRow, getTab } from '../support/locators';
import {
  openPeopleTab,
  previewPastedRows,
  selectRadio,
  startAddingPeople,
} from '../support/people';

const createSchool = (server) =>
  server.createOrganisation({
    groups: { a: { name: 'Class 7B', dailyDeadline: '08:30' }, b: { name: 'Kitchen staff' } },
    people: {
      chief: { name: 'Grace Adeyemi' },
      admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
      amara: { name: 'Amara Diallo', group: 'a', email: null, referenceNumber: '00417' },
      ben: { name: 'Ben Carter', group: 'a' },
      chloe: { name: 'Chloe Martin', group: 'a', status: 'invited' },
      eli: { name: 'Eli Brooks', group: 'a', status: 'deactivated' },
    },
  });

test('people and groups', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await expect(getRow(page, 'Chloe Martin')).toBeVisible();
  await captureScreen(page, 'people-list');

  await getRow(page, 'Amara Diallo').click();
  await expect(getButton(page, 'Send invitation')).toBeVisible();
  await captureScreen(page, 'people-person');
  await getButton(page, 'Back').click();

  await selectRadio(page, 'Groups');
  await expect(getRow(page, 'Kitchen staff')).toBeVisible();
  await captureScreen(page, 'people-groups');

  await getRow(page, 'Class 7B').click();
  await expect(getHeading(page, 'Edit group')).toBeVisible();
  await captureScreen(page, 'people-group-form');

  await getRow(page, 'Add administrator').click();
  await expect(getRow(page, 'Amara Diallo')).toBeVisible();
  await captureScreen(page, 'people-admin-picker');
});

test('adding people', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await getButton(page, 'Add people').click();
  await captureScreen(page, 'people-add-sheet');

  await getRow(page, 'Invite by email').click();
  await setOnline(page, false);
  await expect(page.getByText('Inviting needs a connection')).toBeVisible();
  await captureScreen(page, 'people-invite-offline');
});

test('import', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await startAddingPeople(page, 'Import a list');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'people-import-source');

  await previewPastedRows(page, [
    ['Name', 'Email', 'Class', 'Role'],
    ['Ana Silva', createEmail('ana'), 'Class 8A', 'Teacher'],
    ['Hana Sato', '', 'Class 8A', 'Pupil'],
    ['Luis Ortega', '', 'Class 9C', 'Pupil'],
    ['Amara Diallo', '', 'Class 7B', 'Pupil'],
    ['Yusuf Demir', '', 'Class 9C', 'Teacher'],
    ['Ivy Chen', 'ivy.example.org', 'Class 9C', 'Pupil'],
  ]);
  await expect(getTab(page, 'Need fixing: 2')).toBeVisible();
  await captureScreen(page, 'people-import-preview');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'people-import-confirmation');

  await getButton(page, 'Import').click();
  await expect(getHeading(page, '3 people imported')).toBeVisible();
  await captureScreen(page, 'people-import-result');
});
