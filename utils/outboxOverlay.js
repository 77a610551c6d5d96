/**
 * Lists the writes of one kind that a query result may not include, in the order to apply them:
 * those acknowledged after its request started, then the unsent ones.
 */
export const listLocalWrites = ({ acknowledgedEntries, unsentEntries, kind, outboxSequence = 0 }) =>
  [
    ...acknowledgedEntries.filter((entry) => entry.sequence > outboxSequence),
    ...unsentEntries,
  ].filter((entry) => entry.kind === kind);

export const omitRejectedWrites = (writes) => writes.filter(({ status }) => status !== 'rejected');

/**
 * Returns `records` with the local writes applied, unsorted. A record with an unsent write has
 * `syncStatus` 'pending' or 'rejected'; a record whose deletion was rejected stays visible.
 */
export const applyLocalWrites = (records, writes) => {
  if (writes.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { operation, record, status } of writes) {
    const isDeleted = record.deleted || (operation === 'delete' && status !== 'rejected');
    const syncStatus = status === 'acknowledged' ? undefined : status;
    if (isDeleted) recordsById.delete(record.id);
    else recordsById.set(record.id, { ...record, syncStatus });
  }
  return [...recordsById.values()];
};
