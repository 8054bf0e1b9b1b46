const { startLoopbackServer } = require("./loopback-server");

const VIDEO_URL = "https://cdn.example/video.mp4";
const OVERLONG_VIDEO_URL = `${VIDEO_URL}?signature=${"a".repeat(200)}`;
const JSON_HEADERS = { "Content-Type": "application/json" };
// Larger than the socket's write buffer, so that every write ends in "drain".
const ENDLESS_CHUNK = " ".repeat(128 * 1024);

function sendReply(pathname, response) {
  switch (pathname) {
    case "/ok":
      response.writeHead(200, JSON_HEADERS);
      response.end(JSON.stringify({ url: VIDEO_URL }));
      break;
    case "/overlong":
      response.writeHead(200, JSON_HEADERS);
      response.end(JSON.stringify({ url: OVERLONG_VIDEO_URL }));
      break;
    case "/redirect":
      response.writeHead(307, { Location: VIDEO_URL }).end();
      break;
    case "/error":
      response.writeHead(500).end("Internal Server Error");
      break;
    case "/bad-json":
      response.writeHead(200, JSON_HEADERS).end("<!doctype html>");
      break;
    case "/slow":
      // Sends nothing until the client disconnects.
      break;
    case "/stalled-body":
      response.writeHead(200, JSON_HEADERS).write('{"url":');
      break;
    case "/endless-body":
      response.on("drain", () => response.write(ENDLESS_CHUNK));
      response.writeHead(200, JSON_HEADERS).write(ENDLESS_CHUNK);
      break;
    default:
      response.writeHead(404).end(`No reply is defined for ${pathname}`);
  }
}

/**
 * Starts a video link resolver whose reply depends only on the request path.
 * `requests` collects the URL of each request.
 */
async function startResolverStandIn({ port }) {
  const requests = [];
  const openResponses = new Set();

  const server = await startLoopbackServer(port, (request, response) => {
    const url = new URL(server.baseUrl + request.url);
    requests.push(url);
    openResponses.add(response);
    response.on("close", () => openResponses.delete(response));
    sendReply(url.pathname, response);
  });

  return {
    ...server,
    requests,
    getOpenResponseCount: () => openResponses.size,
  };
}

module.exports = { startResolverStandIn };
