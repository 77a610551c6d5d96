import { createEmail } from '../support/accounts';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { setOnline } from '../support/device';
import { test } from '../support/fixtures';
import { getButton, getField, getHeading, getRow, getSkeleton, getTab } from '../support/locators';
import { delayRequests, failRequests } from '../support/network';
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
  await captureWhenVisible(getRow(page, 'Chloe Martin'), 'people-list');

  await getRow(page, 'Amara Diallo').click();
  await captureWhenVisible(getButton(page, 'Send invitation'), 'people-person');
  await getRow(page, 'Deactivate').click();
  await captureWhenVisible(page.getByRole('alertdialog'), 'people-deactivate-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await selectRadio(page, 'Groups');
  await captureWhenVisible(getRow(page, 'Kitchen staff'), 'people-groups');

  await getRow(page, 'Class 7B').click();
  await captureWhenVisible(getHeading(page, 'Edit group'), 'people-group-form');

  await getRow(page, 'Add administrator').click();
  await captureWhenVisible(getRow(page, 'Amara Diallo'), 'people-admin-picker');
});

test('people and groups without content', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({});
  const page = await openApp(people.chief);
  const restorePeople = await failRequests(page, 'GET /people');
  const releasePeople = await delayRequests(page, 'GET /people');
  await openPeopleTab(page);
  await captureWhenVisible(getSkeleton(page), 'people-loading');
  releasePeople();
  await captureWhenVisible(getButton(page, 'Retry'), 'people-error');

  await restorePeople();
  await selectRadio(page, 'Invited');
  await captureWhenVisible(getButton(page, 'Show everyone'), 'people-empty');
  await setOnline(page, false);
  await selectRadio(page, 'Deactivated');
  await captureWhenVisible(getHeading(page, 'You’re offline'), 'people-offline');

  await setOnline(page, true);
  await selectRadio(page, 'Groups');
  await captureWhenVisible(getHeading(page, 'No groups yet'), 'people-groups-empty');
});

test('adding people', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await getButton(page, 'Add people').click();
  await captureScreen(page, 'people-add-sheet');

  await getRow(page, 'Add without a sign-in').click();
  await captureWhenVisible(getButton(page, 'Add person'), 'people-add');
  await getField(page, 'Name').fill('Hana Sato');
  await getButton(page, 'Back').click();
  await captureWhenVisible(page.getByRole('alertdialog'), 'discard-dialog');
  await getButton(page, 'Discard').click();

  await startAddingPeople(page, 'Invite by email');
  await setOnline(page, false);
  await captureWhenVisible(page.getByText('Inviting needs a connection'), 'people-invite-offline');
});

test('import', async ({ server, openApp }) => {
  const { people } = await createSchool(server);
  const page = await openApp(people.chief);
  await openPeopleTab(page);
  await startAddingPeople(page, 'Import a list');
  await captureWhenVisible(getButton(page, 'Choose a file'), 'people-import-source');

  await previewPastedRows(page, [
    ['Name', 'Email', 'Class', 'Role'],
    ['Ana Silva', createEmail('ana'), 'Class 8A', 'Teacher'],
    ['Hana Sato', '', 'Class 8A', 'Pupil'],
    ['Luis Ortega', '', 'Class 9C', 'Pupil'],
    ['Amara Diallo', '', 'Class 7B', 'Pupil'],
    ['Yusuf Demir', '', 'Class 9C', 'Teacher'],
    ['Ivy Chen', 'ivy.example.org', 'Class 9C', 'Pupil'],
  ]);
  await captureWhenVisible(getTab(page, 'Need fixing: 2'), 'people-import-preview');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'people-import-confirmation');

  await getButton(page, 'Import').click();
  await captureWhenVisible(getHeading(page, '3 people imported'), 'people-import-result');
});
