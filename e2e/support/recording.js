import { setOnline } from './device';
import { getButton } from './locators';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

export const createMemberScenario = (server, { people, ...scenario } = {}) =>
  server.createOrganisation({
    groups: { a: { name: 'Class 7B', dailyDeadline: '08:30' } },
    people: {
      admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
      mei: { name: 'Mei Lin', group: 'a' },
      ...people,
    },
    ...scenario,
  });

export const pressKeys = async (page, keys) => {
  for (const key of keys) await getButton(page, key === '.' ? 'Decimal point' : key).click();
};

/** Records a reading from a member's Home. */
export const recordTemperature = async (page, keys) => {
  await getButton(page, 'Record temperature').click();
  await pressKeys(page, keys);
  await getButton(page, 'Save').click();
};

/** Has the server reject readings, by recording them offline after the phone's clock jumps ahead. */
export const recordRejectedReadings = async (page, server, keySequences) => {
  await page.getByRole('heading', { name: 'Not measured yet' }).waitFor();
  await setOnline(page, false);
  await page.clock.setSystemTime(server.getNow().getTime() + TWO_HOURS_MS);
  for (const keys of keySequences) await recordTemperature(page, keys);
  await setOnline(page, true);
};

export const listReadings = async (server, person) =>
  (await server.as(person).get('/readings')).items;
