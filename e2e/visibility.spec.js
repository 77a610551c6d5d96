import { expect, test } from './support/fixtures';
import { getChart, getReadingRow, openHistory } from './support/history';
import { getButton, getTab } from './support/locators';

const createTwoGroups = (server) =>
  server.createOrganisation({
    groups: { a: {}, b: {} },
    people: {
      mei: { name: 'Mei Lin', group: 'a' },
      sameGroup: { name: 'Ben Carter', group: 'a' },
      otherGroup: { name: 'Sofia Rossi', group: 'b' },
    },
    readings: [
      { person: 'mei', valueC: 36.4 },
      { person: 'sameGroup', valueC: 38.7 },
      { person: 'otherGroup', valueC: 39.2 },
    ],
    itineraries: [
      { person: 'sameGroup', place: 'Lisbon' },
      { person: 'otherGroup', place: 'Lisbon' },
    ],
  });

test('a member’s screens show only their own records', async ({ server, openApp }) => {
  const { people } = await createTwoGroups(server);
  const page = await openApp(people.mei);

  await openHistory(page);
  await expect(getChart(page)).toHaveAccessibleName(/Highest 36\.4 °C/);
  await expect(getButton(page, /^\d\d\.\d °C/)).toHaveCount(1);
  await getTab(page, 'Itineraries').click();
  await expect(page.getByRole('heading', { name: /^No itineraries/ })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    /Home/,
    /History/,
    /Itineraries/,
    /Announcements/,
  ]);
  await openHistory(page);
  await getReadingRow(page, '36.4').click();
  await expect(getButton(page, 'Edit')).toBeVisible();

  // The body includes every screen visited, because covered screens stay mounted.
  await expect(page.locator('body')).not.toContainText(/Ben Carter|Sofia Rossi|38\.7|39\.2|Lisbon/);
});

test('a member’s lists and searches return only their own readings', async ({ server }) => {
  const { people } = await createTwoGroups(server);
  const listValues = async (query) =>
    (await server.as(people.mei).get('/readings', query)).items.map(({ valueC }) => valueC);

  expect(await listValues()).toEqual([36.4]);
  expect(await listValues({ date: '2026-03-10' })).toEqual([36.4]);
  expect(await listValues({ isFever: true })).toEqual([]);
  expect(await listValues({ search: 'Ben' })).toEqual([]);
  expect(await listValues({ search: 'Sofia' })).toEqual([]);
});

test('the API refuses a member the records of either group', async ({ server }) => {
  const { people, readings } = await createTwoGroups(server);
  const requests = [
    ...readings
      .slice(1)
      .flatMap(({ id, personId, groupId }) => [
        [`/readings/${id}`],
        ['/readings', { personId }],
        ['/readings', { groupId }],
        ['/readings/daily-totals', { personId }],
        ['/itineraries', { personId }],
        ['/roster', { groupId }],
        [`/people/${personId}`],
      ]),
    ['/people'],
    ['/organisation/roster'],
    ['/daily-summary'],
    ['/reports'],
  ];

  for (const [path, query] of requests) {
    await expect(server.as(people.mei).get(path, query), path).rejects.toMatchObject({
      status: 403,
      code: 'out_of_scope',
    });
  }
});
