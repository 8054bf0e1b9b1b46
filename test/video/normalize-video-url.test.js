import { normalizeVideoUrl } from "../../src/video/normalize-video-url";

describe("normalizeVideoUrl", () => {
  it.each([
    "https://youtu.be/aB3_dE6-gH9?si=tracking",
    "http://youtube.com/watch?feature=share&v=aB3_dE6-gH9",
    "https://WWW.YouTube.com/watch?v=aB3_dE6-gH9&list=PL1&index=2",
    "https://m.youtube.com/watch?v=aB3_dE6-gH9",
    "https://music.youtube.com/watch?v=aB3_dE6-gH9",
    "https://youtube.com/shorts/aB3_dE6-gH9/",
    "https://www.youtube.com/live/aB3_dE6-gH9?feature=shared",
    "https://www.youtube.com/embed/aB3_dE6-gH9",
    "https://www.youtube-nocookie.com/embed/aB3_dE6-gH9",
    "https://www.youtube.com/watch/aB3_dE6-gH9",
    "https://www.youtube.com/e/aB3_dE6-gH9",
    "https://www.youtube.com/?vi=aB3_dE6-gH9",
    "https://www.youtube.com/attribution_link?u=%2Fwatch%3Fv%3DaB3_dE6-gH9",
    "https://www.youtube.com/watch?rv=zzzzzzzzzzz&v=aB3_dE6-gH9",
    "https://www.youtube.com/live/aB3_dE6-gH9?rv=zzzzzzzzzzz",
    "https://youtu.be/aB3_dE6-gH9?t=0",
    "https://youtu.be/aB3_dE6-gH9?t=soon",
  ])("converts %s to a watch URL", (url) => {
    expect(normalizeVideoUrl(url)).toBe(
      "https://www.youtube.com/watch?v=aB3_dE6-gH9",
    );
  });

  it.each([
    "?t=3723",
    "?t=3723s",
    "?t=3723.9",
    "?t=1h2m3s",
    "?t=62m3",
    "?start=3723",
    "#t=1h2m3s",
  ])("converts the start time %s to whole seconds", (suffix) => {
    expect(normalizeVideoUrl(`https://youtu.be/aB3_dE6-gH9${suffix}`)).toBe(
      "https://www.youtube.com/watch?v=aB3_dE6-gH9&t=3723",
    );
  });

  it.each([
    [
      "https://m.bilibili.com/video/BV1ab4y1c7de?p=2&share_source=copy&t=30",
      "https://www.bilibili.com/video/BV1ab4y1c7de?p=2&t=30",
    ],
    [
      "http://bilibili.com/video/BV1ab4y1c7de/?vd_source=1#reply",
      "https://www.bilibili.com/video/BV1ab4y1c7de/",
    ],
    [
      "https://www.dropbox.com/scl/fi/id/a%20b.mp4?rlkey=k1&e=1&st=s2&dl=0",
      "https://www.dropbox.com/scl/fi/id/a%20b.mp4?rlkey=k1&e=1&st=s2&dl=1",
    ],
    [
      "https://www.bilibili.com/festival/gala?bvid=BV1ab4y1c77d",
      "https://www.bilibili.com/festival/gala?bvid=BV1ab4y1c77d",
    ],
    [
      "https://dropbox.com/s/id/a.mp4?raw=1",
      "https://www.dropbox.com/s/id/a.mp4?raw=1&dl=1",
    ],
  ])("converts %s to %s", (url, expected) => {
    expect(normalizeVideoUrl(url)).toBe(expected);
  });

  it.each([
    "https://www.youtube.com/playlist?list=PL1",
    "https://www.youtube.com/embed/videoseries?list=PL1",
    "https://www.youtube.com/embed/live_stream?channel=UC1",
    "https://www.youtube.com/@channel/live",
    "https://www.youtube.com/watch?v=a%26b",
    "https://www.youtube.com/user/name/playlists",
    "https://youtu.be/",
  ])("returns null for %s, which names no video", (url) => {
    expect(normalizeVideoUrl(url)).toBeNull();
  });

  it.each([
    "https://video.example/watch?v=aB3_dE6-gH9",
    "https://notyoutube.com/watch?v=aB3_dE6-gH9",
    "https://youtube.com.video.example/watch?v=aB3_dE6-gH9",
    "https://youtube.com@video.example/watch?v=aB3_dE6-gH9",
    "https://video.example/youtu.be/aB3_dE6-gH9",
    "https://live.bilibili.com/123",
    "https://b23.tv/aB3",
    "https://mydropbox.com/s/id/a.mp4",
  ])("returns null for %s, which is on another host", (url) => {
    expect(normalizeVideoUrl(url)).toBeNull();
  });
});
