import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRESQL_PORT = 5432;

/** Forwards a loopback port to `targetUrl`, so that a test can interrupt a shared service. */
export const startTcpProxy = async (context, targetUrl) => {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  const proxy = createServer((socket) => {
    const upstream = connect(port || POSTGRESQL_PORT, hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => {
      sockets.delete(socket);
      upstream.destroy();
    });
  });

  const listenOnPort = (proxyPort) => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;

  const startOutage = () => {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  };
  context.after(startOutage);

  return {
    url: url.href,
    startOutage,
    endOutage: () => listenOnPort(Number(url.port)),
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
};
