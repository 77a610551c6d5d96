import * as fc from 'fast-check';

import { createRosterPerson, createRosterReading } from '../../test/rosterFactories';
import { createBatchEntryState, reduceBatchEntry } from './batchEntryReducer';

const createState = (people = ['amara', 'ben', 'chloe'].map((id) => createRosterPerson(id))) =>
  createBatchEntryState({ people, method: 'ear', feverThresholdC: 37.5 });

let actionCount = 0;
const applyAction = (state, type, payload) =>
  reduceBatchEntry(state, { type, id: `id${(actionCount += 1)}`, nowMs: 0, ...payload });

const pressKeys = (state, keys) =>
  [...keys].reduce((nextState, key) => applyAction(nextState, 'pressKey', { key }), state);

const settleLastWrite = (state, type) => {
  const { id, record } = state.writes.at(-1);
  return applyAction(state, type, { writeId: id, record });
};

const listValues = ({ writes }) => writes.map(({ personId, record }) => [personId, record.valueC]);

it('queues only the people who are awaiting a reading', () => {
  const state = createState([
    createRosterPerson('amara', { readings: [createRosterReading()] }),
    createRosterPerson('ben', { measurementStatus: 'absent' }),
    createRosterPerson('chloe', { measurementStatus: 'unknown' }),
  ]);

  expect(state.queuedIds).toEqual(['chloe']);
});

it.each(['365', '36.5'])('saves on the last digit of %s and moves on', (keys) => {
  const state = pressKeys(createState(), keys);

  expect(listValues(state)).toEqual([['amara', 36.5]]);
  expect(state).toMatchObject({ personId: 'ben', input: '' });
});

it('gives every value to its person when no write has finished between the keys', () => {
  const tenthsArbitrary = fc.array(fc.integer({ min: 350, max: 374 }), { maxLength: 40 });
  fc.assert(
    fc.property(tenthsArbitrary, (tenths) => {
      const people = tenths.map((_, index) => createRosterPerson(`person${index}`));
      const state = pressKeys(createState(people), tenths.join(''));

      expect(listValues(state)).toEqual(people.map(({ id }, index) => [id, tenths[index] / 10]));
      expect(state.view).toBe('summary');
    }),
    { seed: 1 },
  );
});

it.each([
  ['375', 37.5],
  ['349', 34.9],
])('saves %s only after confirmation', (keys, valueC) => {
  const state = pressKeys(createState(), keys);

  expect(state.writes).toEqual([]);
  expect(listValues(applyAction(state, 'confirmValue'))).toEqual([['amara', valueC]]);
});

it('gives nobody the digits typed while a fever awaits confirmation', () => {
  const state = pressKeys(createState(), '382365');

  expect(state).toMatchObject({ personId: 'amara', input: '38.2', writes: [], warningCount: 4 });
});

it('refuses to confirm an out-of-range value', () => {
  expect(applyAction(pressKeys(createState(), '430'), 'confirmValue').writes).toEqual([]);
});

it('ignores a skip that is the second tap of a confirmation', () => {
  const state = applyAction(pressKeys(createState(), '382'), 'confirmValue');

  expect(applyAction(state, 'skipPerson', { nowMs: 200 }).personId).toBe('ben');
  expect(applyAction(state, 'skipPerson', { nowMs: 900 }).personId).toBe('chloe');
});

it('keeps the method for the next person, but not the details', () => {
  const oralState = applyAction(createState(), 'setMethod', { method: 'oral' });
  const state = applyAction(oralState, 'setDetails', { details: { symptoms: ['cough'] } });

  expect(pressKeys(state, '365366').writes.map(({ record }) => record)).toMatchObject([
    { method: 'oral', symptoms: ['cough'] },
    { method: 'oral', symptoms: [] },
  ]);
});

it('drops a skipped person’s digits', () => {
  const state = applyAction(pressKeys(createState(), '37'), 'skipPerson');

  expect(listValues(pressKeys(state, '364'))).toEqual([['ben', 36.4]]);
});

it('deletes the reading on undo and returns to its person', () => {
  const storedState = settleLastWrite(pressKeys(createState(), '365'), 'completeWrite');
  const state = applyAction(pressKeys(storedState, '3'), 'undoStep');

  expect(state).toMatchObject({ personId: 'amara', input: '' });
  expect(state.writes[1]).toMatchObject({ type: 'deleteReading', record: state.writes[0].record });
});

it('ends the absence on undo', () => {
  const state = applyAction(createState(), 'addAbsence', { record: { id: 'amara' } });

  expect(applyAction(state, 'undoStep')).toMatchObject({
    personId: 'amara',
    writes: [{ type: 'deleteAbsence', personId: 'amara' }],
  });
});

it('retries a failed write with its value and time, without changing the current person', () => {
  const queuedState = pressKeys(createState(), '365');
  const state = applyAction(settleLastWrite(queuedState, 'failWrite'), 'retryWrites', {
    nowMs: 60_000,
  });

  expect(state).toMatchObject({ personId: 'ben', writes: queuedState.writes });
});

describe('in grid mode', () => {
  const startGrid = (state, awaitingIds = state.queuedIds) =>
    applyAction(state, 'startMode', { mode: 'grid', awaitingIds });

  it('returns to the grid after a value, and gives further digits to nobody', () => {
    const state = applyAction(startGrid(createState()), 'selectPerson', { personId: 'chloe' });
    const nextState = pressKeys(state, '365366');

    expect(nextState.view).toBe('grid');
    expect(listValues(nextState)).toEqual([['chloe', 36.5]]);
  });

  it('keeps the first of two names tapped at once', () => {
    const state = applyAction(startGrid(createState()), 'selectPerson', { personId: 'chloe' });

    expect(applyAction(state, 'selectPerson', { personId: 'ben' }).personId).toBe('chloe');
  });

  it('queues skipped people again, and leaves out those who have measured elsewhere', () => {
    const state = startGrid(applyAction(createState(), 'skipPerson'), ['amara', 'chloe']);

    expect(state).toMatchObject({ queuedIds: ['amara', 'chloe'], steps: [] });
  });
});
