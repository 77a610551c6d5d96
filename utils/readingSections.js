import { formatDayHeading } from './dateFormat';

/** Groups `readings`, given newest first, into one list section per localDate. */
export const groupReadingsByDate = (readings, today) => {
  const sectionsByDate = new Map();
  for (const reading of readings) {
    const date = reading.localDate;
    if (!sectionsByDate.has(date)) {
      sectionsByDate.set(date, { key: date, title: formatDayHeading(date, today), items: [] });
    }
    sectionsByDate.get(date).items.push(reading);
  }
  return [...sectionsByDate.values()];
};
