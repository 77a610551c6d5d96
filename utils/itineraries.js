import { z } from 'zod';

import { MAX_ITINERARY_DAYS, MAX_PLACE_LENGTH, MAX_PURPOSE_LENGTH } from '../data/limits';
import { coversDate } from './dates';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  refineDateRange,
} from './fieldSchemas';

export const itinerarySchema = refineDateRange(
  z.object({
    place: createRequiredTextSchema(MAX_PLACE_LENGTH, 'Enter a place.'),
    startDate: z.string(),
    endDate: z.string(),
    purpose: createOptionalTextSchema(MAX_PURPOSE_LENGTH),
    highRisk: z.boolean(),
  }),
  { startField: 'startDate', endField: 'endDate', maxDayCount: MAX_ITINERARY_DAYS },
);

/** Splits itineraries into current and upcoming ones, soonest first, and past ones, latest first. */
export const groupItineraries = (itineraries, today) => {
  const byStartDate = [...itineraries].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  const past = itineraries
    .filter(({ endDate }) => endDate < today)
    .sort((first, second) => second.endDate.localeCompare(first.endDate));

  return [
    { key: 'current', title: 'Now', items: byStartDate.filter((item) => coversDate(item, today)) },
    {
      key: 'upcoming',
      title: 'Upcoming',
      items: byStartDate.filter((item) => item.startDate > today),
    },
    { key: 'past', title: 'Past', items: past },
  ].filter(({ items }) => items.length > 0);
};
