// Days are offsets from today: 0 is today and -1 is yesterday. People are keys of DEMO_PEOPLE.

/** `values` holds the readings of each consecutive day from `startDay`. */
export const FEVER_EPISODES = [
  {
    person: 'mei',
    startDay: -12,
    values: [[37.7], [38.2, 38.4], [37.6], [37.1]],
    symptoms: ['soreThroat', 'headache'],
    note: 'Sore throat since last night',
  },
  {
    person: 'tom',
    startDay: -1,
    values: [[37.3], [38.1]],
    symptoms: ['cough', 'fatigue'],
    note: 'Coughing during the night',
  },
  { person: 'priya', startDay: 0, values: [[37.8, 36.9]], symptoms: ['headache'] },
  {
    person: 'noah',
    startDay: -3,
    values: [[37.9], [38.7], [38.3]],
    symptoms: ['chills', 'bodyAches'],
    note: 'Collected by a parent',
  },
  {
    person: 'kwame',
    startDay: -2,
    values: [[37.6], [38], [37.8]],
    symptoms: ['cough', 'runnyNose'],
  },
  { person: 'lena', startDay: -1, values: [[37.5], [38.4]], symptoms: ['soreThroat', 'chills'] },
  {
    person: 'oscar',
    startDay: -5,
    values: [[38], [38.5], [37.9], [37.6], [37.5]],
    symptoms: ['nauseaOrVomiting'],
  },
  { person: 'ivy', startDay: -8, values: [[37.8], [37.6], [37]], symptoms: ['runnyNose'] },
  {
    person: 'sofia',
    startDay: -20,
    values: [[38.1], [38.9], [38], [37.2]],
    symptoms: ['cough', 'bodyAches'],
  },
  { person: 'yusuf', startDay: -26, values: [[37.7], [37.9], [36.9]], symptoms: ['diarrhoea'] },
];

export const ABSENCES = [
  { person: 'noah', startDay: 0, endDay: 3, reason: 'sick' },
  { person: 'oscar', startDay: 0, endDay: 1, reason: 'sick' },
  { person: 'sam', startDay: -2, endDay: 4, reason: 'other' },
  { person: 'sofia', startDay: -16, endDay: -14, reason: 'sick' },
];

export const UNMEASURED_TODAY = ['mei', 'ben', 'hana', 'luis', 'zara'];

export const ITINERARIES = [
  {
    person: 'mei',
    place: 'Manchester',
    startDay: 6,
    endDay: 8,
    purpose: 'Regional swimming gala',
    highRisk: true,
  },
  {
    person: 'mei',
    place: 'Lake District',
    startDay: -9,
    endDay: -7,
    purpose: 'Visiting my grandparents',
    highRisk: false,
  },
  {
    person: 'mei',
    place: 'Science Museum, London',
    startDay: -15,
    endDay: -15,
    purpose: 'Class trip',
    highRisk: true,
  },
  {
    person: 'tom',
    place: 'Wembley Stadium',
    startDay: -4,
    endDay: -4,
    purpose: 'Football match',
    highRisk: true,
  },
  {
    person: 'luis',
    place: 'Birmingham',
    startDay: -1,
    endDay: 1,
    purpose: 'Youth orchestra festival',
    highRisk: true,
  },
  {
    person: 'sam',
    place: 'Edinburgh',
    startDay: -2,
    endDay: 4,
    purpose: 'Family wedding',
    highRisk: false,
  },
  {
    person: 'daniel',
    place: 'Leeds',
    startDay: 10,
    endDay: 11,
    purpose: 'Teaching conference',
    highRisk: true,
  },
];

/** `readShare` is the fraction of people who have read the announcement. */
export const ANNOUNCEMENTS = [
  {
    title: 'Flu is going around Class 9C',
    body: 'Several pupils have had a fever this week. Please measure before you leave home, and stay at home if you feel unwell.\n\nAdvice on when to return: https://www.cdc.gov/respiratory-viruses/prevention/precautions-when-sick.html',
    pinned: true,
    day: -1,
    readShare: 0.45,
  },
  {
    title: 'Flu vaccinations next week',
    body: 'The school nurse will be in the main hall every morning next week. Bring your signed consent form.',
    day: -3,
    readShare: 0.6,
  },
  {
    title: 'New thermometers at both gates',
    body: 'No thermometer at home? Use the forehead thermometers at the front and sports gates, or ask your form tutor to fill in a reading for you.',
    day: -11,
    readShare: 1,
  },
  {
    title: 'Welcome to daily temperature checks',
    body: 'From today we record temperatures in Thermoroll.\n\nPlease measure once each morning before your deadline. It takes about ten seconds.',
    day: -29,
    readShare: 1,
  },
  {
    title: 'Arrangements for the residential trip',
    body: 'Checks continue during the trip. Group leaders will take a roll call after breakfast.',
    status: 'draft',
    day: -1,
    readShare: 0,
  },
];
