const SECTIONS = [
  {
    heading: 'What is stored',
    items: [
      'Your name, email, role, group and, if your organisation uses one, your reference number.',
      'Your readings: the temperature, method, time, symptoms and note, who entered them, and any later edits.',
      'Your itineraries, the days you are marked as away, and which announcements you have opened.',
      'Your reminder and alert settings, and your password in a scrambled form that cannot be read back.',
      'Thermoroll does not collect your location or contacts, and has no advertising or tracking.',
    ],
  },
  {
    heading: 'Who can see it',
    items: [
      'You, the administrators of your current group, and your organisation’s chief administrators. Other members and other organisations cannot.',
      'Chief administrators can have readings emailed to them as a report. What happens to that file is up to your organisation.',
      'Fever alert emails name the group, never the person or the temperature.',
      'The people who run this server, and their hosting and email providers, handle the data only to provide the service.',
    ],
  },
  {
    heading: 'On your phone',
    items: [
      'The app keeps recent records so that it works offline, and clears them when you sign out. Entries that have not been sent yet are kept until you sign in again.',
      'If the app crashes, a technical report may be sent to Sentry. It contains no temperatures, notes or passwords.',
    ],
  },
  {
    heading: 'How long it is kept',
    items: [
      'Records are kept until your organisation is deleted. A deleted or edited reading stays visible to your administrators as part of its history.',
      'Deleting your account erases your sign-in, name, email, reference number, notes and itineraries. Your readings stay in reports as “Deleted person”.',
      'Deleting an organisation erases all of its people and records. Copies remain in backups until those expire.',
    ],
  },
  {
    heading: 'Your choices',
    items: [
      'Change your name or delete your account in the app’s Settings, or use “Delete an account” below.',
      'For a copy of your records, a correction, or a child’s records, contact your organisation’s chief administrator.',
    ],
  },
];

const PRIVACY_PAGE = {
  isWide: true,
  heading: 'Privacy notice',
  paragraphs: [
    'Thermoroll keeps a log of body temperatures for you, or for your school or workplace. Your organisation decides why readings are taken and is responsible for how they are used.',
    'Thermoroll is not a medical device and does not diagnose. If you feel unwell, consult a doctor.',
  ],
  sections: SECTIONS,
};

export function addPrivacyPage(router, { sendPage }) {
  router.get('/privacy', (request, response) => sendPage(response, PRIVACY_PAGE));
}
