import { createHash, randomUUID } from 'node:crypto';
import { addDays, addMilliseconds, getInstant, MINUTE_MS } from '../../src/dates.js';
import { createRevision, evaluateValues } from '../../src/readings/readingRules.js';
import { isMeasurementDay } from '../../src/roster/rosterRules.js';
import { ABSENCES, FEVER_EPISODES, UNMEASURED_TODAY } from './demoEvents.js';
import { DEMO_PEOPLE } from './demoPeople.js';

export const HISTORY_DAY_COUNT = 30;
const DEACTIVATION_DAY = -10;
const METHODS = ['forehead', 'forehead', 'ear', 'oral', 'armpit'];

/** Returns a pseudo-random number in [0, 1) that depends only on `keys`. */
export function getFraction(...keys) {
  return createHash('sha256').update(keys.join()).digest().readUInt32BE() / 2 ** 32;
}

function findEpisodeReadings(key, day) {
  const episode = FEVER_EPISODES.find(({ person }) => person === key);
  return episode?.values[day - episode.startDay]?.map((valueC, index) => ({
    valueC,
    symptoms: episode.symptoms,
    note: index === 0 && day === Math.min(episode.startDay + 1, 0) ? (episode.note ?? '') : '',
  }));
}

function hasReading(key, day) {
  const { status = 'active', group } = DEMO_PEOPLE[key];
  if (status === 'invited' || (status === 'deactivated' && day >= DEACTIVATION_DAY)) return false;
  if (
    ABSENCES.some(
      ({ person, startDay, endDay }) => person === key && startDay <= day && day <= endDay,
    )
  ) {
    return false;
  }
  if (!key.startsWith('member'))
    return day < 0 ? getFraction(key, day) > 0.04 || day > -8 : !UNMEASURED_TODAY.includes(key);
  const missedShare = day === 0 && group === 'kitchen' ? 0.5 : 0.07;
  return getFraction(key, day) > missedShare;
}

function createNormalReading(key, day) {
  const tenths = 361 + getFraction(key, 'baseline') * 4 + getFraction(key, day, 'value') * 5;
  return { valueC: Math.round(tenths) / 10, symptoms: [], note: '' };
}

/** Returns an instant between 06:50 and 08:40, or before `now` when the morning is not over. */
function getMorningInstant(localDate, fraction, timezone, now) {
  const end = Math.min(getInstant(localDate, '08:40', timezone), now);
  const start = Math.max(end - 110 * MINUTE_MS, getInstant(localDate, '00:00', timezone));
  return new Date(start + (end - start) * fraction);
}

function findProxy(people, key, day) {
  const { role, group, hasAccount } = DEMO_PEOPLE[key];
  if (role || (hasAccount !== false && getFraction(key, day, 'proxy') > 0.08)) return undefined;
  const [adminKey] = Object.entries(DEMO_PEOPLE).find(
    ([, admin]) => admin.role && (admin.administers ?? [admin.group]).includes(group),
  );
  return people[adminKey];
}

function createDayReadings({ organisation, groups, people }, key, day, { today, now }) {
  const localDate = addDays(today, day);
  const episodeReadings = findEpisodeReadings(key, day);
  const isMeasured =
    isMeasurementDay(groups[DEMO_PEOPLE[key].group], localDate) && hasReading(key, day);
  const readings = episodeReadings ?? (isMeasured ? [createNormalReading(key, day)] : []);
  const person = people[key];
  const enteredBy = findProxy(people, key, day) ?? person;
  const method = METHODS[Math.floor(getFraction(enteredBy.name, 'method') * METHODS.length)];

  return readings.map((values, index) => {
    const fraction = (index + getFraction(key, day, 'time')) / readings.length;
    const measuredAt = getMorningInstant(localDate, fraction, organisation.timezone, now);
    return {
      id: randomUUID(),
      orgId: organisation.id,
      personId: person.id,
      groupId: person.groupId,
      ...evaluateValues({ ...values, method, measuredAt }, organisation, now),
      enteredById: enteredBy.id,
      enteredByRole: enteredBy.role,
      isProxy: enteredBy !== person,
      isEdited: false,
      deleted: false,
      createdAt: measuredAt,
      updatedAt: measuredAt,
    };
  });
}

/** Stores 30 days of readings, with one mistyped fever that was edited and one that was deleted. */
export async function storeDemoReadings(transaction, school, time) {
  const readings = [];
  for (let day = 1 - HISTORY_DAY_COUNT; day <= 0; day += 1) {
    const dayReadings = Object.keys(DEMO_PEOPLE).flatMap((key) =>
      createDayReadings(school, key, day, time),
    );
    await transaction.readings.insertMany(dayReadings);
    readings.push(...dayReadings);
  }

  const findYesterdayReading = (person) =>
    readings.find(
      ({ personId, localDate }) => personId === person.id && localDate === addDays(time.today, -1),
    );
  const mistypedFever = { valueC: 38.6, isFever: true };

  async function storeChange(previousReading, action, changes) {
    const { orgId, id, enteredById, createdAt } = previousReading;
    const updatedAt = addMilliseconds(createdAt, 3 * MINUTE_MS);
    await transaction.readings.update(orgId, id, { ...changes, updatedAt });
    await transaction.readingRevisions.insert(
      createRevision(previousReading, action, enteredById, updatedAt),
    );
  }

  await storeChange({ ...findYesterdayReading(school.people.ben), ...mistypedFever }, 'edit', {
    isEdited: true,
  });

  const duplicate = {
    ...findYesterdayReading(school.people.hana),
    ...mistypedFever,
    id: randomUUID(),
  };
  await transaction.readings.insertMany([duplicate]);
  await storeChange(duplicate, 'delete', { deleted: true });
}
