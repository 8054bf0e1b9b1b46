import { Buffer } from "buffer";

import { RELAY_URL } from "../server-urls";

const GAME_IP = "192.168.1.20";
const ANNOUNCEMENT_INTERVAL_MS = 10_000;

/** Gets the simulator's mDNS responses from the relay, as if from GAME_IP. */
export function createMdnsStandIn(gameNotFound, logger) {
  function openSocket(onDatagram) {
    let isClosed = false;

    async function receiveResponse(requestOptions) {
      try {
        const response = await fetch(`${RELAY_URL}/mdns`, requestOptions);
        const bytes = Buffer.from(await response.arrayBuffer());
        if (!isClosed && !gameNotFound.isActive()) {
          onDatagram({ bytes, ip: GAME_IP });
        }
      } catch (error) {
        logger.logError("mdns", error.message);
      }
    }

    function close() {
      isClosed = true;
    }

    return { receiveResponse, close };
  }

  function listen(onDatagram) {
    const { receiveResponse, close } = openSocket(onDatagram);
    const intervalId = setInterval(receiveResponse, ANNOUNCEMENT_INTERVAL_MS);
    receiveResponse();
    return () => {
      clearInterval(intervalId);
      close();
    };
  }

  function openQuerySocket(onDatagram) {
    const { receiveResponse, close } = openSocket(onDatagram);
    function sendQuery(bytes, ip) {
      if (ip === GAME_IP) {
        receiveResponse({ method: "POST", body: bytes });
      }
    }
    return { sendQuery, close };
  }

  return { canListen: true, listen, openQuerySocket };
}
