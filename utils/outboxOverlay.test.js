import { applyLocalWrites, listLocalWrites } from './outboxOverlay';

const STORED_RECORD = { id: 'a', valueC: 36.5 };

const createWrite = (fields) => ({
  kind: 'reading',
  operation: 'save',
  status: 'pending',
  record: { id: 'a', valueC: 38 },
  ...fields,
});

const listWritesFor = (outboxSequence) =>
  listLocalWrites({
    acknowledgedEntries: [createWrite({ status: 'acknowledged', sequence: 4 })],
    unsentEntries: [],
    kind: 'reading',
    outboxSequence,
  });

test('overlays an acknowledged write on a result requested before it', () => {
  expect(listWritesFor(3)).toHaveLength(1);
});

test('does not overlay an acknowledged write on a result requested after it', () => {
  expect(listWritesFor(4)).toEqual([]);
});

test('shows a pending edit in place of the stored record', () => {
  expect(applyLocalWrites([STORED_RECORD], [createWrite()])).toEqual([
    { id: 'a', valueC: 38, syncStatus: 'pending' },
  ]);
});

test('hides a record whose deletion is pending', () => {
  expect(applyLocalWrites([STORED_RECORD], [createWrite({ operation: 'delete' })])).toEqual([]);
});

test('keeps a record whose deletion was rejected', () => {
  const write = createWrite({ operation: 'delete', status: 'rejected', record: STORED_RECORD });
  expect(applyLocalWrites([STORED_RECORD], [write])).toEqual([
    { ...STORED_RECORD, syncStatus: 'rejected' },
  ]);
});

test('hides a record that the server reported as deleted', () => {
  const write = createWrite({ status: 'acknowledged', record: { id: 'a', deleted: true } });
  expect(applyLocalWrites([STORED_RECORD], [write])).toEqual([]);
});
