import { once } from "node:events";
import http from "node:http";
import consumers from "node:stream/consumers";

import { encode, Message } from "node-osc";

import { startChatboxSimulator } from "../../dev/servers/chatbox-simulator";
import { startRelay } from "../../dev/servers/relay";
import { startResolverStandIn } from "../../dev/servers/resolver-stand-in";
import {
  encodeGameQuery,
  parseGameResponse,
} from "../../src/network/mdns-packets";
import { nodeFetch, waitUntil } from "./node-globals";

let simulator;
let relay;
let resolver;

beforeEach(async () => {
  simulator = await startChatboxSimulator({ port: 0 });
  relay = await startRelay({ port: 0, previewPort: 8081, simulator });
  resolver = await startResolverStandIn({ port: 0 });
});

afterEach(async () => {
  await Promise.all([relay.close(), resolver.close(), simulator.close()]);
});

function postToRelay(
  path,
  body,
  { origin = "http://localhost:8081", signal } = {},
) {
  return nodeFetch(relay.baseUrl + path, {
    method: "POST",
    headers: { Origin: origin },
    body,
    signal,
  });
}

function postOscMessage(message, options) {
  const packet = encode(new Message(...message));
  return postToRelay(`/udp?port=${simulator.port}`, packet, options);
}

describe("the UDP route", () => {
  it.each([
    [
      ["/chatbox/input", "中😀", true, true],
      { bubbleText: "中😀", popupText: "" },
    ],
    [
      ["/chatbox/input", "link", false, false],
      { bubbleText: "", popupText: "link" },
    ],
    [["/chatbox/typing", true], { isTyping: true }],
  ])("delivers %j to the simulator", async (message, expected) => {
    const nextState = new Promise((resolve) => simulator.subscribe(resolve));
    await postOscMessage(message);
    expect(await nextState).toMatchObject(expected);
  });

  it.each([
    ["http://localhost:8081", 204],
    ["http://127.0.0.1:8081", 204],
    ["http://localhost:3000", 403],
    ["https://site.example", 403],
    ["null", 403],
  ])("answers the origin %s with HTTP %d", async (origin, expected) => {
    const response = await postOscMessage(["/chatbox/typing", false], {
      origin,
    });
    expect(response.status).toBe(expected);
  });

  it("names an invalid port in its error", async () => {
    const response = await postToRelay("/udp?port=70000", "packet");
    expect(await response.text()).toContain("70000");
  });
});

it.each([
  ["localhost:8082", 200],
  ["127.0.0.1:8082", 200],
  ["site.example:8082", 403],
])(
  "answers a request with no Origin and the Host %s with HTTP %d",
  async (host, expected) => {
    const request = http.get(`${relay.baseUrl}/mdns`, { headers: { host } });

    const [response] = await once(request, "response");

    expect(response.resume().statusCode).toBe(expected);
  },
);

it("answers an mDNS query as the game", async () => {
  const request = http.request(`${relay.baseUrl}/mdns`, { method: "POST" });
  request.end(encodeGameQuery(1));

  const [response] = await once(request, "response");

  expect(parseGameResponse(await consumers.buffer(response))).toMatchObject({
    name: "VRChat-Client-A1B2C3",
  });
});

describe("the fetch route", () => {
  it("reports a redirect without following it", async () => {
    const body = JSON.stringify({ url: `${resolver.baseUrl}/redirect` });
    const response = await postToRelay("/fetch", body);
    expect(JSON.parse(response.headers.get("X-Response-Init"))).toMatchObject({
      status: 307,
      headers: { location: "https://cdn.example/video.mp4" },
    });
  });

  it("refuses a host other than localhost and 127.0.0.1", async () => {
    const url = resolver.baseUrl.replace("127.0.0.1", "[::ffff:127.0.0.1]");
    const response = await postToRelay("/fetch", JSON.stringify({ url }));
    expect(response.status).toBe(403);
  });

  it.each(["/slow", "/stalled-body"])(
    "closes its connection to %s when the client aborts",
    async (path) => {
      const controller = new AbortController();
      const body = JSON.stringify({ url: resolver.baseUrl + path });
      const settlement = Promise.allSettled([
        postToRelay("/fetch", body, { signal: controller.signal }),
      ]);
      await waitUntil(() => resolver.requests.length === 1);
      controller.abort();
      await settlement;
      await waitUntil(() => resolver.getOpenResponseCount() === 0);
      expect(resolver.getOpenResponseCount()).toBe(0);
    },
  );
});
