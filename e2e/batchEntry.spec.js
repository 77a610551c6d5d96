import { randomUUID } from 'node:crypto';

import { createClassPeople } from '../test/rosterFactories';
import { pickDateTime, setOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getRow, getTab } from './support/locators';
import { startBatchEntry } from './support/roster';

const CLASS_SIZE = 30;
const INDEXES = Array.from({ length: CLASS_SIZE }, (_, index) => index);

// Neighbours differ, so that a value given to the wrong person is detected.
const getTenths = (index) => 350 + ((index * 7) % 25);

const openClass = async ({ server, openApp }, personCount) => {
  const { people, groups } = await server.createOrganisation({
    groups: { a: { name: 'Class 7B' } },
    people: createClassPeople(personCount),
  });
  const page = await openApp(people.admin);
  await expect(getTab(page, `Not measured: ${personCount}`)).toBeVisible();

  const getRoster = () => server.as(people.admin).get('/roster', { groupId: groups.a.id });
  const listStoredValues = async () =>
    (await getRoster()).people.map(({ readings }) => readings.map(({ valueC }) => valueC));
  return { page, people, getRoster, listStoredValues };
};

const EXPECTED_VALUES = INDEXES.map((index) => [getTenths(index) / 10]);

test('takes 30 people offline in 90 taps, and sends exactly those values', async ({
  server,
  openApp,
}) => {
  const { page, listStoredValues } = await openClass({ server, openApp }, CLASS_SIZE);
  await setOnline(page, false);
  const tapKeys = await startBatchEntry(page);
  const digits = INDEXES.map(getTenths).join('');

  await tapKeys(digits);

  expect(digits).toHaveLength(90);
  await expect(getHeading(page, 'Roll call finished')).toBeVisible();
  await expect(page.getByText('30 readings are not sent yet.')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getHeading(page, 'Everyone has measured')).toBeVisible();
  await setOnline(page, true);
  await expect.poll(listStoredValues).toEqual(EXPECTED_VALUES);
});

test('takes 30 people in shuffled order in 120 taps', async ({ server, openApp }) => {
  const { page, people, listStoredValues } = await openClass({ server, openApp }, CLASS_SIZE);
  await page.setViewportSize({ width: 390, height: 1400 });
  const tapKeys = await startBatchEntry(page);
  await getButton(page, 'Pick a name').first().click();
  // Every name is tapped where it was before the first reading.
  const boxes = [];
  for (const index of INDEXES) {
    boxes.push(await getButton(page, people[`pupil${index}`].name).boundingBox());
  }

  // 13 and 30 are coprime, so this order visits every index once.
  for (const index of INDEXES.map((step) => (step * 13 + 5) % CLASS_SIZE)) {
    await page.mouse.click(boxes[index].x + 40, boxes[index].y + 20);
    await tapKeys(String(getTenths(index)));
  }

  await expect(getHeading(page, 'Roll call finished')).toBeVisible();
  await expect.poll(listStoredValues).toEqual(EXPECTED_VALUES);
});

test('confirms a fever with its details, and reports it as not sent', async ({
  server,
  openApp,
}) => {
  const { page, people } = await openClass({ server, openApp }, 1);
  await setOnline(page, false);
  const tapKeys = await startBatchEntry(page);

  await page.getByRole('radio', { name: 'Ear' }).click();
  await getButton(page, 'Details').click();
  await page.getByRole('button', { name: /^Time measured/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Time/ }).click();
  await pickDateTime(page, '07:15');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tapKeys('382');
  await getButton(page, 'Add symptoms').click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save fever').click();

  await expect(page.getByText('1 reading is not sent yet, including 1 fever.')).toBeVisible();
  await setOnline(page, true);
  await expect
    .poll(() => server.as(people.admin).get('/readings', { personId: people.pupil0.id }))
    .toMatchObject({
      items: [
        {
          valueC: 38.2,
          method: 'ear',
          symptoms: ['headache'],
          measuredAt: '2026-03-10T07:15:00.000Z',
        },
      ],
    });
});

test('undoes a value, marks a person away and skips another', async ({ server, openApp }) => {
  const { page, getRoster, listStoredValues } = await openClass({ server, openApp }, 3);
  const tapKeys = await startBatchEntry(page);
  await tapKeys('365');
  await expect.poll(listStoredValues).toEqual([[36.5], [], []]);

  await getButton(page, 'Undo').click();
  await tapKeys('368');
  await getButton(page, 'Away').click();
  await getButton(page, '3 days').click();
  await getButton(page, 'Mark as away').click();
  await getButton(page, 'Skip').click();

  await expect(page.getByText('1 measured · 1 away · 1 skipped')).toBeVisible();
  await expect(getRow(page, /Pupil 001.*Off sick until 12 Mar/)).toBeVisible();
  await expect.poll(listStoredValues).toEqual([[36.8], [], []]);
  await expect.poll(getRoster).toMatchObject({ counts: { absentCount: 1, unmeasuredCount: 1 } });
});

test('keeps the person and their digits when a poll finds them measured', async ({
  server,
  openApp,
}) => {
  const { page, people, listStoredValues } = await openClass({ server, openApp }, 2);
  const tapKeys = await startBatchEntry(page);
  await tapKeys('36');

  const now = server.getNow();
  await server.as(people.chief).post('/readings', {
    id: randomUUID(),
    isProxy: true,
    personId: people.pupil0.id,
    valueC: 36.1,
    method: 'ear',
    measuredAt: new Date(now - 60_000),
    updatedAt: now,
  });
  await page.clock.fastForward(30_000);
  await expect(page.getByText('has 36.1° today')).toBeVisible();
  await tapKeys('9');

  await expect.poll(listStoredValues).toEqual([[36.9, 36.1], []]);
});
