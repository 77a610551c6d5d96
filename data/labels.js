export const ROLE_LABELS = {
  member: 'Member',
  groupAdmin: 'Group administrator',
  chiefAdmin: 'Chief administrator',
};

export const METHOD_LABELS = { forehead: 'Forehead', ear: 'Ear', oral: 'Oral', armpit: 'Armpit' };

export const SYMPTOM_LABELS = {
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

export const ORGANISATION_TYPE_LABELS = { school: 'School', company: 'Company', other: 'Other' };

export const ABSENCE_REASON_LABELS = { sick: 'Sick', other: 'Other' };

/** Converts a label table to the options of a segmented control or option sheet. */
export const createOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
