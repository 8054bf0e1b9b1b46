import { MAX_MESSAGE_LENGTH } from "../chatbox/protocol";
import { parseHttpUrl } from "../video/parse-http-url";
import {
  buildResolverRequestUrl,
  isPublicResolverUrl,
} from "../video/resolver-address";
import { ResolverError, ResolverErrorCode } from "./resolver-error";
import {
  containsResolverSecret,
  encodeBasicCredentials,
} from "./resolver-secrets";

const RESOLVER_TIMEOUT_MS = 8000;
const MAX_REPLY_BYTES = 64 * 1024;

async function readBodyText(response) {
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let byteCount = 0;
  let text = "";
  while (true) {
    const { done, value } = await reader.read();
    if (done) {
      return text + decoder.decode();
    }
    byteCount += value.byteLength;
    if (byteCount > MAX_REPLY_BYTES) {
      throw new ResolverError(
        ResolverErrorCode.INVALID_REPLY,
        `Resolver reply exceeds ${MAX_REPLY_BYTES} bytes`,
      );
    }
    text += decoder.decode(value, { stream: true });
  }
}

async function readJsonUrl(response) {
  const text = response.body ? await readBodyText(response) : "";
  try {
    return JSON.parse(text)?.url;
  } catch (error) {
    throw new ResolverError(
      ResolverErrorCode.INVALID_REPLY,
      "Resolver reply is not valid JSON",
      { cause: error },
    );
  }
}

function getRedirectUrl({ headers, status }, resolverUrl) {
  const location = headers.get("location");
  if (!location || !URL.canParse(location, resolverUrl.origin)) {
    throw new ResolverError(
      ResolverErrorCode.INVALID_REPLY,
      `Resolver replied HTTP ${status} with no valid Location`,
    );
  }
  const redirectUrl = new URL(location, resolverUrl.origin);
  // A redirect on the same host is an HTTPS upgrade or a login page, not media.
  if (redirectUrl.hostname === resolverUrl.hostname) {
    throw new ResolverError(
      ResolverErrorCode.SAME_HOST_REDIRECT,
      `Resolver redirected to its own host ${resolverUrl.hostname}`,
    );
  }
  return redirectUrl.href;
}

function validateReplyUrl(replyUrl, resolverUrl) {
  const url = typeof replyUrl === "string" ? parseHttpUrl(replyUrl) : null;
  if (!url) {
    throw new ResolverError(
      ResolverErrorCode.INVALID_REPLY,
      "Resolver reply contains no http(s) URL",
    );
  }
  if (containsResolverSecret(url, resolverUrl)) {
    throw new ResolverError(
      ResolverErrorCode.SECRET_IN_REPLY,
      "Resolver reply repeats a secret of resolverBaseUrl",
    );
  }
}

async function requestSendableUrl({
  fetch,
  resolverBaseUrl,
  originalUrl,
  signal,
}) {
  const resolverUrl = new URL(resolverBaseUrl);
  const requestUrl = buildResolverRequestUrl(resolverBaseUrl, originalUrl);
  // expo/fetch derives no Authorization header from credentials in a URL.
  const basicCredentials = encodeBasicCredentials(resolverUrl);
  const response = await fetch(requestUrl, {
    headers: basicCredentials
      ? { Authorization: `Basic ${basicCredentials}` }
      : {},
    credentials: "omit",
    redirect: "manual",
    signal,
  });

  const isRedirect = response.status >= 300 && response.status < 400;
  if (!response.ok && !isRedirect) {
    throw new ResolverError(
      ResolverErrorCode.HTTP_STATUS,
      `Resolver replied HTTP ${response.status}`,
      { status: response.status },
    );
  }
  const replyUrl = isRedirect
    ? getRedirectUrl(response, resolverUrl)
    : await readJsonUrl(response);
  validateReplyUrl(replyUrl, resolverUrl);

  const candidateUrls = [replyUrl];
  // A video player that loads the request URL follows the same redirect.
  if (isRedirect && isPublicResolverUrl(resolverBaseUrl)) {
    candidateUrls.push(requestUrl);
  }
  const url = candidateUrls.find(({ length }) => length <= MAX_MESSAGE_LENGTH);
  return url ? { url } : { url: null, reason: "tooLong" };
}

/**
 * Asks the resolver for a form of `originalUrl` that a headset can play.
 *
 * Resolves to `{ url }`, or to `{ url: null, reason: "tooLong" }` when the
 * result does not fit in the chatbox. Rejects with a ResolverError, also
 * when the optional `signal` aborts.
 */
export async function resolveVideoUrl({
  fetch,
  resolverBaseUrl,
  originalUrl,
  signal,
}) {
  if (signal?.aborted) {
    throw new ResolverError(
      ResolverErrorCode.ABORTED,
      "Resolver request was aborted before it started",
    );
  }

  // Aborting is not enough: on iOS, expo/fetch never settles a body read when
  // the connection fails between the headers and that read.
  let rejectRequest;
  const interruption = new Promise((_, reject) => {
    rejectRequest = reject;
  });
  function handleAbort() {
    rejectRequest(
      new ResolverError(
        ResolverErrorCode.ABORTED,
        "Resolver request was aborted",
      ),
    );
  }
  function handleTimeout() {
    rejectRequest(
      new ResolverError(
        ResolverErrorCode.TIMEOUT,
        `Resolver request timed out after ${RESOLVER_TIMEOUT_MS} ms`,
      ),
    );
  }

  const controller = new AbortController();
  const timeoutId = setTimeout(handleTimeout, RESOLVER_TIMEOUT_MS);
  signal?.addEventListener("abort", handleAbort);
  try {
    return await Promise.race([
      interruption,
      requestSendableUrl({
        fetch,
        resolverBaseUrl,
        originalUrl,
        signal: controller.signal,
      }),
    ]);
  } catch (error) {
    if (error instanceof ResolverError) {
      throw error;
    }
    throw new ResolverError(
      ResolverErrorCode.UNREACHABLE,
      "Resolver connection failed",
      { cause: error },
    );
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener("abort", handleAbort);
    // Closes the connection unless the reply was read to its end.
    controller.abort();
  }
}
