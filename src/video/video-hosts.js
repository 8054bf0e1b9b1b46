export const YOUTUBE_HOST =
  /^(?:(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com|(?:www\.)?youtu\.be)$/;
export const BILIBILI_HOST = /^(?:(?:www|m)\.)?bilibili\.com$/;
export const DROPBOX_HOST = /^(?:www\.)?dropbox\.com$/;

/** Sites whose links identify a video by an ASCII ID, never by a file name. */
export const VIDEO_SITE_HOST =
  /(?:^|\.)(?:youtube(?:-nocookie)?\.com|youtu\.be|twitch\.tv|vimeo\.com|bilibili\.com|b23\.tv|nicovideo\.jp|nico\.ms|dailymotion\.com|tiktok\.com)$/;
