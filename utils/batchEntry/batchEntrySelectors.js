import { classifyInput, isInputComplete } from '../temperatureInput';

export const getPerson = ({ people }, personId) => people.find(({ id }) => id === personId);

/** Lists the queued people who have no step yet, in order. */
export const listRemainingIds = ({ queuedIds, steps }) => {
  const completedIds = new Set(steps.map(({ personId }) => personId));
  return queuedIds.filter((id) => !completedIds.has(id));
};

export const getNextPerson = (state) =>
  getPerson(
    state,
    listRemainingIds(state).find((id) => id !== state.personId),
  );

/** The first two digits of a value are not classified, because its third one follows at once. */
export const classifyDraft = ({ input, feverThresholdC }) =>
  isInputComplete(input) ? classifyInput(input, feverThresholdC) : 'incomplete';

export const needsConfirmation = (state) => ['fever', 'low'].includes(classifyDraft(state));

export const hasDetails = ({ details: { symptoms, note, measuredAt } }) =>
  symptoms.length > 0 || note !== '' || measuredAt !== null;

/** Whether leaving the current person would lose a complete value, symptoms, a note or a time. */
export const hasDraftContent = (state) => needsConfirmation(state) || hasDetails(state);

export const listWrites = ({ writes }, status) => writes.filter((write) => write.status === status);

export const getStepWrite = ({ writes }, step) => writes.find(({ id }) => id === step.writeId);
