export const INVITATION_HINT =
  'Invited by your school or company? Use the link in your invitation email instead.';

// The short form of the privacy notice that the server publishes at /privacy.
export const PRIVACY_SUMMARY = [
  {
    icon: 'folder-open-outline',
    title: 'What is stored',
    subtitle:
      'Your name, email, role and group, and your readings, symptoms, notes, itineraries and days away.',
  },
  {
    icon: 'eye-outline',
    title: 'Who can see it',
    subtitle:
      'You, your group’s administrators and your organisation’s chief administrators. Other members can’t.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'No advertising or tracking',
    subtitle: 'Thermoroll does not use your location. Crash reports carry no health data.',
  },
  {
    icon: 'trash-outline',
    title: 'Leaving',
    subtitle:
      'Delete your account in Settings at any time. Your readings stay in reports without your name.',
  },
];
