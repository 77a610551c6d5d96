import { z } from 'zod';

import { MAX_GROUP_NAME_LENGTH } from '../data/limits';
import { createRequiredTextSchema, timeSchema } from './fieldSchemas';
import { formatPeopleCount, joinDetails } from './text';

/** In display order. Values are the API's weekday numbers. */
export const WEEKDAYS = [
  { value: 1, label: 'Monday' },
  { value: 2, label: 'Tuesday' },
  { value: 3, label: 'Wednesday' },
  { value: 4, label: 'Thursday' },
  { value: 5, label: 'Friday' },
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
].map((weekday) => ({ ...weekday, shortLabel: weekday.label.slice(0, 3) }));

export const DEFAULT_SCHEDULE = {
  dailyDeadline: '09:00',
  measurementWeekdays: [0, 1, 2, 3, 4, 5, 6],
};

export const scheduleSchema = z.object({
  dailyDeadline: timeSchema,
  measurementWeekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
});

export const groupSchema = scheduleSchema.extend({
  name: createRequiredTextSchema(MAX_GROUP_NAME_LENGTH, 'Enter a name.'),
  admins: z.array(z.object({ id: z.string(), name: z.string() })),
});

export const getGroupFormValues = (group) => {
  if (!group) return { name: '', admins: [], ...DEFAULT_SCHEDULE };
  const { name, admins, dailyDeadline, measurementWeekdays } = group;
  return { name, admins, dailyDeadline, measurementWeekdays };
};

export const createGroupInput = ({ admins, ...fields }) => ({
  ...fields,
  adminIds: admins.map(({ id }) => id),
});

/** Adds or removes `weekday`. The result is ascending, as the server returns it. */
export const toggleWeekday = (weekdays, weekday) =>
  weekdays.includes(weekday)
    ? weekdays.filter((value) => value !== weekday)
    : [...weekdays, weekday].sort();

/** "Every day", "Mon–Fri" or "Mon, Wed, Fri" */
export const formatWeekdays = (weekdays) => {
  const selectedDays = WEEKDAYS.filter(({ value }) => weekdays.includes(value));
  if (selectedDays.length === WEEKDAYS.length) return 'Every day';
  const labels = selectedDays.map(({ shortLabel }) => shortLabel);
  const daySpan = WEEKDAYS.indexOf(selectedDays.at(-1)) - WEEKDAYS.indexOf(selectedDays[0]) + 1;
  const isRange = labels.length > 2 && daySpan === labels.length;
  return isRange ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
};

/** "30 people · Mon–Fri by 08:30" */
export const describeGroup = ({ personCount, measurementWeekdays, dailyDeadline }) =>
  joinDetails(
    formatPeopleCount(personCount),
    `${formatWeekdays(measurementWeekdays)} by ${dailyDeadline}`,
  );
