/** Deletes the readings of a deleted organisation. There can be millions, too many for a request. */
export const READING_DELETION_JOB = { type: 'readingDeletion', lane: 'bulk' };

export function createReadingDeletionHandler({ repositories }) {
  return { run: ({ orgId }) => repositories.readings.deleteByOrganisation(orgId) };
}
