// CommonJS, because both the servers and the browser bundle load this file.

/** Derives the other ports, so that several previews can run at once. */
function getServerPorts(previewPort) {
  return { relayPort: previewPort + 1, resolverPort: previewPort + 2 };
}

module.exports = { getServerPorts };
