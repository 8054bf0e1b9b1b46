import { getServerPorts } from "./ports";

const { relayPort, resolverPort } = getServerPorts(
  Number(window.location.port),
);

export const RELAY_URL = `http://127.0.0.1:${relayPort}`;
export const RESOLVER_STAND_IN_URL = `http://127.0.0.1:${resolverPort}`;
