import { signIn } from '../support/accounts';
import { captureWhenVisible } from '../support/captureScreen';
import { pickDateTime, setOnline } from '../support/device';
import { test } from '../support/fixtures';
import { getButton, getRow } from '../support/locators';
import { delayRequests, failRequests } from '../support/network';

const SCENARIO = {
  people: { chief: { name: 'Grace Adeyemi' }, mei: { name: 'Mei Lin' }, ben: {} },
  announcements: [
    {
      title: 'New thermometers at the gate',
      body: 'From Monday there are two forehead thermometers at the main gate.',
    },
    {
      title: 'Flu vaccinations on Friday',
      body: 'The school nurse will be in the main hall from 09:00.\n\nPlease bring your signed consent form: https://example.org/consent',
      pinned: true,
    },
    { title: 'Summer term dates', status: 'draft' },
  ],
  itineraries: [
    {
      person: 'mei',
      place: 'Swimming gala',
      purpose: 'Competition',
      endDate: '2026-03-11',
      highRisk: true,
    },
    {
      person: 'mei',
      place: 'Edinburgh',
      purpose: 'Family visit',
      startDate: '2026-03-28',
      endDate: '2026-04-02',
    },
    { person: 'mei', place: 'Science Museum', startDate: '2026-02-20', endDate: '2026-02-20' },
  ],
};

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('announcements and itineraries of a member', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation(SCENARIO);
  const page = await openApp(people.mei);
  await openTab(page, 'Announcements');
  await captureWhenVisible(getRow(page, 'Flu vaccinations'), 'announcements');
  await getRow(page, 'Flu vaccinations').click();
  await captureWhenVisible(page.getByRole('link'), 'announcement-detail');
  await getButton(page, 'Back').click();

  await openTab(page, 'Itineraries');
  await captureWhenVisible(getRow(page, 'Edinburgh'), 'itineraries');
  await getRow(page, 'Edinburgh').click();
  await getRow(page, 'End date').click();
  await pickDateTime(page, '2026-03-20');
  await captureWhenVisible(page.getByText('can’t be before'), 'itinerary-form-error');
  await getRow(page, 'End date').click();
  await pickDateTime(page, '2026-03-30');
  await setOnline(page, false);
  await getButton(page, 'Save').click();
  await captureWhenVisible(getButton(page, /Edinburgh.*Pending sync/), 'itineraries-pending');
});

test('announcements of a chief administrator', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation(SCENARIO);
  const page = await openApp(people.chief);
  await openTab(page, 'Announcements');
  await captureWhenVisible(getRow(page, 'Summer term dates'), 'announcements-chief');
  await getRow(page, 'Flu vaccinations').click();
  await captureWhenVisible(page.getByText('Read by'), 'announcement-detail-chief');
  await getButton(page, 'Back').click();
  await getRow(page, 'Summer term dates').click();
  await setOnline(page, false);
  await getButton(page, 'Publish').click();
  await captureWhenVisible(page.getByText('needs a connection'), 'announcement-editor-offline');
});

test('announcements and itineraries without content', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const page = await openApp(null);
  const releaseItineraries = await delayRequests(page, 'GET /itineraries');
  const restoreAnnouncements = await failRequests(page, 'GET /announcements');
  await signIn(page, people.mei);

  await openTab(page, 'Itineraries');
  await captureWhenVisible(getButton(page, 'Add itinerary'), 'itineraries-loading');
  releaseItineraries();
  await captureWhenVisible(page.getByText('No itineraries yet'), 'itineraries-empty');

  await openTab(page, 'Announcements');
  await captureWhenVisible(getButton(page, 'Retry'), 'announcements-error');
  await restoreAnnouncements();
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page.getByText('No announcements yet'), 'announcements-empty');
});
