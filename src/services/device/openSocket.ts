import { io } from 'socket.io-client';

import type { SocketOptions } from '../socket';

export function openSocket(options: SocketOptions): () => void {
  const { origin, pathname } = new URL(options.apiBaseUrl);
  const socket = io(origin, {
    // socket.io would read a path in the address as a namespace.
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: { token: options.accessToken },
    // The caller reconnects, because each attempt needs a current token.
    reconnection: false,
    forceNew: true,
  });
  socket.on('connect', options.onOpen);
  socket.onAny((event: string) => options.onEvent(event));
  socket.on('disconnect', () => options.onClose(false));
  // Only the server's refusal carries `data`; a transport error does not.
  socket.on('connect_error', (error) => options.onClose('data' in error));
  return () => void socket.off().offAny().disconnect();
}
