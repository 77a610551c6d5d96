import { getDayStatus, listRecentDays } from './dayStatus';

const TODAY = '2026-03-10';
const GROUP = { id: 'a', dailyDeadline: '08:30', measurementWeekdays: [1, 2, 3, 4, 5] };
const ME = { group: GROUP, administeredGroups: [], organisation: { timezone: 'Europe/Rome' } };

const createReading = (valueC, localDate = TODAY) => ({
  valueC,
  localDate,
  isFever: valueC >= 37.5,
});

const getStatus = (overrides) =>
  getDayStatus({ me: ME, today: TODAY, readings: [], isLoaded: true, ...overrides });

describe('getDayStatus', () => {
  it('has the deadline in the organisation’s timezone until there is a reading today', () => {
    expect(getStatus({ readings: [createReading(36.5, '2026-03-09')] })).toMatchObject({
      measurementStatus: 'unmeasured',
      deadlineAt: '2026-03-10T07:30:00.000Z',
      previousReading: { valueC: 36.5 },
    });
  });

  it('keeps a fever that a normal reading followed', () => {
    expect(getStatus({ readings: [createReading(36.8), createReading(38.4)] })).toMatchObject({
      latestReading: { valueC: 36.8 },
      highestFeverReading: { valueC: 38.4 },
    });
  });

  it('has no deadline on a day that is not a measurement weekday', () => {
    expect(getStatus({ today: '2026-03-15' })).toMatchObject({
      measurementStatus: 'notRequired',
      deadlineAt: null,
    });
  });

  it('has no deadline for the group’s own administrator', () => {
    expect(getStatus({ me: { ...ME, administeredGroups: [GROUP] } }).deadlineAt).toBeNull();
  });

  it.each([
    [TODAY, 'absent'],
    ['2026-03-09', 'unmeasured'],
  ])('with a cached absence that ends on %s is %s', (endDate, expectedStatus) => {
    const myStatus = { absence: { startDate: '2026-03-08', endDate } };
    expect(getStatus({ myStatus }).measurementStatus).toBe(expectedStatus);
  });

  it('is unknown before the readings have loaded', () => {
    expect(getStatus({ isLoaded: false }).measurementStatus).toBe('unknown');
  });

  it('drops a reminder once there is a reading', () => {
    const myStatus = { remindedAt: '2026-03-10T07:00:00Z' };
    expect(getStatus({ myStatus, readings: [createReading(36.5)] }).remindedAt).toBeNull();
  });

  it('drops a cached reminder from an earlier day', () => {
    expect(getStatus({ myStatus: { remindedAt: '2026-03-09T07:00:00Z' } }).remindedAt).toBeNull();
  });
});

describe('listRecentDays', () => {
  it('gives the highest value of each of 7 days, with gaps', () => {
    const readings = [createReading(36.8), createReading(38.4), createReading(36.1, '2026-03-04')];
    const values = listRecentDays(readings, TODAY).map((day) => day.highestReading?.valueC ?? null);
    expect(values).toEqual([36.1, null, null, null, null, null, 38.4]);
  });
});
