import { stringify } from 'csv-stringify/sync';
import { getLocalTime } from '../dates.js';

const METHOD_LABELS = { forehead: 'Forehead', ear: 'Ear', oral: 'Oral', armpit: 'Armpit' };

const SYMPTOM_LABELS = {
  cough: 'Cough',
  soreThroat: 'Sore throat',
  runnyNose: 'Runny nose',
  headache: 'Headache',
  bodyAches: 'Body aches',
  fatigue: 'Fatigue',
  chills: 'Chills',
  shortnessOfBreath: 'Shortness of breath',
  nauseaOrVomiting: 'Nausea or vomiting',
  diarrhoea: 'Diarrhoea',
  lossOfTasteOrSmell: 'Loss of taste or smell',
  rash: 'Rash',
};

const COLUMNS = [
  ['Date', (reading) => reading.localDate],
  ['Time', (reading, timezone) => getLocalTime(reading.measuredAt, timezone)],
  ['Name', (reading) => reading.personName],
  ['Reference number', (reading) => reading.referenceNumber],
  ['Email', (reading) => reading.email],
  ['Group', (reading) => reading.groupName],
  ['Temperature (°C)', (reading) => reading.valueC.toFixed(1)],
  ['Method', (reading) => METHOD_LABELS[reading.method]],
  ['Fever', (reading) => formatBoolean(reading.isFever)],
  ['Fever threshold (°C)', (reading) => reading.feverThresholdC.toFixed(1)],
  ['Symptoms', (reading) => reading.symptoms.map((key) => SYMPTOM_LABELS[key]).join(', ')],
  ['Note', (reading) => reading.note],
  ['Proxy', (reading) => formatBoolean(reading.isProxy)],
  ['Entered by', (reading) => reading.enteredByName],
];

// Excel splits on semicolons in some locales, so a cell that contains one is quoted as well.
const CSV_OPTIONS = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\r\n]/ };

function formatBoolean(value) {
  return value ? 'Yes' : 'No';
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsvHeader() {
  return stringify([COLUMNS.map(([title]) => title)], { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRows(readings, timezone) {
  const rows = readings.map((reading) => COLUMNS.map(([, getCell]) => getCell(reading, timezone)));
  return stringify(rows, CSV_OPTIONS);
}
