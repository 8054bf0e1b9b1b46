import { startLoopbackServer } from "../../dev/servers/loopback-server";
import { startResolverStandIn } from "../../dev/servers/resolver-stand-in";
import { resolveVideoUrl } from "../../src/api/resolve-video-url";
import { nodeFetch, waitUntil } from "../dev/node-globals";

const OVERLONG_URL = "https://cdn.example/".padEnd(145, "a");

let standIn;
let scriptedServer;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  standIn = await startResolverStandIn({ port: 0 });
  scriptedServer = null;
});

afterEach(async () => {
  jest.useRealTimers();
  await standIn.close();
  await scriptedServer?.close();
});

function resolveWithStandIn(path, options) {
  return resolveVideoUrl({
    fetch: nodeFetch,
    resolverBaseUrl: standIn.baseUrl + path,
    originalUrl: "https://video.example/a",
    ...options,
  });
}

/** Serves `reply` on loopback, regardless of the host in `resolverBaseUrl`. */
async function resolveWithReply(
  { status = 200, headers, body, onRequest },
  options,
) {
  scriptedServer = await startLoopbackServer(0, (request, response) => {
    onRequest?.(request);
    response.writeHead(status, headers).end(body);
  });
  return resolveVideoUrl({
    fetch: (url, init) =>
      nodeFetch(scriptedServer.baseUrl + new URL(url).search, init),
    resolverBaseUrl: "https://resolver.example/",
    originalUrl: "https://video.example/a",
    ...options,
  });
}

function createRedirect(location) {
  return { status: 307, headers: { Location: location } };
}

describe("the request", () => {
  it.each([
    "https://video.example/watch?v=a&list=b",
    "https://video.example/a#t=30",
    "https://video.example/100%25/a%20b+c?rate=5%",
    "https://video.example/動画",
  ])("delivers %s intact", async (originalUrl) => {
    await resolveWithStandIn("/ok?format=mp4", { originalUrl });
    expect([...standIn.requests[0].searchParams]).toEqual([
      ["format", "mp4"],
      ["url", originalUrl],
    ]);
  });

  it("omits cookies", async () => {
    const fetch = jest.fn(nodeFetch);
    await resolveWithStandIn("/ok", { fetch });
    expect(fetch.mock.calls[0][1].credentials).toBe("omit");
  });

  it("sends the address's credentials as Basic authentication", async () => {
    const onRequest = jest.fn();
    await resolveWithReply(
      { body: '{"url":"https://cdn.example/a"}', onRequest },
      { resolverBaseUrl: "https://me:p%40ß@resolver.example/" },
    );
    expect(onRequest.mock.calls[0][0].headers.authorization).toBe(
      "Basic bWU6cEDDnw==",
    );
  });
});

describe("a JSON reply", () => {
  it("resolves to its URL", async () => {
    expect(await resolveWithStandIn("/ok")).toEqual({
      url: "https://cdn.example/video.mp4",
    });
  });

  it("accepts a URL of 144 characters", async () => {
    const url = "https://cdn.example/".padEnd(144, "a");
    expect(await resolveWithReply({ body: JSON.stringify({ url }) })).toEqual({
      url,
    });
  });

  it("reports a URL of 145 characters as too long", async () => {
    const body = JSON.stringify({ url: OVERLONG_URL });
    expect(await resolveWithReply({ body })).toEqual({
      url: null,
      reason: "tooLong",
    });
  });

  it("accepts a body of exactly 64 KB", async () => {
    const body = '{"url":"https://cdn.example/a"}'.padStart(65536);
    expect(await resolveWithReply({ body })).toEqual({
      url: "https://cdn.example/a",
    });
  });

  it.each([
    "null",
    "{}",
    '{"url":["https://cdn.example/a"]}',
    '{"url":"/a.mp4"}',
    '{"url":"rtsp://cdn.example/a"}',
    '{"url":"https://cdn.example/a\\nmore text"}',
  ])("rejects the body %s", async (body) => {
    await expect(resolveWithReply({ body })).rejects.toThrow("no http(s) URL");
  });
});

