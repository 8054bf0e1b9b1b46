/** Records queries and sends nothing. A test delivers each response. */
export function createFakeMdns(canListen) {
  const groupListeners = new Set();
  const queryListeners = new Set();
  const queries = [];

  return {
    canListen,
    listen(onDatagram) {
      groupListeners.add(onDatagram);
      return () => groupListeners.delete(onDatagram);
    },
    openQuerySocket(onDatagram) {
      queryListeners.add(onDatagram);
      return {
        sendQuery: (bytes, ip) =>
          queries.push({ bytes, ip, sentAt: performance.now() }),
        close: () => queryListeners.delete(onDatagram),
      };
    },

    queries,
    getOpenSocketCount: () => groupListeners.size + queryListeners.size,
    announce(bytes, ip = "192.168.1.20") {
      groupListeners.forEach((listener) => listener({ bytes, ip }));
    },
    answerQuery(bytes, ip = "192.168.1.20") {
      queryListeners.forEach((listener) => listener({ bytes, ip }));
    },
  };
}
