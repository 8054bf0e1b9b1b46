import storedState from "../test/fixtures/stored-state-v1.json";
import {
  getControl,
  getResolverUrl,
  simulateCondition,
  waitForTapGuard,
} from "./fixtures";

const LONG_TEXT =
  "I found a new world with a rooftop pool and a huge mirror. ".repeat(6);
const LONG_PRESS_MS = 700;

function createDriver(page, language) {
  const strings = require(`../src/lang/${language}.json`);
  const getText = (key) =>
    key.split(".").reduce((node, name) => node[name], strings);
  return {
    async press(key, role = "button") {
      await waitForTapGuard(page);
      await getControl(page, role, getText(key)).last().click();
    },
    async longPress(name) {
      await page
        .getByRole("button", { name })
        .first()
        .click({ delay: LONG_PRESS_MS });
      await page.getByRole("dialog").waitFor();
    },
    fill: (key, text) => getControl(page, "textbox", getText(key)).fill(text),
    waitForText: (key) =>
      page.getByText(getText(key)).filter({ visible: true }).first().waitFor(),
  };
}

async function visitFirstRunStates(
  page,
  { press, fill, waitForText },
  port,
  visit,
) {
  await page.goto("/");
  await waitForText("connect.useGame");
  await visit("connect-found");
  await fill("connect.fields.ip", "300.1.1.1");
  await press("connect.submit");
  await visit("connect-invalid");
  await simulateCondition(page, "game not found");
  await simulateCondition(page, "Wi-Fi off");
  await visit("connect-no-wifi");
  await simulateCondition(page, "Wi-Fi off", false);
  await simulateCondition(page, "send failure");
  await fill("connect.fields.ip", `192.168.1.20:${port}`);
  await visit("connect-not-found");
  await press("connect.submit");
  await waitForText("connection.probeFailed");
  await visit("chat-probe-failed");
  await press("test.title");
  await waitForText("test.sendFailed");
  await visit("test-failed");
  await press("common.back");
  await press("tabs.status", "tab");
  await visit("status-empty");
  await press("tabs.video", "tab");
  await visit("video-empty");
}