describe("a redirect", () => {
  it("resolves to a Location on another host", async () => {
    expect(await resolveWithStandIn("/redirect")).toEqual({
      url: "https://cdn.example/video.mp4",
    });
  });

  it("falls back to a public resolver's request URL when Location is too long", async () => {
    expect(await resolveWithReply(createRedirect(OVERLONG_URL))).toEqual({
      url: "https://resolver.example/?url=https%3A%2F%2Fvideo.example%2Fa",
    });
  });

  it.each([
    ["has a token", { resolverBaseUrl: "https://resolver.example/?key=k1" }],
    ["is private", { resolverBaseUrl: "https://nas.local/" }],
    [
      "does not fit",
      { originalUrl: "https://video.example/".padEnd(120, "a") },
    ],
  ])("does not fall back to a request URL that %s", async (_, options) => {
    expect(
      await resolveWithReply(createRedirect(OVERLONG_URL), options),
    ).toEqual({ url: null, reason: "tooLong" });
  });

  it.each([
    ["/login", "its own host"],
    ["https://resolver.example:8443/", "its own host"],
    ["rtsp://cdn.example/a", "no http(s) URL"],
    ["", "no valid Location"],
    ["https://", "no valid Location"],
  ])("rejects the Location %j", async (location, expected) => {
    await expect(resolveWithReply(createRedirect(location))).rejects.toThrow(
      expected,
    );
  });
});

describe("a failure", () => {
  it.each([
    ["/error", "Resolver replied HTTP 500"],
    ["/bad-json", "Resolver reply is not valid JSON"],
    ["/endless-body", "Resolver reply exceeds 65536 bytes"],
  ])("rejects the reply of %s", async (path, expected) => {
    await expect(resolveWithStandIn(path)).rejects.toThrow(expected);
  });

  it.each([
    ["JSON reply", { body: '{"url":"https://cdn.example/a?token=t0k"}' }],
    ["redirect", createRedirect("https://cdn.example/a?token=t0k")],
  ])("rejects a %s that repeats the resolver's token", async (_, reply) => {
    const resolverBaseUrl = "https://resolver.example/?token=t0k";
    await expect(resolveWithReply(reply, { resolverBaseUrl })).rejects.toThrow(
      "repeats a secret",
    );
  });

  it("times out at 8 s with no reply", async () => {
    const result = resolveWithStandIn("/slow");
    await waitUntil(() => standIn.requests.length === 1);
    jest.advanceTimersByTime(8000);
    await expect(result).rejects.toThrow("timed out after 8000 ms");
  });

  it("does not time out before 8 s", async () => {
    const result = resolveWithStandIn("/ok");
    jest.advanceTimersByTime(7999);
    expect(await result).toEqual({ url: "https://cdn.example/video.mp4" });
  });

  it("times out at 8 s when the body stalls", async () => {
    const fetch = jest.fn(nodeFetch);
    const result = resolveWithStandIn("/stalled-body", { fetch });
    await fetch.mock.results[0].value;
    jest.advanceTimersByTime(8000);
    await expect(result).rejects.toThrow("timed out after 8000 ms");
  });

  it("times out when fetch ignores its signal", async () => {
    const result = resolveWithStandIn("/ok", {
      fetch: () => new Promise(() => {}),
    });
    jest.advanceTimersByTime(8000);
    await expect(result).rejects.toThrow("timed out after 8000 ms");
  });

  it("rejects when the signal aborts", async () => {
    const controller = new AbortController();
    const result = resolveWithStandIn("/slow", { signal: controller.signal });
    await waitUntil(() => standIn.requests.length === 1);
    controller.abort();
    await expect(result).rejects.toThrow("Resolver request was aborted");
  });

  it("rejects when the signal is already aborted", async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(
      resolveWithStandIn("/ok", { signal: controller.signal }),
    ).rejects.toThrow("aborted before it started");
  });
});

describe("cleanup", () => {
  it.each(["/ok", "/error"])(
    "has no pending timer after the reply of %s",
    async (path) => {
      await Promise.allSettled([resolveWithStandIn(path)]);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  it.each([
    ["/slow", 8000],
    ["/stalled-body", 8000],
    ["/endless-body", 0],
  ])("closes the connection to %s after %d ms", async (path, elapsedMs) => {
    const settlement = Promise.allSettled([resolveWithStandIn(path)]);
    await waitUntil(() => standIn.requests.length === 1);
    jest.advanceTimersByTime(elapsedMs);
    await settlement;
    await waitUntil(() => standIn.getOpenResponseCount() === 0);
    expect(standIn.getOpenResponseCount()).toBe(0);
  });
});
