export const DEMO_GROUPS = {
  class7a: { name: 'Class 7A', dailyDeadline: '09:00' },
  class7b: { name: 'Class 7B', dailyDeadline: '09:00' },
  class8a: { name: 'Class 8A', dailyDeadline: '09:00' },
  class8b: { name: 'Class 8B', dailyDeadline: '09:15' },
  class9c: { name: 'Class 9C', dailyDeadline: '09:30' },
  kitchen: { name: 'Kitchen staff', dailyDeadline: '08:00', measurementWeekdays: [1, 2, 3, 4, 5] },
};

const MEMBER_COUNT_BY_GROUP = {
  class7a: 25,
  class7b: 29,
  class8a: 27,
  class8b: 25,
  class9c: 27,
  kitchen: 11,
};

const NO_SIGN_IN = { hasAccount: false, email: null };

const STAFF = {
  chief: { name: 'Grace Adeyemi', role: 'chiefAdmin' },
  daniel: {
    name: 'Daniel Okafor',
    role: 'groupAdmin',
    group: 'class7b',
    administers: ['class7b', 'class8a'],
  },
  helen: { name: 'Helen Whitaker', role: 'groupAdmin', group: 'class7a' },
  rajesh: { name: 'Rajesh Menon', role: 'groupAdmin', group: 'class8b' },
  siobhan: { name: 'Siobhán Byrne', role: 'groupAdmin', group: 'class9c' },
  marta: { name: 'Marta Kowalska', role: 'groupAdmin', group: 'kitchen' },
};

/** The members whom the demo's readings, absences and itineraries refer to by key. */
const NAMED_MEMBERS = {
  mei: { name: 'Mei Lin', group: 'class7b' },
  amara: { name: 'Amara Diallo', group: 'class7b', ...NO_SIGN_IN },
  ben: { name: 'Ben Carter', group: 'class7b' },
  chloe: { name: 'Chloe Martin', group: 'class7b', status: 'invited' },
  eli: { name: 'Eli Brooks', group: 'class7b', status: 'deactivated' },
  hana: { name: 'Hana Sato', group: 'class7b' },
  luis: { name: 'Luis Ortega', group: 'class7b' },
  priya: { name: 'Priya Shah', group: 'class7b' },
  tom: { name: 'Tom Nguyen', group: 'class7b' },
  noah: { name: 'Noah Fischer', group: 'class7b' },
  zara: { name: 'Zara Hussain', group: 'class7b', ...NO_SIGN_IN },
  ivy: { name: 'Ivy Chen', group: 'class8a' },
  oscar: { name: 'Oscar Lindqvist', group: 'class8a' },
  sam: { name: 'Sam Taylor', group: 'class8a' },
  samNamesake: { name: 'Sam Taylor', group: 'class8a', ...NO_SIGN_IN },
  freya: { name: 'Freya MacDonald', group: 'class8b', status: 'invited' },
  jonas: { name: 'Jonas Müller', group: 'class7a', status: 'invited' },
  sofia: { name: 'Sofia Rossi', group: 'class9c' },
  kwame: { name: 'Kwame Mensah', group: 'class9c' },
  lena: { name: 'Lena Petrova', group: 'class9c' },
  yusuf: { name: 'Yusuf Demir', group: 'kitchen' },
};

// The two lengths are coprime, so a full name repeats only after every pair is used.
const FIRST_NAMES =
  `Aisha Alfie Anika Arjun Ava Callum Carmen Dev Elena Emeka Esme Farah Finn Gabriel
  Harper Ibrahim Isla Jack Jia Kai Layla Leo Lucía Maya Mateo Nadia Niamh Oliver Omar Poppy Rhys
  Rosa Ruby Theo Uma Victor Yara`.split(/\s+/);
const LAST_NAMES = `Abbott Ahmed Alvarez Bailey Banerjee Campbell Costa Davies Dubois Evans Foster
  García Hughes Ibrahim Jensen Kaur Kim Lewis Mahlangu Morgan Murphy Novak O'Connor Osei Patel
  Quinn Reid Santos Singh Tanaka Thompson Usman Walker Wong Wright Yilmaz Young Zhang Baker Clarke
  Ellis`.split(/\s+/);

export function createName(index) {
  const firstName = FIRST_NAMES[(index * 5) % FIRST_NAMES.length];
  const lastName = LAST_NAMES[(index * 7) % LAST_NAMES.length];
  return `${firstName} ${lastName}`;
}

function createUnnamedMembers() {
  const namedMembers = Object.values(NAMED_MEMBERS);
  const groupKeys = Object.entries(MEMBER_COUNT_BY_GROUP).flatMap(([groupKey, memberCount]) => {
    const namedCount = namedMembers.filter(({ group }) => group === groupKey).length;
    return Array(memberCount - namedCount).fill(groupKey);
  });
  return groupKeys.map((group, index) => {
    const signIn = index % 9 === 4 ? NO_SIGN_IN : {};
    return [`member${index}`, { name: createName(index), group, ...signIn }];
  });
}

function createDemoEmail(name) {
  const words = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .split(' ');
  return `${words.join('.')}@riverside.example`;
}

export const DEMO_PEOPLE = Object.fromEntries(
  [...Object.entries({ ...STAFF, ...NAMED_MEMBERS }), ...createUnnamedMembers()].map(
    ([key, person], index) => {
      const prefix = person.role || person.group === 'kitchen' ? 'S' : 'P';
      const referenceNumber = `${prefix}${String(401 + index).padStart(4, '0')}`;
      return [key, { email: createDemoEmail(person.name), referenceNumber, ...person }];
    },
  ),
);
