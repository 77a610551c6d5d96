export const sortNewestFirst = (readings) =>
  [...readings].sort(
    (first, second) => Date.parse(second.measuredAt) - Date.parse(first.measuredAt),
  );

/** Summarises one person's readings of one day, given newest first. */
export const summariseReadings = (readings) => ({
  latestReading: readings[0] ?? null,
  highestReading: readings.reduce(
    (highest, reading) => (highest && highest.valueC >= reading.valueC ? highest : reading),
    null,
  ),
  hasFever: readings.some((reading) => reading.isFever),
});
