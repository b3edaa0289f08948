/** In-memory sockets. They stay connecting until a test calls `accept`, `emit` or `close`. */
export function createFakeSockets() {
  const openSockets = new Set();
  const forEachSocket = (callback) => [...openSockets].forEach(callback);
  return {
    openSocket(options) {
      openSockets.add(options);
      return () => void openSockets.delete(options);
    },
    listAccessTokens: () => [...openSockets].map((socket) => socket.accessToken),
    accept: () => forEachSocket((socket) => socket.onOpen()),
    emit: (event) => forEachSocket((socket) => socket.onEvent(event)),
    close: ({ isRefused = false } = {}) => forEachSocket((socket) => socket.onClose(isRefused)),
  };
}
