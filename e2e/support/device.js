// Controls for the browser stand-ins in dev/browser/.

/** Runs in the page before the app does, on every load. */
export const installDeviceControls = (apiUrl) => {
  window.previewApiUrl = apiUrl;
  window.openedUrls = [];
  window.open = (url) => window.openedUrls.push(url);
};

const abortRequest = (route) => route.abort('internetdisconnected');

/** Airplane mode for the API only, so that `page.reload()` still restarts the app. */
export const setOnline = async (page, isOnline) => {
  const apiPattern = `${await page.evaluate(() => window.previewApiUrl)}/**`;
  if (isOnline) await page.unroute(apiPattern, abortRequest);
  else await page.route(apiPattern, abortRequest);

  await page.evaluate((isOffline) => {
    localStorage.setItem('isOffline', isOffline ? 'true' : '');
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, !isOnline);
};

export const getLinkHash = (url) => url.replace('thermoroll://', '#/');

/** Opens a thermoroll:// link in the running app. */
export const openLink = (page, url) =>
  page.evaluate((hash) => location.assign(hash), getLinkHash(url));

/** The URLs that the app has asked the phone to open since the last load. */
export const getOpenedUrls = (page) => page.evaluate(() => window.openedUrls);

export const getReminders = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('notifications:reminders')) ?? []);

export const tapReminder = (page) =>
  page.evaluate(() => window.dispatchEvent(new Event('remindertap')));

/** Confirms `value` ('YYYY-MM-DD' or 'HH:mm') in the open date or time picker. */
export const pickDateTime = async (page, value) => {
  const input = page.getByTestId('date-time-picker');
  await input.fill(value);
  await page
    .getByRole('dialog')
    .filter({ has: input })
    .getByRole('button', { name: 'Done' })
    .click();
};

/** Clicks `button` and picks `file`: a path, or `{ name, mimeType, buffer }`. */
export const pickFile = async (button, file) => {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
};
