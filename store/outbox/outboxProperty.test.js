import { randomUUID } from 'node:crypto';

import { array, assert, asyncProperty, constantFrom, integer, nat, record } from 'fast-check';

import { setUpTestServer } from '../../test/renderApp';
import { dropResponse, startTestPhone } from '../../test/startTestPhone';
import { selectUnsentEntries } from './outboxSlice';
import { syncOutbox } from './outboxThunks';
import { deleteReading, saveReading } from './readingThunks';

const SEED = 20260310;
const RUN_COUNT = 30;

const server = setUpTestServer();

// `savedReadings` is the model: what the user last saved and has not deleted.
const STEPS = {
  async create({ phone, savedReadings, valueC }) {
    const values = { id: randomUUID(), method: 'ear', valueC };
    savedReadings.push(await phone.dispatch(saveReading({ values })));
  },
  async edit({ phone, savedReadings, index, valueC }) {
    const editedReading = savedReadings[index];
    if (!editedReading) return;
    savedReadings[index] = await phone.dispatch(saveReading({ values: { valueC }, editedReading }));
  },
  async delete({ phone, savedReadings, index }) {
    const [reading] = savedReadings.splice(index, 1);
    if (reading) await phone.dispatch(deleteReading(reading));
  },
  loseNextResponse: ({ phone }) => phone.interceptNextRequest(dropResponse),
  toggleConnection: ({ phone }) => phone.device.setOnline(!phone.device.isOnline),
  sync: ({ phone }) => phone.dispatch(syncOutbox()),
  restart: ({ phone }) => phone.restart(),
};

const stepArbitrary = record({
  name: constantFrom('create', 'edit', ...Object.keys(STEPS)),
  index: nat({ max: 2 }),
  valueC: integer({ min: 340, max: 420 }).map((tenths) => tenths / 10),
});

const getValuesById = (readings) =>
  Object.fromEntries(readings.map(({ id, valueC }) => [id, valueC]));

const drainOutbox = async (phone) => {
  await phone.device.setOnline(true);
  while (phone.select(selectUnsentEntries).some(({ status }) => status === 'pending')) {
    await phone.dispatch(syncOutbox());
  }
};

test('the server ends with exactly what the user last saved', () =>
  assert(
    asyncProperty(array(stepArbitrary, { minLength: 8, maxLength: 25 }), async (steps) => {
      const { people } = await server.createOrganisation({ people: { mei: {} } });
      const phone = await startTestPhone(server, people.mei);
      const savedReadings = [];
      try {
        for (const step of steps) await STEPS[step.name]({ phone, savedReadings, ...step });
        await drainOutbox(phone);

        const { items } = await server.as(people.mei).get('/readings');
        expect(getValuesById(items)).toEqual(getValuesById(savedReadings));
      } finally {
        phone.stop();
      }
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  ));
