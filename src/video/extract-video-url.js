import { isOversized } from "../constants/limits";
import { parseHttpUrl } from "./parse-http-url";
import { VIDEO_SITE_HOST } from "./video-hosts";

const FORMAT_CHARACTERS = /\p{Cf}/gu;
// CJK text puts no space after a URL, so its punctuation also ends one.
const URL_CHARACTER =
  '[^\\s\\p{Cc}<>"`“”„‘’«»‹›、。，！？；：…（）［］【】「」『』《》〈〉〔〕]';
const URL_CANDIDATES = new RegExp(`https?://${URL_CHARACTER}+`, "giu");
const URL_SUFFIX = new RegExp(`^[/?#]${URL_CHARACTER}*`, "u");
// "-" and "_" are absent because a YouTube video ID can end in either.
const TRAILING_PUNCTUATION = /[.,;:!?'*|([{\p{So}\p{Sk}\uFE0F]+$/u;
const SCHEME = /^https?/i;
const STREAM_SCHEME = /\brt(?:sp|mp)[a-z]?:\/\//i;
const ASCII_PREFIX = /^[!-~]*/;
const MEDIA_EXTENSION =
  /\.(?:mp4|m4v|webm|mkv|mov|avi|flv|wmv|ogv|m3u8|mpd|mp3|m4a|aac|ogg|opus|wav|flac)(?![\w-]|\.\w)/i;
// The path runs to the end of its line, or to the next URL.
const ORIGIN_AND_LOOSE_PATH =
  /^(https?:\/\/[\w.:@[\]-]+)(\/(?:(?!https?:\/\/)\P{Cc})*)/iu;
const EARLY_QUERY = /^[^\s?#]*[?#]/;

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

function trimCandidate(candidate) {
  return truncateAtUnmatchedBracket(candidate).replace(
    TRAILING_PUNCTUATION,
    "",
  );
}

/** Returns the URL at the start of `text` if its path reaches a media extension. */
function readMediaUrl(text) {
  const [, origin, loosePath] = text.match(ORIGIN_AND_LOOSE_PATH) ?? [];
  const extension = loosePath?.match(MEDIA_EXTENSION);
  if (!extension) {
    return null;
  }
  const path = loosePath.slice(0, extension.index + extension[0].length);
  if (EARLY_QUERY.test(path)) {
    return null;
  }
  const [suffix = ""] =
    text.slice(origin.length + path.length).match(URL_SUFFIX) ?? [];
  return (
    origin + path.replace(/[\s?#]/g, encodeURIComponent) + trimCandidate(suffix)
  );
}

function readUrl({ 0: candidate, index, input }) {
  const asciiUrl = trimCandidate(candidate.match(ASCII_PREFIX)[0]);
  if (VIDEO_SITE_HOST.test(parseHttpUrl(asciiUrl)?.hostname ?? "")) {
    return asciiUrl;
  }
  return readMediaUrl(input.slice(index)) ?? trimCandidate(candidate);
}

/**
 * Extracts the first http(s) URL from typed or shared text. The scheme is
 * lowercased, because keyboards capitalize it.
 *
 * Returns `{ url }` or `{ error: "required" | "oversized" | "stream" | "invalid" }`.
 */
export function extractVideoUrl(text) {
  if (isOversized(text)) {
    return { error: "oversized" };
  }
  const visibleText = text.replace(FORMAT_CHARACTERS, "").trim();
  if (visibleText === "") {
    return { error: "required" };
  }
  for (const match of visibleText.matchAll(URL_CANDIDATES)) {
    const url = readUrl(match).replace(SCHEME, (scheme) =>
      scheme.toLowerCase(),
    );
    if (parseHttpUrl(url)) {
      return { url };
    }
  }
  return { error: STREAM_SCHEME.test(visibleText) ? "stream" : "invalid" };
}
