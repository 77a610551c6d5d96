import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { listen } from '../../../src/http/httpServer.js';

const DEFAULT_MYSQL_PORT = 3306;

/**
 * Forwards a loopback port to the service at `targetUrl` until the test ends. To a client of `url`,
 * `stop` and `start` look like an outage and a restart of that service.
 */
export async function startTcpProxy(targetUrl) {
  const { hostname, port: targetPort } = new URL(targetUrl);
  const sockets = new Set();
  const proxyServer = createServer({ noDelay: true }, (socket) => {
    const target = connect({
      host: hostname,
      port: targetPort || DEFAULT_MYSQL_PORT,
      noDelay: true,
    });
    sockets.add(socket);
    pipeline(socket, target, socket, () => sockets.delete(socket));
  });
  const port = await listen(proxyServer, '127.0.0.1', 0);

  function stop() {
    proxyServer.close();
    sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(stop);
  const url = Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href;
  return { url, stop, start: () => listen(proxyServer, '127.0.0.1', port) };
}
