import dgram from "node:dgram";
import { once } from "node:events";

import createResponder from "multicast-dns";
import { NativeModules, Platform } from "react-native";

import { updateGameList } from "../../src/network/game-list";
import {
  encodeGameQuery,
  parseGameResponse,
} from "../../src/network/mdns-packets";
import { createLogger } from "../../src/services/logger";
import { createMdnsService } from "../../src/services/mdns";
import { waitUntil } from "../dev/node-globals";
import { NETWORKS } from "../fakes/fake-services";
import { createLoopbackUdpNativeModule } from "../fakes/loopback-udp-native-module";
import { createGameResponse } from "../../dev/servers/mdns-responses";

let responders;
let native;
let logger;
let mdns;

async function startResponder() {
  const socket = dgram.createSocket("udp4").bind(0, "127.0.0.1");
  await once(socket, "listening");
  const { port } = socket.address();
  return {
    port,
    mdns: createResponder({
      socket,
      port,
      ip: "127.0.0.1",
      multicast: false,
      bind: false,
    }),
  };
}

beforeEach(async () => {
  // react-native-udp logs each bind and close in development.
  jest.spyOn(console, "log").mockImplementation(() => {});
  responders = [await startResponder(), await startResponder()];
  const { methods, state } = createLoopbackUdpNativeModule(responders[0].port);
  Object.assign(NativeModules.UdpSockets, methods);
  native = state;
  logger = createLogger();
  mdns = createMdnsService(logger);
});

afterEach(() => responders.forEach((responder) => responder.mdns.destroy()));

it("can listen only on Android", () => {
  expect(mdns.canListen).toBe(Platform.select({ android: true, ios: false }));
});

describe("listening", () => {
  let games;
  let datagramCount;
  let stopListening;

  async function announce(response) {
    const [{ port }] = native.bindings.values();
    const expectedCount = datagramCount + 1;
    responders[0].mdns.respond(response, { port, address: "127.0.0.1" });
    await waitUntil(() => datagramCount === expectedCount);
  }

  beforeEach(async () => {
    games = [];
    datagramCount = 0;
    stopListening = mdns.listen((datagram) => {
      games = updateGameList(games, datagram, NETWORKS.wifi);
      datagramCount += 1;
    }, jest.fn());
    await waitUntil(() => native.bindings.size === 1);
  });

  afterEach(() => stopListening());

  it("joins the mDNS group on port 5353", () => {
    expect([...native.bindings.values()]).toMatchObject([
      { requestedPort: 5353, groupIp: "224.0.0.251" },
    ]);
  });

  it("sends no datagram", async () => {
    await announce(createGameResponse());

    expect(native.destinations).toEqual([]);
  });

  it("uses the source address, not an A record of 127.0.0.1", async () => {
    await announce(createGameResponse());

    expect(games).toMatchObject([{ ip: "192.168.1.20", port: 9000 }]);
  });

  it("reads the port with all records in Answers", async () => {
    const { answers, additionals } = createGameResponse({ port: 9002 });

    await announce({ answers: [...answers, ...additionals] });

    expect(games).toMatchObject([{ port: 9002 }]);
  });

  it("removes a game after its goodbye", async () => {
    await announce(createGameResponse());

    await announce(createGameResponse({ ttl: 0 }));

    expect(games).toEqual([]);
  });

  it("ignores another program's OSC service", async () => {
    await announce(createGameResponse({ name: "FaceTracker" }));

    expect(games).toEqual([]);
  });

  it("ignores a game on another subnet", async () => {
    native.peerIp = "192.168.2.20";

    await announce(createGameResponse());

    expect(games).toEqual([]);
  });

  it("closes the socket that holds the multicast lock when it stops", () => {
    stopListening();

    expect(native.bindings.size).toBe(0);
  });
});

it("reports a port that cannot be bound", async () => {
  native.bindError = "EADDRINUSE";
  const onError = jest.fn();

  const stopListening = mdns.listen(jest.fn(), onError);
  await waitUntil(() => onError.mock.calls.length === 1);
  stopListening();

  expect(logger.getEntries()).toMatchObject([{ text: "mdns: EADDRINUSE" }]);
});

describe("a query", () => {
  let socket;
  let datagrams;
  let query;
  let querySource;

  beforeEach(async () => {
    datagrams = [];
    socket = mdns.openQuerySocket((datagram) => datagrams.push(datagram));
    socket.sendQuery(encodeGameQuery(7), "192.168.1.20");
    [query, querySource] = await once(responders[0].mdns, "query");
  });

  afterEach(() => socket.close());

  it("is addressed to port 5353 of the given IP", () => {
    expect(native.destinations).toEqual([{ ip: "192.168.1.20", port: 5353 }]);
  });

  it("asks for the OSC service", () => {
    expect(query).toMatchObject({
      id: 7,
      questions: [{ type: "PTR", name: "_osc._udp.local" }],
    });
  });

  it.each([
    ["from an ephemeral port", 1, 7],
    ["with ID 0", 0, 0],
  ])("receives an answer %s", async (_title, responderIndex, id) => {
    responders[responderIndex].mdns.respond(
      { ...createGameResponse(), id },
      querySource,
    );
    await waitUntil(() => datagrams.length === 1);

    expect(parseGameResponse(datagrams[0].bytes)).toMatchObject({
      port: 9000,
      isGoodbye: false,
    });
  });
});
