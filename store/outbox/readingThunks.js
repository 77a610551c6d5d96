import { getLocalDate } from '../../utils/dates';
import { isFever } from '../../utils/temperature';
import { getServerTimeMs, setLastMethod } from '../deviceSlice';
import { selectMe } from '../session/sessionSlice';
import { enqueueDelete, enqueueSave } from './outboxThunks';

// Predicts the fields that the server computes, so that the reading can be shown before it is sent.
const createReading = (me, subject) => ({
  personId: subject.id,
  personName: subject.name,
  referenceNumber: subject.referenceNumber,
  groupId: subject.groupId,
  groupName: subject.groupName,
  isProxy: subject.id !== me.person.id,
  enteredById: me.person.id,
  enteredByName: me.person.name,
  enteredByRole: me.person.role,
  feverThresholdC: me.organisation.feverThresholdC,
  symptoms: [],
  note: '',
  createdAt: null,
  deleted: false,
});

/**
 * Saves a reading through the outbox and resolves with it.
 *
 * @param {object} options
 * @param {object} options.values id, valueC and method; optionally symptoms, note and measuredAt,
 *   which defaults to now for a new reading.
 * @param {object} [options.subject] The person measured, for a proxy entry.
 * @param {object} [options.editedReading] The current version, for an edit.
 */
export const saveReading =
  ({ values, subject, editedReading }) =>
  (dispatch, getState) => {
    const me = selectMe(getState());
    const reading = { ...(editedReading ?? createReading(me, subject ?? me.person)), ...values };
    const measuredAt = reading.measuredAt ?? new Date(getServerTimeMs(getState())).toISOString();

    if (!editedReading) dispatch(setLastMethod(reading.method));
    return dispatch(
      enqueueSave('reading', {
        ...reading,
        measuredAt,
        localDate: getLocalDate(measuredAt, me.organisation.timezone),
        isFever: isFever(reading.valueC, reading.feverThresholdC),
      }),
    );
  };

export const deleteReading = (reading) => enqueueDelete('reading', reading);
