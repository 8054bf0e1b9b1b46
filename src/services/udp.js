import dgram from "react-native-udp";

// iOS never invokes the send callback when sendto() fails.
const SEND_TIMEOUT_MS = 1000;

/**
 * Sends datagrams on a socket that is bound on first use. Sends run one at a
 * time, because Android's thread pool can reorder concurrent ones.
 */
export function createUdpService(clock) {
  const waitingSends = [];
  let activeSend = null;
  let socket = null;

  function sendDatagram(bytes, { ip, port }) {
    return new Promise((resolve, reject) => {
      waitingSends.push({ bytes, ip, port, resolve, reject });
      startNextSend();
    });
  }

  /** Rejects the waiting sends, and closes the socket after the active one. */
  function discardSocket() {
    for (const send of waitingSends.splice(0)) {
      send.reject(createSendError(send, "was canceled: socket discarded"));
    }
    if (activeSend) {
      activeSend.shouldCloseSocket = true;
    } else {
      closeSocket();
    }
  }

  function startNextSend() {
    if (activeSend || waitingSends.length === 0) {
      return;
    }
    const send = waitingSends.shift();
    activeSend = send;
    send.timeoutId = clock.setTimeout(() => {
      const reason = `timed out after ${SEND_TIMEOUT_MS} ms`;
      settleSend(send, createSendError(send, reason));
    }, SEND_TIMEOUT_MS);

    if (socket) {
      writeDatagram(send);
    } else {
      bindSocket().then(
        () => writeDatagram(send),
        (error) => failSend(send, error),
      );
    }
  }

  function bindSocket() {
    return new Promise((resolve, reject) => {
      socket = dgram.createSocket({ type: "udp4" });
      // Never removed: close() can emit "error" too, which throws if unhandled.
      socket.on("error", reject);
      socket.once("listening", resolve);
      socket.bind(0);
    });
  }

  function writeDatagram(send) {
    // A bind can complete after its send has timed out.
    if (send !== activeSend) {
      return;
    }
    const { bytes, ip, port } = send;
    try {
      // react-native-udp does not support Node's form without offset and length.
      socket.send(bytes, 0, bytes.length, port, ip, (error) =>
        error ? failSend(send, error) : settleSend(send, null),
      );
    } catch (error) {
      failSend(send, error);
    }
  }

  // Android's errors are plain { message } objects, so each one is wrapped.
  function failSend(send, { message }) {
    settleSend(send, createSendError(send, `failed: ${message}`));
  }

  function settleSend(send, error) {
    if (send !== activeSend) {
      return;
    }
    activeSend = null;
    clock.clearTimeout(send.timeoutId);
    if (error) {
      send.reject(error);
    } else {
      send.resolve();
    }
    if (error || send.shouldCloseSocket) {
      closeSocket();
    }
    startNextSend();
  }

  function closeSocket() {
    socket?.close();
    socket = null;
  }

  return { sendDatagram, discardSocket };
}

function createSendError({ ip, port }, reason) {
  return new Error(`UDP send to ${ip}:${port} ${reason}`);
}
