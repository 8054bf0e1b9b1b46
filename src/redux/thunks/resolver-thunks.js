import { resolveVideoUrl } from "../../api/resolve-video-url";
import { ResolverErrorCode } from "../../api/resolver-error";

// Big Buck Bunny, so that a test discloses none of the player's links.
const SAMPLE_VIDEO_URL = "https://www.youtube.com/watch?v=aqz-KE-bpKQ";

/** Resolves to the result of `resolveVideoUrl`, or to `{ error: { code, status } }`. */
export function requestResolvedUrl(options) {
  return async (_dispatch, _getState, { services }) => {
    try {
      return await resolveVideoUrl({ fetch: services.fetch, ...options });
    } catch ({ code, status }) {
      if (code !== ResolverErrorCode.ABORTED) {
        services.logger.logError(
          "resolver",
          [code, status].filter(Boolean).join(" "),
        );
      }
      return { error: { code, status } };
    }
  };
}

export function testResolver(resolverBaseUrl) {
  return requestResolvedUrl({ resolverBaseUrl, originalUrl: SAMPLE_VIDEO_URL });
}
