// The URL parser repairs extra slashes, whitespace and control characters,
// but the game receives the text unrepaired.
const HTTP_URL = /^https?:\/\/(?![/\\])[^\s\p{Cc}\p{Cs}]+$/iu;

/** Returns `text` as a URL object, or null unless it is one http(s) URL. */
export function parseHttpUrl(text) {
  return HTTP_URL.test(text) && URL.canParse(text) ? new URL(text) : null;
}

/** Returns the query's other `name=value` pairs, in their original encoding. */
export function omitParameters({ search }, namePattern) {
  return search
    .slice(1)
    .split("&")
    .filter((pair) => pair !== "" && !namePattern.test(pair.split("=")[0]));
}

export function isCleartextUrl(url) {
  return /^http:/i.test(url);
}
