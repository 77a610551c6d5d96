import { render, screen } from '@testing-library/react-native';

import App from '../App';
import { createTestServices } from './createTestServices';
import { resetTestServer, startTestServer } from './testServer';

// Only Date is faked, and it keeps advancing: requests to the server need real timers.
const REAL_TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

// React Native loads these on first use. With a cold Babel cache, that blocks the event loop for
// long enough to time out a request that is in flight.
const LAZY_COMPONENT_NAMES = [
  'ActivityIndicator',
  'FlatList',
  'KeyboardAvoidingView',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'Text',
  'TextInput',
];

const loadLazyComponents = () => {
  const reactNative = require('react-native');
  const { View, ScrollView } = reactNative.Animated;
  return [View, ScrollView, ...LAZY_COMPONENT_NAMES.map((name) => reactNative[name])];
};

/**
 * Registers hooks that run the in-memory server for the calling test file, and returns its client.
 * `setClock` moves both the server and the phone, and each test starts at TEST_NOW.
 */
export const setUpTestServer = () => {
  const server = {};
  loadLazyComponents();

  beforeAll(async () => {
    const client = await startTestServer({ storage: 'memory' });
    const setClock = async (instant) => {
      await client.setClock(instant);
      jest.setSystemTime(new Date(instant));
    };
    Object.assign(server, client, { setClock });
  });
  beforeEach(async () => {
    // Responses arrive at any moment, so updates outside act() are expected.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    jest.useFakeTimers({ advanceTimers: true, doNotFake: REAL_TIMER_APIS });
    await resetTestServer(server);
  });
  afterAll(async () => {
    jest.useRealTimers();
    await server.stop();
  });

  return server;
};

/**
 * Renders the whole app against `server`, signed in as `person` if one is given. The other options
 * are the initial device state of createTestServices. `configureServices(services)` runs before the
 * first render.
 */
export const renderApp = async (server, { person, configureServices, ...deviceState } = {}) => {
  const { services, device } = createTestServices({ apiUrl: server.apiUrl, ...deviceState });
  if (person) {
    const { refreshToken } = await server.signIn(person);
    services.secureStorage.items.set('refreshToken', refreshToken);
  }
  configureServices?.(services);
  render(<App services={services} />);

  /** Unmounts the app and renders it again with the same storage. */
  const restartApp = () => {
    screen.unmount();
    render(<App services={services} />);
  };

  return { services, device, restartApp };
};
