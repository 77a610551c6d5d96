import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/auth/passwords.js';
import { addDays, addMilliseconds, DAY_MS, getInstant, getLocalDate } from '../../src/dates.js';
import { invitePeople } from '../../src/invitations/invitePeople.js';
import { createOrganisation } from '../scenario.js';
import { ABSENCES, ANNOUNCEMENTS, ITINERARIES } from './demoEvents.js';
import { DEMO_GROUPS, DEMO_PEOPLE } from './demoPeople.js';
import { getFraction, HISTORY_DAY_COUNT, storeDemoReadings } from './demoReadings.js';

const DEMO_PASSWORD = 'riverside';

export const DEMO_LOGINS = [
  ['mei', 'member of Class 7B'],
  ['daniel', 'group administrator of Classes 7B and 8A'],
  ['chief', 'chief administrator'],
].map(([key, description]) => ({
  label: `${DEMO_PEOPLE[key].name}, ${description}`,
  email: DEMO_PEOPLE[key].email,
  password: DEMO_PASSWORD,
}));

/** Converts an event's person key and day offsets to a record. */
function createDatedRecord({ person, startDay, endDay, ...fields }, people, today) {
  return {
    id: randomUUID(),
    orgId: people[person].orgId,
    personId: people[person].id,
    startDate: addDays(today, startDay),
    endDate: addDays(today, endDay),
    ...fields,
  };
}

async function storeAnnouncement(
  transaction,
  { organisation, people },
  announcement,
  { today, now },
) {
  const { title, body, day, readShare, pinned = false, status = 'published' } = announcement;
  const id = randomUUID();
  const createdAt = getInstant(addDays(today, day), '15:30', organisation.timezone);
  await transaction.announcements.insert({
    id,
    orgId: organisation.id,
    authorId: people.chief.id,
    title,
    body,
    pinned,
    status,
    publishedAt: status === 'published' ? createdAt : null,
    deleted: false,
    createdAt,
    updatedAt: createdAt,
  });

  // The member's test login has the recent announcements unread.
  const readers = Object.values(people).filter(
    (person) =>
      person.password &&
      (person === people.mei ? readShare === 1 : getFraction(person.name, title) < readShare),
  );
  for (const reader of readers) {
    await transaction.announcements.markRead({
      announcementId: id,
      personId: reader.id,
      readAt: now,
    });
  }
}

/** Stores Riverside School in one transaction, dated relative to today in `timezone`. */
export async function seedDemo(
  { runInTransaction, clock },
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const now = clock.now();
  const today = getLocalDate(now, timezone);
  const createdAt = addMilliseconds(now, -(HISTORY_DAY_COUNT + 1) * DAY_MS);
  const passwordHash = await hashPassword(DEMO_PASSWORD);

  await runInTransaction(async (transaction) => {
    const school = await createOrganisation(
      { runInTransaction: (operation) => operation(transaction), clock: { now: () => createdAt } },
      {
        name: 'Riverside School',
        type: 'school',
        timezone,
        groups: DEMO_GROUPS,
        people: DEMO_PEOPLE,
      },
    );
    const { people } = school;

    for (const { email } of DEMO_LOGINS) {
      const account = await transaction.accounts.findByEmail(email);
      await transaction.accounts.update(account.id, { passwordHash });
    }
    const invitedPeople = Object.values(people).filter(({ status }) => status === 'invited');
    await invitePeople(transaction, invitedPeople, { now, invitedById: people.chief.id });

    await storeDemoReadings(transaction, school, { today, now });
    for (const absence of ABSENCES) {
      await transaction.absences.insert(createDatedRecord(absence, people, today));
    }
    for (const itinerary of ITINERARIES) {
      const record = createDatedRecord(itinerary, people, today);
      await transaction.itineraries.insert({
        ...record,
        deleted: false,
        createdAt,
        updatedAt: createdAt,
      });
    }
    for (const announcement of ANNOUNCEMENTS) {
      await storeAnnouncement(transaction, school, announcement, { today, now });
    }
  });
}
