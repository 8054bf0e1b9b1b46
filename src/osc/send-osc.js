import { encodeOscMessage } from "./encode-osc-message";

export function createOscSender(udp) {
  return function sendOsc({ ip, port }, address, args) {
    return udp.sendDatagram(encodeOscMessage(address, args), { ip, port });
  };
}
