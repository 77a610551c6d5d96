import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createMemberScenario } from './support/recording';

const getTouchPoint = async (page, key) => {
  const button = getButton(page, key);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  return { id: Number(key), x: x + width / 2, y: y + height / 2 };
};

test('registers a key touched while another is held, and a hardware key, once each', async ({
  server,
  openApp,
}) => {
  const { people } = await createMemberScenario(server);
  const page = await openApp(people.mei, { hasTouch: true });
  await getButton(page, 'Record temperature').click();
  const touchPoints = [await getTouchPoint(page, '3'), await getTouchPoint(page, '6')];
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points });

  await dispatchTouch('touchStart', touchPoints.slice(0, 1));
  await dispatchTouch('touchStart', touchPoints);
  await dispatchTouch('touchEnd', []);
  await getButton(page, '5').press('Enter');

  await expect(page.getByRole('img', { name: 'Temperature: 36.5 °C' })).toBeVisible();
});
