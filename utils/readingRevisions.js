import { METHOD_LABELS } from '../data/labels';
import { formatInlineInstant, formatSymptoms } from './readingDetails';
import { formatTemperature } from './temperature';
import { getChartStartDate } from './temperatureChart';
import { joinDetails } from './text';

const FIELD_FORMATTERS = {
  Temperature: ({ valueC, isFever }) => `${formatTemperature(valueC)}${isFever ? ' (fever)' : ''}`,
  Time: ({ measuredAt }, context) => formatInlineInstant(measuredAt, context),
  Method: ({ method }) => METHOD_LABELS[method],
  Symptoms: ({ symptoms }) => formatSymptoms([...symptoms].sort()) || 'none',
  Note: ({ note }) => (note ? `“${note}”` : 'none'),
};

const formatRevisionTitle = ({ action, changedById, changedByName }, viewerId) =>
  `${action === 'delete' ? 'Deleted' : 'Edited'} by ${changedById === viewerId ? 'you' : changedByName}`;

const listChanges = (previous, next, context) =>
  Object.entries(FIELD_FORMATTERS)
    .map(([label, formatField]) => ({
      label,
      before: formatField(previous, context),
      after: formatField(next, context),
    }))
    .filter(({ before, after }) => before !== after);

/**
 * Returns the revisions of a stored `reading`, newest first, each with a `title` and the `changes`
 * that it made.
 *
 * @param {object} context today, timezone and viewerId.
 */
export const describeRevisions = (reading, context) =>
  reading.revisions.map((revision, index) => {
    const { action, previous } = revision;
    const next = reading.revisions[index - 1]?.previous ?? reading;
    return {
      ...revision,
      title: formatRevisionTitle(revision, context.viewerId),
      changes: action === 'edit' ? listChanges(previous, next, context) : [],
    };
  });

/**
 * "Edited by Tom Nguyen · was 38.4 °C (fever)". It quotes the highest earlier value that differs
 * from the current one, so that further edits cannot hide a fever.
 */
export const summariseRevisions = (reading, context) => {
  const [highestVersion] = reading.revisions
    .map(({ previous }) => previous)
    .filter(({ valueC }) => valueC !== reading.valueC)
    .sort((first, second) => second.valueC - first.valueC);
  return joinDetails(
    formatRevisionTitle(reading.revisions[0], context.viewerId),
    highestVersion && `was ${FIELD_FORMATTERS.Temperature(highestVersion)}`,
  );
};

/** Lists the deleted readings and the edited ones of the chart's days, last changed first. */
export const listChangedReadings = (readings, deletedReadings, today) => {
  const startDate = getChartStartDate(today);
  const deletedIds = new Set(deletedReadings.map(({ id }) => id));
  const editedReadings = readings.filter(
    ({ id, isEdited, localDate }) => isEdited && localDate >= startDate && !deletedIds.has(id),
  );
  return [...editedReadings, ...deletedReadings].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
};
