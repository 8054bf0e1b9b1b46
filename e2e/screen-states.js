import storedState from "../test/fixtures/stored-state-v1.json";
import { getControl, getResolverUrl, simulateCondition } from "./fixtures";

const LONG_TEXT =
  "I found a new world with a rooftop pool and a huge mirror. ".repeat(4);

function createDriver(page, language) {
  const strings = require(`../src/lang/${language}.json`);
  const getText = (key) =>
    key.split(".").reduce((node, name) => node[name], strings);
  return {
    press: (key, role = "button") =>
      getControl(page, role, getText(key)).click(),
    fill: (key, text) => getControl(page, "textbox", getText(key)).fill(text),
    waitForText: (key) =>
      page.getByText(getText(key), { exact: true }).first().waitFor(),
  };
}

async function visitFirstRunStates(
  page,
  { press, fill, waitForText },
  port,
  visit,
) {
  await page.goto("/");
  await waitForText("connect.title");
  await visit("connect-empty");
  await fill("connect.fields.ip", "300.1.1.1");
  await press("connect.submit");
  await visit("connect-invalid");
  await simulateCondition(page, "Wi-Fi off");
  await visit("connect-no-wifi");
  await simulateCondition(page, "Wi-Fi off", false);
  await simulateCondition(page, "send failure");
  await fill("connect.fields.ip", "192.168.1.20");
  await fill("connect.fields.port", String(port));
  await press("connect.submit");
  await waitForText("connection.probeFailed");
  await visit("chat-probe-failed");
  await press("tabs.status", "tab");
  await visit("status-empty");
  await press("tabs.video", "tab");
  await visit("video-empty");
}

/** Every later page load starts from the stored-state fixture. */
async function seedStorage(page, port) {
  const entries = structuredClone(storedState);
  entries["headnote:targets"].items[0].port = port;
  await page.clock.setSystemTime(new Date("2027-01-08T21:42:00Z"));
  await page.addInitScript((storageEntries) => {
    for (const [key, value] of Object.entries(storageEntries)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, entries);
}

async function visitChatStates(page, { press, fill, waitForText }, visit) {
  await waitForText("history.title");
  await visit("chat");
  await press("dictation.start");
  await waitForText("dictation.listening");
  await visit("chat-listening");
  await press("dictation.stop");
  await fill("chat.message", LONG_TEXT);
  await visit("chat-too-long");
  await press("chat.sendInChunks");
  await visit("chat-sending-parts");
  await press("common.cancel");
  await simulateCondition(page, "microphone denied");
  await press("dictation.start");
  await simulateCondition(page, "Wi-Fi off");
  await visit("chat-errors");
  await simulateCondition(page, "Wi-Fi off", false);
  await press("phrases.edit");
  await visit("phrases");
}

async function visitStatusStates(page, { press }, visit) {
  await press("tabs.status", "tab");
  await press("status.start");
  await visit("status");
  await simulateCondition(page, "Wi-Fi off");
  await visit("status-paused");
  await simulateCondition(page, "Wi-Fi off", false);
  await press("savedStatuses.title");
  await press("savedStatuses.rotate", "switch");
  await visit("saved-statuses");
  await press("common.back");
  await press("status.sendInBackground", "switch");
  await visit("status-options");
  await press("dim.title");
  await visit("dim");
}

async function visitVideoStates(page, { press, fill, waitForText }, visit) {
  await press("tabs.video", "tab");
  await fill(
    "video.link",
    `https://youtu.be/aqz-KE-bpKQ?si=${"x".repeat(144)}`,
  );
  await press("video.send");
  await visit("video-too-long");
  await press("video.useShorterLink");
  await press("video.send");
  await waitForText("video.results.sent");
  await visit("video");
  await press("settings.title");
  await fill("settings.resolver", getResolverUrl(page, "/slow"));
  await press("common.back");
  await press("video.resolve", "switch");
  await press("video.send");
  await visit("video-resolving");
  await page.getByRole("dialog").waitFor();
  await visit("video-failed");
}

async function visitSettingsStates(page, { press, fill }, visit) {
  await press("settings.title");
  await visit("settings");
  await press("settings.liveTyping", "switch");
  await fill("settings.resolver", "resolver");
  await visit("settings-invalid");
  await press("settings.language");
  await page.getByRole("dialog").waitFor();
  await visit("settings-language");
  await press("common.cancel");
  await press("settings.clearHistory");
  await page.getByRole("dialog").waitFor();
  await visit("settings-clear");
  await press("common.cancel");
  await visit("settings-privacy");
  await press("common.back");
  await fill("chat.message", "");
  await visit("chat-live-typing");
}

async function visitDeviceStates(page, { press, fill }, visit) {
  await press("instructions.title");
  await visit("instructions");
  await press("common.back");
  await press("connection.changeDevice");
  await fill("connect.fields.ip", "10.0.0.7");
  await press("connect.kinds.headset", "radio");
  await visit("connect");
  const editButton = page.getByRole("button", { name: "Desk PC" }).nth(1);
  await editButton.scrollIntoViewIfNeeded();
  await visit("connect-saved");
  await editButton.click();
  await visit("edit-device");
}

async function visitStorageFailureStates(page, { press, waitForText }, visit) {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      throw new Error(`Simulated failure to read ${key}`);
    };
  });
  await page.reload();
  await waitForText("storage.readFailedTitle");
  await visit("storage-failed");
  await press("storage.continueWithoutSaving");
  await waitForText("connect.title");
  await visit("storage-disabled");
}

/** Opens every screen in its main states, and awaits `visit(stateName)` in each. */
export async function visitScreenStates(page, { language, port }, visit) {
  const driver = createDriver(page, language);
  await visitFirstRunStates(page, driver, port, visit);
  await seedStorage(page, port);
  for (const visitSectionStates of [
    visitChatStates,
    visitStatusStates,
    visitVideoStates,
    visitSettingsStates,
    visitDeviceStates,
    visitStorageFailureStates,
  ]) {
    await page.goto("/");
    await visitSectionStates(page, driver, visit);
  }
}
