const dgram = require("node:dgram");
const { once } = require("node:events");
const http = require("node:http");
const consumers = require("node:stream/consumers");
const { pipeline } = require("node:stream/promises");
const { promisify } = require("node:util");

const { LOOPBACK_IP, startLoopbackServer } = require("./loopback-server");
const { encodeGameResponse, isGameQuery } = require("./mdns-responses");

const LOOPBACK_HOSTNAMES = [LOOPBACK_IP, "localhost"];

async function relayDatagram(request, response, port) {
  const datagram = await consumers.buffer(request);
  const socket = dgram.createSocket("udp4").bind(0, LOOPBACK_IP);
  try {
    await once(socket, "listening");
    await promisify(socket.send).call(socket, datagram, port, LOOPBACK_IP);
  } finally {
    socket.close();
  }
  response.writeHead(204).end();
}

async function relayFetch(request, response) {
  const { url, headers } = await consumers.json(request);
  const { protocol, hostname, origin } = new URL(url);
  if (protocol !== "http:" || !LOOPBACK_HOSTNAMES.includes(hostname)) {
    response.writeHead(403).end(`${origin} is not a loopback HTTP origin`);
    return;
  }

  const upstreamResponse = await new Promise((resolve, reject) => {
    const upstreamRequest = http.get(url, { headers, agent: false }, resolve);
    upstreamRequest.on("error", reject);
    response.on("close", () => upstreamRequest.destroy());
  });
  // The status travels in a header, or the browser would act on a redirect.
  response.writeHead(200, {
    "Access-Control-Expose-Headers": "X-Response-Init",
    "Content-Type": "application/octet-stream",
    "X-Response-Init": JSON.stringify({
      status: upstreamResponse.statusCode,
      headers: upstreamResponse.headers,
    }),
  });
  response.flushHeaders();
  await pipeline(upstreamResponse, response);
}

function streamSimulatorState(response, simulator) {
  function sendState(state) {
    response.write(`data: ${JSON.stringify(state)}\n\n`);
  }
  response.writeHead(200, { "Content-Type": "text/event-stream" });
  sendState(simulator.getState());
  const unsubscribe = simulator.subscribe(sendState);
  response.on("close", unsubscribe);
}

async function routeRequest(request, response, simulator) {
  const { pathname, searchParams } = new URL(request.url, "http://localhost");
  const route = `${request.method} ${pathname}`;
  if (route === "POST /udp") {
    await relayDatagram(request, response, Number(searchParams.get("port")));
  } else if (route === "POST /fetch") {
    await relayFetch(request, response);
  } else if (route === "GET /mdns") {
    response.end(encodeGameResponse({ port: simulator.port }));
  } else if (route === "POST /mdns") {
    const query = await consumers.buffer(request);
    response.end(
      isGameQuery(query) ? encodeGameResponse({ port: simulator.port }) : "",
    );
  } else if (route === "GET /simulator") {
    streamSimulatorState(response, simulator);
  } else {
    response.writeHead(404).end(`No route matches ${route}`);
  }
}

/**
 * Starts the HTTP server that does for the preview what a browser cannot. It
 * refuses requests from other sites, and sends only to loopback.
 */
function startRelay({ port, previewPort, simulator }) {
  const previewOrigins = LOOPBACK_HOSTNAMES.map(
    (hostname) => `http://${hostname}:${previewPort}`,
  );

  return startLoopbackServer(port, async (request, response) => {
    // A local program sends no Origin, nor does a browser with web security off.
    const { host = "", origin = previewOrigins[0] } = request.headers;
    // A site can rebind its own name to loopback, and then needs no Origin.
    if (!LOOPBACK_HOSTNAMES.includes(host.replace(/:\d+$/, ""))) {
      response.writeHead(403).end(`Host must be loopback, got ${host}`);
      return;
    }
    if (!previewOrigins.includes(origin)) {
      response
        .writeHead(403)
        .end(`Origin must be ${previewOrigins.join(" or ")}`);
      return;
    }
    response.setHeader("Access-Control-Allow-Origin", origin);
    try {
      await routeRequest(request, response, simulator);
    } catch (error) {
      if (response.headersSent) {
        response.destroy();
      } else {
        response.writeHead(502).end(error.message);
      }
    }
  });
}

module.exports = { startRelay };
