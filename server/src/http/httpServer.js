import { once } from 'node:events';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Starts `server` and returns its port, which the system chooses when `port` is 0. */
export async function listen(server, host, port) {
  await once(server.listen(port, host), 'listening');
  return server.address().port;
}

/** Stops accepting connections, and closes each open one once its response has been sent. */
export async function closeServer(server) {
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
