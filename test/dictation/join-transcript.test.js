import { joinTranscript } from "../../src/dictation/join-transcript";

it.each([
  ["", "hello", "hello"],
  ["hello", "", "hello"],
  ["hello", "  ", "hello"],
  ["see you", "soon", "see you soon"],
  ["see you", " soon", "see you soon"],
  ["see you ", "soon", "see you soon"],
  ["see you\n", " soon", "see you\nsoon"],
  ["こんにちは", "世界", "こんにちは世界"],
  ["コーヒー", " ください", "コーヒーください"],
  ["你好。", "再见", "你好。再见"],
  ["真的？", "好", "真的？好"],
  ["𠮷", "𠮷野家", "𠮷𠮷野家"],
  ["안녕", "친구", "안녕 친구"],
  ["OK", "です", "OK です"],
  ["😀", "hi", "😀 hi"],
])("joins %j and %j as %j", (existingText, addedText, expectedText) => {
  expect(joinTranscript(existingText, addedText)).toBe(expectedText);
});
