import { ROLE_LABELS, SYMPTOM_LABELS } from '../data/labels';
import { formatInlineDate, formatRelativeDate } from './dateFormat';
import { getLocalDate, getLocalTime } from './dates';
import { getSubject } from './roster';

/** "Cough, Sore throat, Rash" */
export const formatSymptoms = (symptoms) =>
  symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', ');

/** "Cough" or "Cough +2", and an empty string without symptoms. */
export const formatSymptomSummary = (symptoms) =>
  symptoms.length > 1
    ? `${SYMPTOM_LABELS[symptoms[0]]} +${symptoms.length - 1}`
    : formatSymptoms(symptoms);

/** "Entered by group administrator" or "Entered by you"; null unless it is a proxy reading. */
export const formatProxyLabel = ({ isProxy, enteredById, enteredByRole }, viewerId) => {
  if (!isProxy) return null;
  return `Entered by ${enteredById === viewerId ? 'you' : ROLE_LABELS[enteredByRole].toLowerCase()}`;
};

/** "You", "Daniel Okafor (group administrator)", or the role alone when the name is not disclosed. */
export const formatEnteredBy = (reading, viewerId) => {
  const { isProxy, personName, enteredById, enteredByName, enteredByRole } = reading;
  if (enteredById === viewerId) return 'You';
  if (!isProxy) return personName;
  const role = ROLE_LABELS[enteredByRole];
  return enteredByName ? `${enteredByName} (${role.toLowerCase()})` : role;
};

const createInstantFormatter =
  (formatDate) =>
  (instant, { today, timezone }) =>
    `${formatDate(getLocalDate(instant, timezone), today)} at ${getLocalTime(instant, timezone)}`;

/** "Today at 07:42" or "8 Jan at 07:42" */
export const formatInstant = createInstantFormatter(formatRelativeDate);

/** "today at 07:42" or "8 Jan at 07:42", for the middle of a sentence. */
export const formatInlineInstant = createInstantFormatter(formatInlineDate);

/** Returns the person that `reading` is about, as route parameters identify them. */
export const getReadingSubject = (reading) =>
  getSubject({ ...reading, id: reading.personId, name: reading.personName });
