import { createLogger } from "../../src/services/logger";

it("keeps only the newest 50 entries", () => {
  const logger = createLogger();

  for (let index = 1; index <= 60; index += 1) {
    logger.logError("udp", `error ${index}`);
  }

  expect(logger.getEntries()).toHaveLength(50);
  expect(logger.getEntries()[0].text).toBe("udp: error 11");
});

it("counts a repeated error in one entry", () => {
  const logger = createLogger();

  logger.logError("udp", "timeout");
  logger.logError("udp", "timeout");

  expect(logger.getEntries()).toMatchObject([
    { text: "udp: timeout", count: 2 },
  ]);
});
