// toLocaleString would build a new formatter, which on Hermes is a native object, on every call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** Counts Unicode code points, as the server's length limits do. */
export const countCharacters = (text) => [...text].length;

/** "4,538" */
export const formatNumber = (number) => NUMBER_FORMAT.format(number);

/** "1 reading", "4,538 readings" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatPeopleCount = (count) => formatCount(count, 'person', 'people');

/** Joins the non-empty parts of a subtitle: "07:42 · Ear" */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
