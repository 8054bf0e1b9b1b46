import getVideoId from "get-video-id";

import { omitParameters, parseHttpUrl } from "./parse-http-url";
import { BILIBILI_HOST, DROPBOX_HOST, YOUTUBE_HOST } from "./video-hosts";

const YOUTUBE_VIDEO_ID = /^[\w-]{11}$/;
// Playlist and channel embeds have one of these in the video ID's position.
const YOUTUBE_RESERVED_IDS = ["videoseries", "live_stream", "playlist"];
// For example "90", "90.5s" or "1h2m3s".
const YOUTUBE_START_TIME = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)(?:\.\d+)?s?)?$/;

const BILIBILI_TRACKING_PARAMETER =
  /^(?:(?:share|utm|from)_\w+|from|spm_id_from|spmid|vd_source|buvid|bbid|mid|up_id|plat_id|unique_k|timestamp|ts|seid|trackid|is_story_h5|-Arouter)$/;
const DROPBOX_MODE_PARAMETER = /^dl$/;

function getYouTubeVideoId({ href, origin, pathname, searchParams }) {
  // get-video-id reads any parameter whose name ends in "v", so the query comes last.
  return [
    searchParams.get("v"),
    getVideoId(origin + pathname).id,
    getVideoId(href).id,
  ].find(
    (id) =>
      id && YOUTUBE_VIDEO_ID.test(id) && !YOUTUBE_RESERVED_IDS.includes(id),
  );
}

function getYouTubeStartSec({ hash, searchParams }) {
  const startTime =
    searchParams.get("t") ??
    searchParams.get("start") ??
    new URLSearchParams(hash.slice(1)).get("t");
  const [, hours = 0, minutes = 0, seconds = 0] =
    startTime?.match(YOUTUBE_START_TIME) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function normalizeYouTubeUrl(url) {
  const videoId = getYouTubeVideoId(url);
  if (!videoId) {
    return null;
  }
  const watchUrl = `https://www.youtube.com/watch?v=${videoId}`;
  const startSec = getYouTubeStartSec(url);
  return startSec > 0 ? `${watchUrl}&t=${startSec}` : watchUrl;
}

function normalizeBilibiliUrl(url) {
  const query = omitParameters(url, BILIBILI_TRACKING_PARAMETER).join("&");
  return `https://www.bilibili.com${url.pathname}${query && `?${query}`}`;
}

function normalizeDropboxUrl(url) {
  const query = [...omitParameters(url, DROPBOX_MODE_PARAMETER), "dl=1"].join(
    "&",
  );
  return `https://www.dropbox.com${url.pathname}?${query}`;
}

/** Whether `videoUrl` is a YouTube playlist that names no video. */
export function isPlaylistUrl(videoUrl) {
  const url = new URL(videoUrl);
  return (
    YOUTUBE_HOST.test(url.hostname) &&
    url.searchParams.has("list") &&
    !getYouTubeVideoId(url)
  );
}

/**
 * Returns the canonical form of a YouTube, bilibili or Dropbox link, without
 * tracking parameters. Returns null for any other host, and for a YouTube link
 * that names no video.
 */
export function normalizeVideoUrl(videoUrl) {
  const url = parseHttpUrl(videoUrl);
  if (!url) {
    return null;
  }
  const { hostname } = url;
  if (YOUTUBE_HOST.test(hostname)) {
    return normalizeYouTubeUrl(url);
  }
  if (BILIBILI_HOST.test(hostname)) {
    return normalizeBilibiliUrl(url);
  }
  if (DROPBOX_HOST.test(hostname)) {
    return normalizeDropboxUrl(url);
  }
  return null;
}
