const dnsPacket = require("dns-packet");

const SERVICE_NAME = "_osc._udp.local";
const INSTANCE_NAME = `VRChat-Client-A1B2C3.${SERVICE_NAME}`;
const HOST_NAME = "VRChat-Client-A1B2C3.osc.local";
const TTL_SEC = 120;

/** Returns the mDNS response of a game on a PC that receives OSC on `port`. */
function encodeAnnouncement(port) {
  return dnsPacket.encode({
    type: "response",
    answers: [
      { type: "PTR", name: SERVICE_NAME, ttl: TTL_SEC, data: INSTANCE_NAME },
    ],
    additionals: [
      {
        type: "SRV",
        name: INSTANCE_NAME,
        ttl: TTL_SEC,
        data: { port, target: HOST_NAME },
      },
      { type: "A", name: HOST_NAME, ttl: TTL_SEC, data: "127.0.0.1" },
    ],
  });
}

function isGameQuery(bytes) {
  return dnsPacket
    .decode(bytes)
    .questions.some(
      ({ type, name }) => type === "PTR" && name === SERVICE_NAME,
    );
}

module.exports = { encodeAnnouncement, isGameQuery };
