import { isOversized } from "../constants/limits";
import { parseHttpUrl } from "./parse-http-url";

const FORMAT_CHARACTERS = /\p{Cf}/gu;
// CJK text puts no space after a URL, so its punctuation also ends one.
const URL_CANDIDATES =
  /https?:\/\/[^\s\p{Cc}<>"`“”„‘’«»‹›、。，！？；：…（）［］【】「」『』《》〈〉〔〕]+/giu;
// "-" and "_" are absent because a YouTube video ID can end in either.
const TRAILING_PUNCTUATION = /[.,;:!?'*|([{\p{So}\p{Sk}\uFE0F]+$/u;
const SCHEME = /^https?/i;

/** Ends `candidate` before a closing bracket that was opened outside it. */
function truncateAtUnmatchedBracket(candidate) {
  let depth = 0;
  for (let index = 0; index < candidate.length; index += 1) {
    if ("([{".includes(candidate[index])) {
      depth += 1;
    } else if (")]}".includes(candidate[index])) {
      depth -= 1;
    }
    if (depth < 0) {
      return candidate.slice(0, index);
    }
  }
  return candidate;
}

/**
 * Extracts the first http(s) URL from typed or shared text. The scheme is
 * lowercased, because keyboards capitalize it; the rest is not re-encoded.
 *
 * Returns `{ url }` or `{ error: "required" | "oversized" | "invalid" }`.
 */
export function extractVideoUrl(text) {
  if (isOversized(text)) {
    return { error: "oversized" };
  }
  const visibleText = text.replace(FORMAT_CHARACTERS, "").trim();
  if (visibleText === "") {
    return { error: "required" };
  }
  for (const candidate of visibleText.match(URL_CANDIDATES) ?? []) {
    const url = truncateAtUnmatchedBracket(candidate)
      .replace(TRAILING_PUNCTUATION, "")
      .replace(SCHEME, (scheme) => scheme.toLowerCase());
    if (parseHttpUrl(url)) {
      return { url };
    }
  }
  return { error: "invalid" };
}
