import { formatDistinctName } from '../rosterText';
import { formatTemperature } from '../temperature';
import { formatCount, joinDetails } from '../text';
import { getPerson, getStepWrite } from './batchEntrySelectors';

const getName = (state, personId) => formatDistinctName(getPerson(state, personId));

/** "Amara Diallo · 36.4 °C", "Amara Diallo · away" or "Amara Diallo · skipped" */
export const describeStep = (state, step) => {
  const result =
    step.type === 'reading'
      ? formatTemperature(getStepWrite(state, step).record.valueC)
      : { absence: 'away', skip: 'skipped' }[step.type];
  return joinDetails(getName(state, step.personId), result);
};

/**
 * "Amara Diallo · 36.4 °C. Ben Carter": the last step and the current person.
 * They share one announcement, because a second one would interrupt the first.
 */
export const describeProgress = (state) => {
  const step = state.steps.at(-1);
  return [step && describeStep(state, step), state.personId && getName(state, state.personId)]
    .filter(Boolean)
    .join('. ');
};

/** "Amara Diallo 36.4 °C" or "the undo for Amara Diallo" */
export const describeWrite = (state, { type, personId, record }) =>
  type === 'saveReading'
    ? `${getName(state, personId)} ${formatTemperature(record.valueC)}`
    : `the undo for ${getName(state, personId)}`;

/** "28 readings are not sent yet, including 1 fever." */
export const describeUnsentReadings = (readings) => {
  const feverCount = readings.filter(({ isFever }) => isFever).length;
  const fevers = feverCount > 0 ? `, including ${formatCount(feverCount, 'fever')}` : '';
  return `${formatCount(readings.length, 'reading is', 'readings are')} not sent yet${fevers}.`;
};
