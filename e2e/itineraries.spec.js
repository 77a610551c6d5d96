import { pickDateTime, setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab } from './support/locators';

const openItineraries = (page) => getTab(page, 'Itineraries').click();

const chooseDate = async (page, label, date) => {
  await page.getByRole('button', { name: label }).click();
  await pickDateTime(page, date);
};

const fillItinerary = async (page, { startDate, endDate }) => {
  await openItineraries(page);
  await getButton(page, 'Add itinerary').click();
  await getField(page, 'Place').fill('Leeds');
  await chooseDate(page, 'Start date', startDate);
  await chooseDate(page, 'End date', endDate);
};

const clickSave = (page) => getButton(page, 'Save').click();

const listItineraries = async (server, person) =>
  (await server.as(person).get('/itineraries')).items;

test('an end date before the start date is refused', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const page = await openApp(people.mei);
  await fillItinerary(page, { startDate: '2026-03-14', endDate: '2026-03-12' });

  await clickSave(page);

  await expect(page.getByText('The end date can’t be before the start date.')).toBeVisible();
  expect(await listItineraries(server, people.mei)).toEqual([]);
});

test('an itinerary saved offline survives a restart and syncs once', async ({
  server,
  openApp,
}) => {
  const { people } = await server.createOrganisation({ people: { mei: {} } });
  const page = await openApp(people.mei);
  await fillItinerary(page, { startDate: '2026-03-14', endDate: '2026-03-15' });
  await setOnline(page, false);
  await clickSave(page);
  const row = getButton(page, /^Leeds/);
  await expect(row).toContainText('Pending sync');
  await page.reload();
  await openItineraries(page);
  await expect(row).toContainText('Pending sync');

  await setOnline(page, true);

  await expect(row).not.toContainText('Pending sync');
  expect(await listItineraries(server, people.mei)).toMatchObject([{ place: 'Leeds' }]);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`dates stay the same days on a phone in ${timezoneId}`, async ({ server, openApp }) => {
    const dates = { startDate: '2026-03-14', endDate: '2026-03-15' };
    const { people } = await server.createOrganisation({ people: { mei: {} } });
    const page = await openApp(people.mei, { timezoneId });
    await fillItinerary(page, dates);

    await clickSave(page);

    await expect(getButton(page, /^Leeds/)).toContainText('14–15 Mar');
    await expect.poll(() => listItineraries(server, people.mei)).toMatchObject([dates]);
  });
}

test('deleting an itinerary asks for confirmation by name', async ({ server, openApp }) => {
  const { people } = await server.createOrganisation({
    people: { mei: {} },
    itineraries: [{ person: 'mei', place: 'Lisbon' }],
  });
  const page = await openApp(people.mei);
  await openItineraries(page);
  await getButton(page, /^Lisbon/).click();
  await getButton(page, 'Delete itinerary').click();

  const dialog = page.getByRole('alertdialog').filter({ hasText: 'Delete “Lisbon”?' });
  await getButton(dialog, 'Delete').click();

  await expect(getHeading(page, 'No itineraries yet')).toBeVisible();
  await expect.poll(() => listItineraries(server, people.mei)).toEqual([]);
});
