const SECRET_PARAMETER_NAME = /auth|key|pass|pwd|secret|sig|token/i;
const MIN_TOKEN_LENGTH = 8;
// Option values such as "bilibili" and "bestvideo" are shorter than this.
const MIN_DIGITLESS_TOKEN_LENGTH = 12;
// A word, a format or version such as "mp4" and "v2", or a resolution.
const PLAIN_WORD =
  /^(?:[A-Z]?[a-z]{1,11}|[a-z]{1,2}\d{1,3}|m3u8|\d{3,4}p\d{0,2}|720|1080|\dk)$/;

/** Returns one character for each byte. Unlike decodeURIComponent, never throws. */
function percentDecode(text) {
  return text.replace(/%([\da-f]{2})/gi, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** Returns the URL's credentials for Basic authentication, or null if it has none. */
export function encodeBasicCredentials({ username, password }) {
  if (username === "" && password === "") {
    return null;
  }
  return btoa(percentDecode(`${username}:${password}`));
}

function isTokenLike(value) {
  const minLength = /\d/.test(value)
    ? MIN_TOKEN_LENGTH
    : MIN_DIGITLESS_TOKEN_LENGTH;
  return (
    value.length >= minLength &&
    !value.split(/[-_.]/).every((word) => PLAIN_WORD.test(word))
  );
}

function getQuerySecrets({ searchParams }) {
  return [...searchParams]
    .map(([name, value]) => ({ name, value: value || name }))
    .filter(
      ({ name, value }) =>
        name !== "url" &&
        (SECRET_PARAMETER_NAME.test(name) || isTokenLike(value)),
    )
    .map(({ value }) => encodeURIComponent(value));
}

function getSecrets(resolverUrl) {
  return [
    // The user name can be an API key.
    resolverUrl.username,
    resolverUrl.password,
    encodeBasicCredentials(resolverUrl),
    ...resolverUrl.pathname.split("/").filter(isTokenLike),
    ...getQuerySecrets(resolverUrl),
  ].filter(Boolean);
}

/**
 * Reduces URL text to space-separated words, so that its encoding does not
 * affect a comparison. A URL nested in a query is encoded twice.
 */
function extractWords(urlText) {
  return percentDecode(percentDecode(urlText))
    .toLowerCase()
    .replace(/[^a-z\d\x80-\xff]+/g, " ")
    .trim();
}

/** Whether `replyUrl` repeats a credential or token of `resolverUrl`. */
export function containsResolverSecret(replyUrl, resolverUrl) {
  const replyWords = ` ${extractWords(replyUrl.href)} `;
  return getSecrets(resolverUrl)
    .map(extractWords)
    .some((secret) =>
      // A short secret can occur inside a longer word by chance.
      replyWords.includes(
        secret.length < MIN_TOKEN_LENGTH ? ` ${secret} ` : secret,
      ),
    );
}
