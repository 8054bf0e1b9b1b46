import ipaddr from "ipaddr.js";

import { isOversized } from "../constants/limits";
import { normalizeAddressText } from "../network/normalize-address-text";
import { omitParameters, parseHttpUrl } from "./parse-http-url";

const PRIVATE_DOMAIN =
  /\.(?:arpa|corp|fritz\.box|home|internal|intranet|lan|local|localdomain|localhost|test)$/;

function isPublicHost(hostname) {
  // Removes the brackets of an IPv6 address and the root dot of a domain name.
  const host = hostname.replace(/^\[|[\].]$/g, "");
  if (ipaddr.isValid(host)) {
    return ipaddr.process(host).range() === "unicast";
  }
  return host.includes(".") && !PRIVATE_DOMAIN.test(host);
}

/**
 * Parses the resolver address setting.
 *
 * Returns `{ url }`, where `url` is null for blank text, or
 * `{ error: "oversized" | "invalid" }`.
 */
export function parseResolverAddress(text) {
  if (isOversized(text)) {
    return { error: "oversized" };
  }
  const address = normalizeAddressText(text);
  if (address === "") {
    return { url: null };
  }
  const url = parseHttpUrl(address);
  if (!url) {
    return { error: "invalid" };
  }
  url.hash = "";
  // Percent-encoding can make the URL longer than the text.
  return isOversized(url.href) ? { error: "oversized" } : { url: url.href };
}

/** `url` is omitted, because resolvers publish their address as `https://host/?url=`. */
function getQueryPairs(resolverUrl) {
  return omitParameters(resolverUrl, /^url$/);
}

/** Returns the URL that resolves `originalUrl`. It contains no credentials. */
export function buildResolverRequestUrl(resolverBaseUrl, originalUrl) {
  const url = new URL(resolverBaseUrl);
  const query = [
    ...getQueryPairs(url),
    `url=${encodeURIComponent(originalUrl)}`,
  ].join("&");
  return `${url.origin}${url.pathname}?${query}`;
}

/**
 * Whether a request URL for this resolver can be given to other players: they
 * can reach it, and it has no credentials, path or query to carry a token.
 */
export function isPublicResolverUrl(resolverBaseUrl) {
  const url = parseHttpUrl(resolverBaseUrl);
  return (
    url?.protocol === "https:" &&
    url.username === "" &&
    url.password === "" &&
    url.pathname === "/" &&
    getQueryPairs(url).length === 0 &&
    isPublicHost(url.hostname)
  );
}