/** Every later page load starts from the stored-state fixture. */
async function seedStorage(page, port) {
  const entries = structuredClone(storedState);
  entries["headnote:targets"].items[0].port = port;
  // The default phrases follow the language.
  delete entries["headnote:phrases"];
  await page.clock.setSystemTime(new Date("2027-01-08T21:42:00Z"));
  await page.addInitScript((storageEntries) => {
    localStorage.clear();
    for (const [key, value] of Object.entries(storageEntries)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, entries);
}

async function visitChatStates(
  page,
  { press, longPress, fill, waitForText },
  visit,
) {
  await waitForText("history.title");
  await visit("chat-launched");
  await press("chat.stackMessages", "switch");
  await press("chat.sayAgain");
  await press("phrasebook.answers.thankYou");
  await page.waitForTimeout(1500);
  await visit("chat");
  await longPress(/^see you soon/);
  await visit("chat-menu");
  await press("common.cancel");
  await press("chat.editLastMessage");
  await visit("chat-editing");
  await press("common.undo");
  await press("dictation.start");
  await waitForText("dictation.listening");
  await visit("chat-listening");
  await press("dictation.stop");
  await fill("chat.message", LONG_TEXT);
  await visit("chat-too-long");
  await press("chat.stackMessages", "switch");
  await press("chat.sendInChunks");
  await visit("chat-sending-parts");
  await press("chat.pause");
  await press("phrasebook.answers.yes");
  await press("phrasebook.answers.no");
  await press("phrasebook.greetings.hi");
  await visit("chat-replaced");
  await press("common.cancel");
  await simulateCondition(page, "microphone denied");
  await press("dictation.start");
  await simulateCondition(page, "Wi-Fi off");
  await visit("chat-errors");
}

async function visitPhraseStates(page, { press, fill }, visit) {
  await press("phrases.title");
  await visit("phrases-mine");
  await press("phrases.secondLanguage");
  await page.getByRole("dialog").getByRole("radio").nth(1).click();
  await press("phrases.categories.greetings", "radio");
  await press("phrasebook.greetings.niceToMeetYou");
  await visit("phrases");
  await press("phrases.categories.boundaries", "radio");
  await visit("phrases-boundaries");
  await press("phrases.edit");
  await fill("phrases.newPhrase", "Follow me");
  await visit("phrases-editor");
  await press("common.back");
  await visit("phrases-discard");
}

async function visitStatusStates(page, { press, fill }, visit) {
  await press("tabs.status", "tab");
  await press("status.start");
  await visit("status");
  await fill("status.text", "☾ Asleep {duration} ☽\nwake me at 7");
  await visit("status-edited");
  await press("status.insert");
  await visit("status-insert");
  await press("common.cancel");
  await simulateCondition(page, "Wi-Fi off");
  await visit("status-paused");
  await simulateCondition(page, "Wi-Fi off", false);
  await press("savedStatuses.title");
  await press("savedStatuses.rotate", "switch");
  await visit("saved-statuses");
  await press("common.back");
  await press("status.slimBubble", "switch");
  await visit("status-options");
  await press("status.update");
  await press("dim.title");
  await visit("dim");
}

async function visitVideoStates(
  page,
  { press, longPress, fill, waitForText },
  visit,
) {
  await press("tabs.video", "tab");
  await fill(
    "video.link",
    "Tonight: https://files.example/My Movie (2020).mp4",
  );
  await visit("video-preview");
  await press("video.save");
  await fill("connect.fields.label", "Movie night");
  await visit("video-name");
  await press("common.save");
  await fill(
    "video.link",
    `https://youtu.be/aqz-KE-bpKQ?si=${"x".repeat(144)}`,
  );
  await press("video.send");
  await visit("video-too-long");
  await press("video.useShorterLink");
  await press("video.send");
  await waitForText("video.sent");
  await visit("video");
  await longPress(/^Movie night/);
  await visit("video-menu");
  await press("common.cancel");
  await press("settings.title");
  await fill("settings.resolver", getResolverUrl(page, "/slow"));
  await press("common.back");
  await press("video.resolve", "switch");
  await press("video.send");
  await visit("video-resolving");
  await simulateCondition(page, "background");
  await page.getByRole("dialog").waitFor();
  await visit("video-failed");
}

async function visitSettingsStates(page, { press, fill, waitForText }, visit) {
  await press("settings.title");
  await visit("settings");
  await press("settings.liveTyping", "switch");
  await fill("settings.resolver", getResolverUrl(page, "/bad-json"));
  await press("resolver.test");
  await waitForText("resolver.errors.invalidReply");
  await visit("settings-resolver");
  await press("settings.language");
  await visit("settings-language");
  await press("common.cancel");
  await press("settings.largeChatText", "switch");
  await press("settings.clearHistory");
  await visit("settings-clear");
  await press("common.cancel");
  await visit("settings-privacy");
  await press("common.back");
  await fill("chat.message", "");
  await fill("chat.message", "over here by the mirror");
  await visit("chat-large-live");
  await press("phrases.title");
  await press("phrases.categories.aboutMe", "radio");
  await visit("phrases-large");
}

async function visitDeviceStates(page, { press, fill, waitForText }, visit) {
  await press("instructions.title");
  await visit("instructions");
  await page.getByText("Virtual Desktop").first().scrollIntoViewIfNeeded();
  await visit("instructions-address");
  await press("test.title");
  await waitForText("test.question");
  await visit("test-question");
  await press("test.no");
  await visit("test-remedy");
  await press("test.yes");
  await press("connection.changeDevice");
  await visit("connect-saved");
  await fill("connect.fields.ip", "10.0.0.7");
  await press("connect.kinds.headset", "radio");
  await visit("connect-warning");
  await page.getByRole("button", { name: "Desk PC" }).nth(1).click();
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

/** Opens every screen in its main states, and awaits `inspectState(stateName)` in each. */
export async function visitScreenStates(
  page,
  { language, port },
  inspectState,
) {
  async function visit(stateName) {
    // Lets a packet complete and a dialog fade in.
    await waitForTapGuard(page);
    await inspectState(stateName);
  }

  const driver = createDriver(page, language);
  await visitFirstRunStates(page, driver, port, visit);
  await seedStorage(page, port);
  for (const visitSectionStates of [
    visitChatStates,
    visitPhraseStates,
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
