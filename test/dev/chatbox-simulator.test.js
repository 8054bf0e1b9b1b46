import { startChatboxSimulator } from "../../dev/servers/chatbox-simulator";

describe("startChatboxSimulator", () => {
  it("starts and names the cause when its port is in use", async () => {
    const portOwner = await startChatboxSimulator({ port: 0 });
    const simulator = await startChatboxSimulator({ port: portOwner.port });
    await Promise.all([simulator.close(), portOwner.close()]);
    expect(simulator.getState().summary).toContain(
      "is in use, probably by VRChat",
    );
  });
});
