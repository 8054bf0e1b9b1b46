import { parseHttpUrl } from "./parse-http-url";

const YOUTUBE_HOST = /^(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com$/;
const YOUTUBE_SHORT_HOST = /^(?:www\.)?youtu\.be$/;
const BILIBILI_HOST = /^(?:(?:www|m)\.)?bilibili\.com$/;
const DROPBOX_HOST = /^(?:www\.)?dropbox\.com$/;

const YOUTUBE_VIDEO_ID = /^[\w-]+$/;
const YOUTUBE_VIDEO_ROUTES = ["shorts", "live", "embed", "v"];
// Playlist and channel embeds have one of these in the video ID's position.
const YOUTUBE_RESERVED_IDS = ["videoseries", "live_stream", "playlist"];
// For example "90", "90.5s" or "1h2m3s".
const YOUTUBE_START_TIME = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)(?:\.\d+)?s?)?$/;

const BILIBILI_POSITION_PARAMETERS = ["p", "t"];
const DROPBOX_ACCESS_PARAMETERS = ["rlkey", "st"];

function getYouTubeVideoId({ hostname, pathname, searchParams }) {
  const [, firstSegment, secondSegment] = pathname.split("/");
  if (YOUTUBE_SHORT_HOST.test(hostname)) {
    return firstSegment;
  }
  if (YOUTUBE_VIDEO_ROUTES.includes(firstSegment)) {
    return secondSegment;
  }
  return searchParams.get("v");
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
  const videoId = getYouTubeVideoId(url) ?? "";
  if (
    !YOUTUBE_VIDEO_ID.test(videoId) ||
    YOUTUBE_RESERVED_IDS.includes(videoId)
  ) {
    return null;
  }
  const watchUrl = `https://www.youtube.com/watch?v=${videoId}`;
  const startSec = getYouTubeStartSec(url);
  return startSec > 0 ? `${watchUrl}&t=${startSec}` : watchUrl;
}

function pickParameters(url, names) {
  return [...url.searchParams].filter(([name]) => names.includes(name));
}

function formatUrl(origin, pathname, parameters) {
  const query = new URLSearchParams(parameters).toString();
  return query ? `${origin}${pathname}?${query}` : `${origin}${pathname}`;
}

function normalizeBilibiliUrl(url) {
  const parameters = pickParameters(url, BILIBILI_POSITION_PARAMETERS);
  return formatUrl("https://www.bilibili.com", url.pathname, parameters);
}

function normalizeDropboxUrl(url) {
  return formatUrl("https://www.dropbox.com", url.pathname, [
    ...pickParameters(url, DROPBOX_ACCESS_PARAMETERS),
    ["dl", "1"],
  ]);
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
  if (YOUTUBE_HOST.test(hostname) || YOUTUBE_SHORT_HOST.test(hostname)) {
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
