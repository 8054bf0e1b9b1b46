// Han, kana, CJK punctuation and fullwidth forms. Korean is written with spaces.
const UNSPACED_CHARACTER = /[\p{Script=Han}\u3000-\u30ff\uff00-\uff9f]/u;

/** Appends the trimmed addedText, with a space where the script uses one. */
export function joinTranscript(existingText, addedText) {
  const trimmedText = addedText.trim();
  const separator = needsSpace(existingText, trimmedText) ? " " : "";
  return existingText + separator + trimmedText;
}

function needsSpace(leftText, rightText) {
  if (leftText === "" || rightText === "") {
    return false;
  }
  // A code point has at most two UTF-16 units.
  const leftCharacter = Array.from(leftText.slice(-2)).pop();
  const rightCharacter = String.fromCodePoint(rightText.codePointAt(0));
  const isUnspacedScript =
    UNSPACED_CHARACTER.test(leftCharacter) &&
    UNSPACED_CHARACTER.test(rightCharacter);
  return !isUnspacedScript && !/\s/.test(leftCharacter);
}
