import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { getButton, getField, getHeading } from './locators';

export const NEW_PASSWORD = 'a brand new password';

export const createEmail = (localPart) => `${localPart}.${randomUUID().slice(0, 8)}@example.org`;

export const getLatestMail = async (server, email) => (await server.getMail(email)).at(-1);

/** Fills the text fields named by the keys of `values`, then presses the button `buttonName`. */
export const submitForm = async (page, values, buttonName) => {
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
  await getButton(page, buttonName).click();
};

export const signIn = (page, { email, password }) =>
  submitForm(page, { Email: email, Password: password }, 'Sign in');

/** Opens Settings from Home, and then the row whose name starts with `rowTitle`, if given. */
export const openSettings = async (page, rowTitle) => {
  await getButton(page, 'Settings').click();
  if (rowTitle) await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
};

export const expectHome = (page, name) => expect(getHeading(page, `Hello, ${name}`)).toBeVisible();

/** Creates an organisation that invites Tom Okafor to its group, and resolves to the email. */
export const sendInvitation = async (server) => {
  const { groups, people } = await server.createOrganisation({
    name: 'Hillside Academy',
    groups: { a: { name: 'Class 7B' } },
  });
  const email = createEmail('tom');
  const invitation = { name: 'Tom Okafor', email, role: 'member', groupId: groups.a.id };
  await server.as(people.chief).post('/invitations', invitation);
  return { email, mail: await getLatestMail(server, email) };
};

export const sendPasswordReset = async (server, { email }) => {
  await server.anonymous.post('/auth/forgot', { email });
  return getLatestMail(server, email);
};

/** Creates a school whose class has the member `mei` and the administrator `admin`. */
export const createSchool = (server, fields) =>
  server.createOrganisation({
    groups: { a: { name: 'Class 7B' } },
    people: {
      chief: { name: 'Grace Adeyemi' },
      admin: { name: 'Daniel Reyes', role: 'groupAdmin', group: 'a' },
      mei: { name: 'Mei Lin', group: 'a' },
    },
    ...fields,
  });
