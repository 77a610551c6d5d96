const TABLE_NAMES = [
  'absences',
  'accounts',
  'announcementReads',
  'announcements',
  'feverAlerts',
  'groupAdmins',
  'groups',
  'invitations',
  'itineraries',
  'jobs',
  'organisations',
  'passwordResets',
  'people',
  'readingRevisions',
  'readings',
  'refreshTokens',
  'registrations',
  'reports',
  'sessions',
];

/** Returns one empty array of records per table. */
export function createTables() {
  return Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, []]));
}
