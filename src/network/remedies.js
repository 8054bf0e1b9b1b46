import { TargetKind } from "../constants/states";

const REMEDIES_BY_KIND = {
  [TargetKind.HEADSET]: ["osc", "address", "streaming", "network", "vpn"],
  [TargetKind.PC]: ["osc", "address", "firewall", "network", "vpn"],
  [TargetKind.UNKNOWN]: [
    "osc",
    "address",
    "streaming",
    "firewall",
    "network",
    "vpn",
  ],
};

// The game answers only with OSC on, and only if packets reach it.
const DISPROVED_BY_ANSWER = [
  "osc",
  "address",
  "streaming",
  "network",
  "localNetwork",
];

/** Returns keys of `instructions.troubleshooting.steps`, the likeliest cause first. */
export function getRemedies({ kind, isIos, hasAddressWarning, isGameFound }) {
  const remedies = [...REMEDIES_BY_KIND[kind]];
  if (isIos) {
    remedies.splice(2, 0, "localNetwork");
  }
  let likeliestRemedies = [];
  if (isGameFound) {
    likeliestRemedies = remedies.filter(
      (name) => !DISPROVED_BY_ANSWER.includes(name),
    );
  } else if (hasAddressWarning) {
    likeliestRemedies = ["address", "network"];
  }
  return [...new Set([...likeliestRemedies, ...remedies])];
}
