import { groupItineraries, itinerarySchema } from './itineraries';

const createItinerary = (startDate, endDate) => ({
  place: 'Leeds',
  startDate,
  endDate,
  purpose: '',
  highRisk: false,
});

const listErrors = (values) =>
  itinerarySchema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];

test('refuses an end date before the start date', () => {
  expect(listErrors(createItinerary('2027-01-12', '2027-01-11'))).toEqual([
    'The end date can’t be before the start date.',
  ]);
});

test('accepts a span of 90 days', () => {
  expect(listErrors(createItinerary('2027-01-01', '2027-03-31'))).toEqual([]);
});

test('refuses a span of 91 days', () => {
  expect(listErrors(createItinerary('2027-01-01', '2027-04-01'))).toEqual([
    'Choose 90 days or fewer.',
  ]);
});

test('counts an emoji as one character of the place', () => {
  const itinerary = { ...createItinerary('2027-01-12', '2027-01-12'), place: '🏊'.repeat(100) };
  expect(listErrors(itinerary)).toEqual([]);
});

test('lists current, then the soonest upcoming, then the latest past itineraries', () => {
  const expected = [
    createItinerary('2027-01-10', '2027-01-12'),
    createItinerary('2027-01-13', '2027-02-20'),
    createItinerary('2027-02-01', '2027-02-02'),
    createItinerary('2027-01-09', '2027-01-11'),
    createItinerary('2026-12-01', '2026-12-02'),
  ];
  const sections = groupItineraries([...expected].reverse(), '2027-01-12');
  expect(sections.flatMap(({ items }) => items)).toEqual(expected);
});
