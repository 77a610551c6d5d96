import { EMPTY_DETAILS } from '../readingForm';
import { getSubject, isAwaitingReading } from '../roster';
import { applyKey, EMPTY_INPUT, parseInput } from '../temperatureInput';
import {
  classifyDraft,
  getStepWrite,
  listRemainingIds,
  needsConfirmation,
} from './batchEntrySelectors';

/**
 * @typedef {object} BatchEntryState
 * @property {object[]} people The roster when the batch entry began. Refetches never change it.
 * @property {string[]} queuedIds The people to step through, in order.
 * @property {'sequential' | 'grid'} mode
 * @property {'entry' | 'grid' | 'summary'} view
 * @property {?string} personId The person whom `input` and `details` belong to.
 * @property {{ type: 'reading' | 'absence' | 'skip', personId: string }[]} steps The undo stack.
 * @property {BatchEntryWrite[]} writes
 *
 * @typedef {object} BatchEntryWrite An outbox write that useBatchEntry performs.
 * @property {string} id
 * @property {'saveReading' | 'deleteReading' | 'deleteAbsence'} type
 * @property {'queued' | 'stored' | 'failed'} status
 * @property {string} personId
 * @property {object} record
 */

// Skip replaces the confirmation button, so a double tap would skip the next person.
const DOUBLE_TAP_INTERVAL_MS = 500;

const EMPTY_DRAFT = {
  input: EMPTY_INPUT,
  details: EMPTY_DETAILS,
  confirmedAtMs: null,
};

const showView = (state, view, personId = null) => ({ ...state, ...EMPTY_DRAFT, view, personId });

const showNextView = (state) => {
  const [nextId] = listRemainingIds(state);
  if (!nextId) return showView(state, 'summary');
  return state.mode === 'grid' ? showView(state, 'grid') : showView(state, 'entry', nextId);
};

const addStep = (state, step) => showNextView({ ...state, steps: [...state.steps, step] });

const addWrite = (state, write) => ({
  ...state,
  writes: [...state.writes, { ...write, status: 'queued' }],
});

const updateWrites = (state, isMatch, changes) => ({
  ...state,
  writes: state.writes.map((write) => (isMatch(write) ? { ...write, ...changes } : write)),
});

const submitReading = (state, { id, nowMs }) => {
  const { personId, input, method, details } = state;
  const measuredAt = details.measuredAt ?? new Date(nowMs).toISOString();
  const record = { ...details, id, valueC: parseInput(input), method, measuredAt };
  const nextState = addWrite(state, { id, type: 'saveReading', personId, record });
  return addStep(nextState, { type: 'reading', personId, writeId: id });
};

const revertStep = (state, step, id) => {
  const { type, personId } = step;
  if (type === 'skip') return state;
  if (type === 'absence') {
    return addWrite(state, { id, type: 'deleteAbsence', personId, record: step.record });
  }
  const { record } = getStepWrite(state, step);
  return addWrite(state, { id, type: 'deleteReading', personId, record });
};

const ACTION_HANDLERS = {
  pressKey(state, action) {
    if (state.view !== 'entry') return state;
    const nextState = { ...state, input: applyKey(state.input, action.key), confirmedAtMs: null };
    const classification = classifyDraft(nextState);
    if (classification === 'incomplete') return nextState;
    if (classification === 'normal') return submitReading(nextState, action);
    return { ...nextState, warningCount: state.warningCount + 1 };
  },
  confirmValue: (state, action) =>
    needsConfirmation(state)
      ? { ...submitReading(state, action), confirmedAtMs: action.nowMs }
      : state,
  clearInput: (state) => ({ ...state, input: EMPTY_INPUT }),
  setMethod: (state, { method }) => ({ ...state, method }),
  setDetails: (state, { details }) => ({ ...state, details: { ...state.details, ...details } }),
  skipPerson(state, { nowMs }) {
    const { view, personId, confirmedAtMs } = state;
    const isDoubleTap = confirmedAtMs !== null && nowMs - confirmedAtMs < DOUBLE_TAP_INTERVAL_MS;
    return view !== 'entry' || isDoubleTap ? state : addStep(state, { type: 'skip', personId });
  },
  addAbsence: (state, { record }) =>
    addStep(state, { type: 'absence', personId: record.id, record }),
  undoStep(state, { id }) {
    const step = state.steps.at(-1);
    if (!step) return state;
    if (step.type === 'reading' && getStepWrite(state, step).status !== 'stored') return state;
    const revertedState = { ...revertStep(state, step, id), steps: state.steps.slice(0, -1) };
    return showView(revertedState, 'entry', step.personId);
  },
  selectPerson: (state, { personId }) =>
    state.view === 'grid' ? showView(state, 'entry', personId) : state,
  // Skipped people are queued again, and people who have measured elsewhere leave the queue.
  startMode(state, { mode, awaitingIds }) {
    const steps = state.steps.filter(({ type }) => type !== 'skip');
    const keptIds = new Set([...awaitingIds, ...steps.map(({ personId }) => personId)]);
    const queuedIds = state.people.map(({ id }) => id).filter((id) => keptIds.has(id));
    return showNextView({ ...state, mode, steps, queuedIds });
  },
  showGrid: (state) => showView(state, 'grid'),
  showSummary: (state) => showView(state, 'summary'),
  completeWrite: (state, { writeId, record }) =>
    updateWrites(state, ({ id }) => id === writeId, { status: 'stored', record }),
  failWrite: (state, { writeId }) =>
    updateWrites(state, ({ id }) => id === writeId, { status: 'failed' }),
  retryWrites: (state) =>
    updateWrites(state, ({ status }) => status === 'failed', { status: 'queued' }),
};

/** @returns {BatchEntryState} */
export const createBatchEntryState = ({ people, method, feverThresholdC }) =>
  showNextView({
    people: people.map((person) => ({ ...getSubject(person), hasNamesake: person.hasNamesake })),
    queuedIds: people.filter(isAwaitingReading).map(({ id }) => id),
    mode: 'sequential',
    method,
    feverThresholdC,
    steps: [],
    writes: [],
    warningCount: 0,
  });

/**
 * Moves to the next person in the same transition that completes a value, so the owner of a digit
 * never depends on rendering or storage. Every action carries a unique `id` and the time `nowMs`.
 */
export const reduceBatchEntry = (state, action) => ACTION_HANDLERS[action.type](state, action);
