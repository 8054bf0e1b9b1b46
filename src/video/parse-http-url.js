// The URL parser repairs extra slashes, whitespace and control characters,
// but the game receives the text unrepaired.
const HTTP_URL = /^https?:\/\/(?![/\\])[^\s\p{Cc}\p{Cs}]+$/iu;

/** Returns `text` as a URL object, or null unless it is one http(s) URL. */
export function parseHttpUrl(text) {
  return HTTP_URL.test(text) && URL.canParse(text) ? new URL(text) : null;
}
