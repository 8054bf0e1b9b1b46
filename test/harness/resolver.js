import { setTimeout as sleep } from "node:timers/promises";

import { act, screen } from "@testing-library/react-native";

import { startResolverStandIn } from "../../dev/servers/resolver-stand-in";

/** Runs the resolver stand-in for each test of the file, and returns its handle. */
export function setUpResolver() {
  const resolver = {};
  beforeEach(async () => {
    Object.assign(resolver, await startResolverStandIn({ port: 0 }));
  });
  afterEach(() => resolver.close());
  return resolver;
}

/** Waits in real time, so that real HTTP cannot race the fake 8 s timeout. */
export async function waitUntil(isDone) {
  while (!isDone()) {
    await act(() => sleep(5));
  }
}

export async function waitForResolver({ udp }) {
  await waitUntil(() => !screen.queryByText("Resolving your link…"));
  await act(() => udp.waitForDelivery());
}
