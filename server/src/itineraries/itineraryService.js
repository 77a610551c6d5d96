import { getViewablePerson } from '../access/access.js';
import { assertDateRange } from '../dateRange.js';
import { ApiError, assertFound } from '../errors.js';
import { createPage, decodeCursor } from '../http/paging.js';
import { insertIfAbsent } from '../sync/insertIfAbsent.js';
import { capUpdatedAt, isStaleWrite } from '../sync/lastWriteWins.js';

const MAX_DAY_COUNT = 90;

/** Returns the editable fields of `input`, validated and trimmed. */
function parseValues({ place, startDate, endDate, purpose = '', highRisk = false }) {
  assertDateRange({ from: startDate, to: endDate, maxDayCount: MAX_DAY_COUNT, field: 'endDate' });
  return { place: place.trim(), startDate, endDate, purpose: purpose.trim(), highRisk };
}

async function lockOwnItinerary(transaction, caller, id) {
  const itinerary = await transaction.itineraries.lockById(caller.orgId, id);
  if (assertFound(itinerary, 'Itinerary', id).personId !== caller.personId) {
    throw new ApiError('out_of_scope', `Itinerary ${id} belongs to another person`);
  }
  return itinerary;
}

export function createItineraryService({ repositories, runInTransaction, clock }) {
  async function listItineraries(caller, { personId = caller.personId, from, to, cursor, limit }) {
    if (personId !== caller.personId) await getViewablePerson(repositories, caller, personId);
    if (from && to) assertDateRange({ from, to, field: 'to' });

    const sortKey = decodeCursor(cursor, ['date', 'id']);
    const itineraries = await repositories.itineraries.listByPerson(caller.orgId, personId, {
      from,
      to,
      after: sortKey && { endDate: sortKey[0], id: sortKey[1] },
      limit: limit + 1,
    });
    return createPage(itineraries, limit, ({ endDate, id }) => [endDate, id]);
  }

  function updateItinerary(caller, id, input) {
    return runInTransaction(async (transaction) => {
      const itinerary = await lockOwnItinerary(transaction, caller, id);
      if (isStaleWrite(itinerary, input.updatedAt)) return itinerary;

      const changes = {
        ...parseValues({ ...itinerary, ...input }),
        updatedAt: capUpdatedAt(input.updatedAt, clock.now()),
      };
      await transaction.itineraries.update(caller.orgId, id, changes);
      return { ...itinerary, ...changes };
    });
  }

  /** Creates the itinerary, or applies `input` as an edit when its id exists. */
  async function saveItinerary(caller, input) {
    const { id, updatedAt } = input;
    const now = clock.now();
    const values = parseValues(input);
    const itinerary = {
      id,
      orgId: caller.orgId,
      personId: caller.personId,
      ...values,
      deleted: false,
      createdAt: now,
      updatedAt: capUpdatedAt(updatedAt, now),
    };
    if (await insertIfAbsent(() => repositories.itineraries.insert(itinerary))) {
      return { isCreated: true, itinerary };
    }

    const storedItinerary = await repositories.itineraries.findById(caller.orgId, id);
    if (storedItinerary?.personId !== caller.personId) {
      throw new ApiError('id_conflict', `Itinerary id ${id} belongs to another record`);
    }
    return {
      isCreated: false,
      itinerary: await updateItinerary(caller, id, { ...values, updatedAt }),
    };
  }

  function deleteItinerary(caller, id) {
    return runInTransaction(async (transaction) => {
      await lockOwnItinerary(transaction, caller, id);
      // The row remains only to make the deletion final, so the person's text is erased.
      await transaction.itineraries.update(caller.orgId, id, {
        deleted: true,
        place: '',
        purpose: '',
      });
    });
  }

  return { listItineraries, saveItinerary, updateItinerary, deleteItinerary };
}
