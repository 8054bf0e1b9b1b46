import dnsPacket from "dns-packet";
import * as fc from "fast-check";

import { updateGameList } from "../../src/network/game-list";
import { encodeGameQuery } from "../../src/network/mdns-packets";
import { NETWORKS } from "../fakes/fake-services";
import {
  createGameResponse,
  encodeGameResponse,
} from "../../dev/servers/mdns-responses";
import { PROPERTY_OPTIONS } from "../harness/property";

const QUERY_SERVICE = { service: "_oscjson._tcp.local", port: 51234 };

function listGames(packets) {
  return packets.reduce(
    (games, bytes) =>
      updateGameList(games, { bytes, ip: "192.168.1.20" }, NETWORKS.wifi),
    [],
  );
}

it("encodes a PTR query with the QU bit", () => {
  expect(encodeGameQuery(0x1234).toString("hex")).toBe(
    "123400000001000000000000045f6f7363045f756470056c6f63616c00000c8001",
  );
});

it.each([
  ["defaults to port 9000 without an OSC record", [QUERY_SERVICE], [9000]],
  [
    "keeps the OSC port after an OSCQuery announcement",
    [{ port: 9002 }, QUERY_SERVICE],
    [9002],
  ],
  [
    "replaces the default port with the announced one",
    [QUERY_SERVICE, { port: 9002 }],
    [9002],
  ],
  [
    "lists a relaunched game once",
    [{}, { name: "VRChat-Client-FFFFFF" }],
    [9000],
  ],
  [
    "lists two games on one PC",
    [{}, { name: "VRChat-Client-FFFFFF", port: 9002 }],
    [9000, 9002],
  ],
])("%s", (_title, responses, expectedPorts) => {
  expect(
    listGames(responses.map(encodeGameResponse)).map(({ port }) => port),
  ).toEqual(expectedPorts);
});

it("ignores the known answers of a query", () => {
  expect(
    listGames([dnsPacket.encode({ ...createGameResponse(), type: "query" })]),
  ).toEqual([]);
});

it("lists 10 of 10,000 different games", () => {
  const packets = Array.from({ length: 10_000 }, (_, index) =>
    encodeGameResponse({ name: `VRChat-Client-${index}`, port: index + 1 }),
  );

  expect(listGames(packets)).toHaveLength(10);
});

it("lists nothing for any truncated response", () => {
  const bytes = encodeGameResponse();

  expect(
    listGames(Array.from(bytes, (_, length) => bytes.subarray(0, length))),
  ).toEqual([]);
});

it("lists nothing for random bytes, with or without a valid header", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0, 12),
      fc.uint8Array({ maxLength: 300, size: "max" }),
      (headerLength, body) => {
        const header = encodeGameResponse().subarray(0, headerLength);
        expect(listGames([Buffer.concat([header, body])])).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
