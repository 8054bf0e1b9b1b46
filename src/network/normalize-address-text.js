/**
 * Converts full-width characters from a CJK keyboard to ASCII, and removes
 * outer whitespace and the invisible format characters that a paste can carry.
 */
export function normalizeAddressText(text) {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replaceAll("。", ".")
    .trim();
}
