import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createMemberScenario, pressKeys, recordTemperature } from './support/recording';
import { getRecordRows } from './support/records';

test("a member's fever and a proxy reading both reach the chief administrator's Records", async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server, {
    people: { ben: { name: 'Ben Carter', group: 'a' } },
  });
  await recordTemperature(await openApp(people.mei), '376');

  const adminPage = await openApp(people.admin);
  await expect(adminPage.getByRole('tab', { name: 'Fever: 1' })).toBeVisible();
  await getButton(adminPage, 'Fill in for Ben Carter').click();
  await pressKeys(adminPage, '365');
  await getButton(adminPage, /^Save/).click();

  const chiefPage = await openApp(people.chief);
  await chiefPage.getByRole('tab', { name: 'Records' }).click();
  await expect(getRecordRows(chiefPage)).toHaveText([
    /Ben Carter.*Filled in.*36\.5°/,
    /Mei Lin.*37\.6°.*Fever/,
  ]);
});
