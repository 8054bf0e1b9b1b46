const { once } = require("node:events");
const http = require("node:http");

const LOOPBACK_IP = "127.0.0.1";

/** Starts an HTTP server on loopback. Port 0 selects an ephemeral port. */
async function startLoopbackServer(port, handleRequest) {
  const server = http.createServer(handleRequest).listen(port, LOOPBACK_IP);
  await once(server, "listening");

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  }

  return { baseUrl: `http://${LOOPBACK_IP}:${server.address().port}`, close };
}

module.exports = { LOOPBACK_IP, startLoopbackServer };
