// All bundled health guidance. Replace this file to follow another country's authority.

export const GUIDANCE_AUTHORITY = 'US Centers for Disease Control and Prevention';
export const GUIDANCE_AUTHORITY_ABBREVIATION = 'US CDC';

export const FEVER_DEFINITION = { valueC: 38, label: 'What the CDC counts as a fever' };

/** The short advice shown on Home with a fever. */
export const FEVER_ADVICE = [
  { icon: 'home-outline', text: 'Stay home and keep away from others.' },
  {
    icon: 'calendar-outline',
    text: 'Return after 24 hours of feeling better, with no fever and no fever medicine.',
  },
  {
    icon: 'call-outline',
    text: 'Get emergency care for trouble breathing, lasting chest pain or confusion.',
  },
];

export const GUIDANCE_SECTIONS = [
  {
    title: 'While you are ill',
    icon: 'home',
    tone: 'primary',
    introduction: 'Stay home and keep away from other people.',
  },
  {
    title: 'Going back',
    icon: 'calendar',
    tone: 'success',
    introduction: 'You can return once both have been true for 24 hours:',
    points: ['Your symptoms are improving', 'You have no fever, without taking fever medicine'],
    conclusion: 'Then take extra precautions for 5 more days.',
  },
  {
    title: 'Get emergency care',
    icon: 'call',
    tone: 'danger',
    introduction: 'Get help straight away for any of these:',
    points: [
      'Trouble breathing',
      'Chest or abdominal pain that does not go away',
      'Confusion, or being hard to wake',
      'Seizures',
      'Not urinating',
      'Bluish lips or face',
      'Symptoms that improve, then come back worse',
    ],
    conclusion:
      'For children, also a fever above 40 °C, or any fever in a baby under 12 weeks old.',
  },
];

export const GUIDANCE_SOURCES = [
  {
    title: 'Precautions when you are ill',
    site: 'cdc.gov',
    url: 'https://www.cdc.gov/respiratory-viruses/prevention/precautions-when-sick.html',
  },
  {
    title: 'Flu symptoms and emergency signs',
    site: 'cdc.gov',
    url: 'https://www.cdc.gov/flu/signs-symptoms/index.html',
  },
];

export const MEDICAL_DISCLAIMER =
  'Thermoroll is not a medical device and does not diagnose. Consult a doctor about your health.';
