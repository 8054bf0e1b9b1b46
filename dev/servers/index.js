// Usage: node dev/servers/index.js [--preview-port 8081] [--simulator-port 9000]

const { parseArgs } = require("node:util");

const Joi = require("joi");

const { getServerPorts } = require("../ports");
const { startChatboxSimulator } = require("./chatbox-simulator");
const { startRelay } = require("./relay");
const { startResolverStandIn } = require("./resolver-stand-in");

function parsePortOption(values, name) {
  return Joi.attempt(values[name], Joi.number().port().label(`--${name}`));
}

async function startServers() {
  const { values } = parseArgs({
    options: {
      "preview-port": { type: "string", default: "8081" },
      "simulator-port": { type: "string", default: "9000" },
    },
  });
  const previewPort = parsePortOption(values, "preview-port");
  const simulatorPort = parsePortOption(values, "simulator-port");
  const { relayPort, resolverPort } = getServerPorts(previewPort);

  const simulator = await startChatboxSimulator({ port: simulatorPort });
  const relay = await startRelay({ port: relayPort, previewPort, simulator });
  const resolver = await startResolverStandIn({ port: resolverPort });

  console.log(`Chatbox simulator: ${simulator.getState().summary}`);
  console.log(`Relay: ${relay.baseUrl}`);
  console.log(`Resolver stand-in: ${resolver.baseUrl}/ok`);
}

startServers().catch((error) => {
  console.error(`Could not start the development servers: ${error.message}`);
  process.exit(1);
});
