import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { setUpTestServer } from '../../test/renderApp';
import { dropResponse, startTestPhone } from '../../test/startTestPhone';
import { selectSessionStatus } from '../session/sessionSlice';
import { signOut } from '../session/sessionThunks';
import { selectUnsentEntries } from './outboxSlice';
import { getRetryDelayMs } from './outboxSync';
import { enqueueSave, syncOutbox } from './outboxThunks';
import { deleteReading, saveReading } from './readingThunks';

const server = setUpTestServer();
let people;
let phone;

beforeEach(async () => {
  ({ people } = await server.createOrganisation({ people: { mei: {}, ben: {} } }));
  phone = await startTestPhone(server, people.mei);
});

afterEach(() => phone.stop());

const createReading = (valueC) =>
  phone.dispatch(saveReading({ values: { id: randomUUID(), method: 'ear', valueC } }));

const editReading = (editedReading, valueC) =>
  phone.dispatch(saveReading({ values: { valueC }, editedReading }));

const restoreConnection = async () => {
  await phone.device.setOnline(true);
  await phone.dispatch(syncOutbox());
};

const listStoredReadings = async () => (await server.as(people.chief).get('/readings')).items;

const listStoredValues = async () => (await listStoredReadings()).map(({ valueC }) => valueC);

describe('sending', () => {
  test('stores one reading when the response is lost and the request is retried', async () => {
    phone.interceptNextRequest(dropResponse);

    await createReading(36.5);

    await waitFor(() => expect(phone.select(selectUnsentEntries)).toEqual([]), { timeout: 10_000 });
    expect(await listStoredValues()).toEqual([36.5]);
  });

  test('stores the edited value when the response to the creation was lost', async () => {
    phone.interceptNextRequest(dropResponse);
    const reading = await createReading(36.5);

    await editReading(reading, 36.9);
    await phone.dispatch(syncOutbox());

    expect(await listStoredValues()).toEqual([36.9]);
  });

  test('stores an edit made while the creation is in flight', async () => {
    await phone.device.setOnline(false);
    const reading = await createReading(36.5);
    await phone.dispatch(syncOutbox());
    phone.interceptNextRequest(async (config, sendHttpRequest) => {
      await editReading(reading, 38.1);
      return sendHttpRequest(config);
    });

    await restoreConnection();
    await phone.dispatch(syncOutbox());

    expect(await listStoredValues()).toEqual([38.1]);
  });

  test('stores nothing for a reading created, edited and deleted while offline', async () => {
    await phone.device.setOnline(false);
    await phone.dispatch(deleteReading(await editReading(await createReading(36.5), 36.9)));

    await restoreConnection();

    expect(await listStoredValues()).toEqual([]);
    expect(phone.select(selectUnsentEntries)).toEqual([]);
  });

  test('dates a reading by the day it was recorded, not the day it was sent', async () => {
    await phone.device.setOnline(false);
    await createReading(36.5);

    await server.setClock('2026-03-11T07:00:00Z');
    await restoreConnection();

    expect(await listStoredReadings()).toMatchObject([{ localDate: '2026-03-10' }]);
  });

  test('keeps an entry pending when a Wi-Fi sign-in page answers 200', async () => {
    phone.services.httpAdapter.mockResolvedValue({ status: 200, headers: {}, data: '<html>' });

    await createReading(36.5);
    await phone.dispatch(syncOutbox());

    expect(phone.select(selectUnsentEntries)).toMatchObject([{ status: 'pending' }]);
  });

  test('sends later entries while an earlier one gets a server error', async () => {
    const sendHttpRequest = phone.services.httpAdapter.getMockImplementation();
    const serverError = { status: 500, headers: {}, data: { code: 'internal_error' } };
    phone.services.httpAdapter.mockImplementation(async (config) =>
      config.data?.includes('"valueC":36.1') ? serverError : sendHttpRequest(config),
    );

    await createReading(36.1);
    await createReading(36.2);
    await phone.dispatch(syncOutbox());

    expect(await listStoredValues()).toEqual([36.2]);
  });

  test('keeps a refused entry with the reason', async () => {
    const reading = await createReading(36.5);
    await phone.dispatch(syncOutbox());
    await server.setClock('2026-03-11T09:00:00Z');

    await editReading(reading, 36.9);
    await phone.dispatch(syncOutbox());

    expect(phone.select(selectUnsentEntries)).toMatchObject([
      { status: 'rejected', errorCode: 'edit_window_expired', record: { valueC: 36.9 } },
    ]);
  });

  test('caps the retry delay at one minute', () => {
    expect([1, 2, 3, 50].map(getRetryDelayMs)).toEqual([1_000, 2_000, 4_000, 60_000]);
  });

  test('keeps the later edit of an itinerary when two phones sync in the opposite order', async () => {
    const itinerary = { id: randomUUID(), startDate: '2026-03-12', endDate: '2026-03-13' };
    const otherPhone = await startTestPhone(server, people.mei);
    await phone.device.setOnline(false);
    await phone.dispatch(enqueueSave('itinerary', { ...itinerary, place: 'Earlier' }));
    await server.setClock('2026-03-10T07:50:00Z');
    await otherPhone.dispatch(enqueueSave('itinerary', { ...itinerary, place: 'Later' }));
    await otherPhone.dispatch(syncOutbox());
    otherPhone.stop();

    await restoreConnection();

    expect((await server.as(people.mei).get('/itineraries')).items).toMatchObject([
      { place: 'Later' },
    ]);
  });
});

describe('after a sign-out with an unsent reading', () => {
  beforeEach(async () => {
    await phone.device.setOnline(false);
    await createReading(36.5);
    await phone.dispatch(signOut());
    await restoreConnection();
  });

  test('the next person neither sees nor sends it', async () => {
    await phone.signInAs(people.ben);
    await phone.dispatch(syncOutbox());

    expect(phone.select(selectUnsentEntries)).toEqual([]);
    expect(await listStoredReadings()).toEqual([]);
  });

  test('it is sent when its owner signs in again', async () => {
    await phone.signInAs(people.ben);
    await phone.restart();
    await phone.signInAs(people.mei);

    await waitFor(async () =>
      expect(await listStoredReadings()).toMatchObject([{ personId: people.mei.id }]),
    );
  });

  test('no profile or cached result remains in storage', () => {
    const { items } = phone.services.storage;

    expect(JSON.parse(items.get('persist:session')).me).toBe('null');
    expect(JSON.parse(items.get('persist:cache')).queries).toBe('{}');
  });
});

describe('storage failures', () => {
  test('a failed write rejects the save and queues nothing', async () => {
    const { setItem } = phone.services.storage;
    await phone.device.setOnline(false);
    setItem.mockImplementation(async (key) => {
      if (key === 'persist:outbox') throw new Error('Disk full');
    });

    await expect(createReading(36.5)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(phone.select(selectUnsentEntries)).toEqual([]);
  });

  test('stored entries survive a failed read at launch', async () => {
    const { getItem } = phone.services.storage;
    const readItem = getItem.getMockImplementation();
    await phone.device.setOnline(false);
    await createReading(36.5);
    getItem.mockRejectedValue(new Error('Database locked'));
    await phone.restart();
    expect(phone.select(selectSessionStatus)).toBe('storageUnreadable');

    getItem.mockImplementation(readItem);
    await phone.restart();

    expect(phone.select((state) => state.outbox.entries)).toMatchObject([
      { record: { valueC: 36.5 } },
    ]);
  });
});
