import { createSerialQueue } from "../../src/utils/serial-queue";
import { RELAY_URL } from "../server-urls";

/** Sends each datagram through the relay, to 127.0.0.1 regardless of its `ip`. */
export function createUdpStandIn(sendFailure) {
  const enqueueTask = createSerialQueue();

  async function postDatagram(bytes, { ip, port }) {
    if (sendFailure.isActive()) {
      throw new Error(`Simulated failure of a UDP send to ${ip}:${port}`);
    }
    const response = await fetch(`${RELAY_URL}/udp?port=${port}`, {
      method: "POST",
      body: bytes,
    });
    if (!response.ok) {
      throw new Error(`UDP relay failed: ${await response.text()}`);
    }
  }

  return {
    sendDatagram(bytes, target) {
      // Concurrent HTTP requests can reach the relay in any order.
      return enqueueTask(() => postDatagram(bytes, target));
    },
    discardSocket() {},
  };
}
