export function shortenUrl(url) {
  return url.replace(/^https?:\/\/(www\.)?/i, "");
}

/** Returns the name that the player gave a link, or else its URL. No title is fetched. */
export function getLinkTitle({ name, originalUrl }) {
  return name || shortenUrl(originalUrl);
}
