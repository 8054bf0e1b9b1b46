import { Platform } from "react-native";
import dgram from "react-native-udp";

const MDNS_PORT = 5353;
const MDNS_GROUP_IP = "224.0.0.251";

/** Each `onDatagram` receives `{ bytes, ip }`, where `ip` is the source address. */
export function createMdnsService(logger) {
  function logError(error) {
    if (error) {
      logger.logError("mdns", error.message);
    }
  }

  function openSocket(port, onDatagram) {
    const socket = dgram.createSocket({ type: "udp4" });
    const listening = new Promise((resolve) =>
      socket.once("listening", resolve),
    );
    let isClosed = false;
    socket.on("error", logError);
    socket.on("message", (bytes, { address }) =>
      onDatagram({ bytes, ip: address }),
    );
    socket.bind(port);

    return {
      socket,
      async runWhenBound(task) {
        await listening;
        if (!isClosed) {
          task();
        }
      },
      close() {
        isClosed = true;
        socket.close();
      },
    };
  }

  /** Receives announcements and sends nothing. Returns a function that stops it. */
  function listen(onDatagram, onError) {
    const { socket, runWhenBound, close } = openSocket(MDNS_PORT, onDatagram);
    socket.on("error", onError);
    // addMembership() takes Android's multicast lock, and close() releases it.
    runWhenBound(() => socket.addMembership(MDNS_GROUP_IP));
    return () => {
      socket.off("error", onError);
      close();
    };
  }

  /** The game answers by unicast only to a query from a port other than 5353. */
  function openQuerySocket(onDatagram) {
    const { socket, runWhenBound, close } = openSocket(0, onDatagram);
    function sendQuery(bytes, ip) {
      runWhenBound(() =>
        socket.send(bytes, 0, bytes.length, MDNS_PORT, ip, logError),
      );
    }
    return { sendQuery, close };
  }

  // Multicast on iOS needs an entitlement from Apple.
  return { canListen: Platform.OS === "android", listen, openQuerySocket };
}
