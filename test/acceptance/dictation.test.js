import {
  fillField,
  getButton,
  getField,
  pressButton,
  renderApp,
  runAndSettle,
} from "../harness/render-app";

it("check 5: puts dictated text in the text input and sends nothing", async () => {
  const { recognizer, listener } = await renderApp({
    recognizerOptions: { permission: "granted" },
  });
  const packetsAtLaunch = [...listener.packets];

  await pressButton("Start dictation");
  await runAndSettle(() => recognizer.emitPartial("see you soon"));
  await pressButton("Stop dictation");

  expect(getField("Message")).toHaveDisplayValue("see you soon");
  expect(listener.packets).toEqual(packetsAtLaunch);
});

describe("check 6", () => {
  let listener;

  beforeEach(async () => {
    ({ listener } = await renderApp({
      recognizerOptions: { permissionAnswer: "denied" },
    }));
    await pressButton("Start dictation");
    await fillField("Message", "hello");
    await pressButton("Send");
  });

  it("disables the mic with a hint after a denial", () => {
    expect(getButton("Start dictation")).toBeDisabled();
    expect(getButton("Open system settings")).toBeOnTheScreen();
  });

  it("sends typed text after a denial", () => {
    expect(listener.getTexts()).toEqual(["hello"]);
  });
});
