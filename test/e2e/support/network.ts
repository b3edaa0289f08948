import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export async function listenOnFreePort(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** For a child process that takes its port as an argument. */
export async function getFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return String(port);
}

/**
 * One device's link to the API. Cutting it also drops WebSockets and leaves the preview's own
 * files reachable, as an installed app's are; the browser's offline mode does neither.
 */
export async function startApiProxy(apiUrl: string) {
  const { hostname, port } = new URL(apiUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer((socket) => {
    if (!isConnected) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  });

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  function close() {
    setConnected(false);
    server.close();
  }

  return { url: `http://127.0.0.1:${await listenOnFreePort(server)}`, setConnected, close };
}
