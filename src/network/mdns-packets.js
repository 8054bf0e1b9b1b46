import dnsPacket from "dns-packet";

const OSC_SERVICE = "_osc._udp.local";
const GAME_INSTANCE =
  /^(VRChat-Client-[^.]*)\._osc(?:\._udp|json\._tcp)\.local$/;
const UNICAST_RESPONSE_BIT = 0x80;

export function encodeGameQuery(id) {
  const bytes = dnsPacket.encode({
    type: "query",
    id,
    questions: [{ type: "PTR", name: OSC_SERVICE }],
  });
  // A headset answers by unicast only to a question with the QU bit, which
  // dns-packet cannot encode. It is the top bit of the class, the last field.
  bytes[bytes.length - 2] |= UNICAST_RESPONSE_BIT;
  return bytes;
}

function decodeResponseRecords(bytes) {
  try {
    const { type, answers, additionals } = dnsPacket.decode(bytes);
    // dns-packet reads past the end of some truncated records without an error.
    const isComplete = dnsPacket.decode.bytes <= bytes.length;
    return type === "response" && isComplete
      ? [...answers, ...additionals]
      : [];
  } catch {
    // Not logged: any host on the network could fill the log with these.
    return [];
  }
}

function getGameName({ type, name, data }) {
  return (type === "PTR" ? data : name).match(GAME_INSTANCE)?.[1];
}

/**
 * Returns `{ name, port, isGoodbye }` for a response from the game, or null.
 * `port` is null without an OSC SRV record. The A record is ignored, because it
 * can be 127.0.0.1 or a VPN adapter's address.
 */
export function parseGameResponse(bytes) {
  const records = decodeResponseRecords(bytes).filter(getGameName);
  if (records.length === 0) {
    return null;
  }
  const liveRecords = records.filter(({ ttl }) => ttl > 0);
  const oscRecord = liveRecords.find(
    ({ type, name }) => type === "SRV" && name.endsWith(OSC_SERVICE),
  );
  return {
    name: getGameName(liveRecords[0] ?? records[0]),
    port: oscRecord?.data.port || null,
    isGoodbye: liveRecords.length === 0,
  };
}
