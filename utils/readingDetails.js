import { ROLE_LABELS, SYMPTOM_LABELS } from '../data/labels';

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
