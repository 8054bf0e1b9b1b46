import { encodeGameResponse } from "../../dev/servers/mdns-responses";
import { launchStore } from "../harness/launch-store";

let app;
let mdns;

const isGameFound = () => app.getState().connection.foundGame !== null;

beforeEach(async () => {
  app = await launchStore();
  ({ mdns } = app.services);
});

it("queries the target three times, 1 s apart, and does not poll", async () => {
  await app.advanceTime(600_000);

  expect(mdns.queries).toMatchObject(
    [0, 1000, 2000].map((sentAt) => ({ ip: "192.168.1.20", sentAt })),
  );
});

it("uses a new ID for each query", async () => {
  await app.advanceTime(3000);

  expect(
    new Set(mdns.queries.map(({ bytes }) => bytes.readUInt16BE(0))).size,
  ).toBe(3);
});

it("remains ready after no answer", async () => {
  await app.advanceTime(3000);

  expect(app.getState().connection.status).toBe("ready");
});

it.each([
  ["the game", {}, "192.168.1.20", true],
  ["another host", {}, "192.168.1.21", false],
  ["another program", { name: "FaceTracker" }, "192.168.1.20", false],
  ["a game that is closing", { ttl: 0 }, "192.168.1.20", false],
])("evaluates an answer from %s", (_title, options, ip, expected) => {
  mdns.answerQuery(encodeGameResponse(options), ip);

  expect(isGameFound()).toBe(expected);
});

it.each([
  ["an answer", () => mdns.answerQuery(encodeGameResponse())],
  ["the last query", () => app.advanceTime(3000)],
  ["backgrounding", () => app.setForeground(false)],
  ["Wi-Fi loss", () => app.setNetworkType("cellular")],
])("closes its socket after %s", async (_title, endQuery) => {
  await endQuery();
  await app.advanceTime(0);

  expect(mdns.getOpenSocketCount()).toBe(0);
});

it("clears a found game that does not answer on return to the foreground", async () => {
  mdns.answerQuery(encodeGameResponse());
  await app.setForeground(false);

  await app.setForeground(true);
  await app.advanceTime(3000);

  expect(isGameFound()).toBe(false);
});
