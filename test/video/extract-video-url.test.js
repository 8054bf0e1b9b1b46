import { extractVideoUrl } from "../../src/video/extract-video-url";

describe("extractVideoUrl", () => {
  it.each([
    "https://video.example/watch?v=abc",
    "http://Video.Example:80/A%2fb?x=1&y=%#t=3",
    "https://youtu.be/aBcDeFgHiJ_",
    "https://youtu.be/aBcDeFgHiJ-",
    "https://video.example/Heat_(1995)",
    "https://video.example/it's,here.mp4?tags[]=a",
    "https://video.example/日々の動画・夏.mp4",
    "https://resolver.example/?url=https://youtu.be/abc",
    "http://[fd00::1]:8080/a.mp4",
    "https://files.example/【MV】song.mp4",
    "https://files.example/vod/a.mp4/playlist.m3u8",
    `https://video.example/${"a".repeat(300)}`,
  ])("returns %s unchanged", (url) => {
    expect(extractVideoUrl(url)).toEqual({ url });
  });

  it.each([
    " https://b23.tv/aB3\n",
    'Watch "Title" on YouTube\nhttps://b23.tv/aB3',
    "【标题-哔哩哔哩】 https://b23.tv/aB3",
    "看这个https://b23.tv/aB3，很好看",
    "「https://b23.tv/aB3」を見て",
    "（https://b23.tv/aB3）",
    "https://b23.tv/aB3。",
    "https://b23.tv/aB3【标题】",
    '"https://b23.tv/aB3"',
    "'https://b23.tv/aB3',",
    "“https://b23.tv/aB3”",
    "<https://b23.tv/aB3>",
    "[Title](https://b23.tv/aB3)",
    "[https://b23.tv/aB3](https://b23.tv/aB3)",
    "**https://b23.tv/aB3**",
    "`https://b23.tv/aB3`",
    "||https://b23.tv/aB3||",
    "(see https://b23.tv/aB3.)",
    "Seen https://b23.tv/aB3?!",
    "https://b23.tv/aB3👍🏽❤️",
    "Https://b23.tv/aB3",
    "\ufeff\u2068https://b23.tv/aB3\u2069\u200b",
    "https://b23.tv/\u200baB3",
    "https://b23.tv/aB3 https://video.example/second",
    "It starts with https://... like https://b23.tv/aB3",
  ])("extracts the URL from %j", (text) => {
    expect(extractVideoUrl(text)).toEqual({ url: "https://b23.tv/aB3" });
  });

  it.each([
    [
      "https://files.example/My Movie (2020).mp4",
      "https://files.example/My%20Movie%20(2020).mp4",
    ],
    [
      "(https://files.example/Part #1.webm?key=a).",
      "https://files.example/Part%20%231.webm?key=a",
    ],
    ["https://files.example/a.mp4を見て", "https://files.example/a.mp4"],
    [
      "これ見てhttps://youtu.be/aqz-KE-bpKQすごいよ",
      "https://youtu.be/aqz-KE-bpKQ",
    ],
    [
      "https://youtu.be/aqz-KE-bpKQ or clip.mp4",
      "https://youtu.be/aqz-KE-bpKQ",
    ],
    ["https://a.example/watch?v=1 or clip.mp4", "https://a.example/watch?v=1"],
    [
      "https://a.example/page https://b.example/b.mp4",
      "https://a.example/page",
    ],
    ["https://a.example/page\nclip.mp4", "https://a.example/page"],
  ])("reads %j as %s", (text, url) => {
    expect(extractVideoUrl(text)).toEqual({ url });
  });

  it("keeps balanced parentheses inside a Markdown link", () => {
    expect(
      extractVideoUrl("[Heat](https://video.example/Heat_(1995))."),
    ).toEqual({
      url: "https://video.example/Heat_(1995)",
    });
  });

  it.each([
    ["", "required"],
    [" \n\u200b", "required"],
    ["youtu.be/abc", "invalid"],
    ["ftp://video.example/a.mp4", "invalid"],
    ["rtspt://stream.example/live", "stream"],
    ["https://", "invalid"],
    ["https:///a.mp4", "invalid"],
    ["https://video.example:99999/", "invalid"],
  ])("rejects %j as %s", (text, expected) => {
    expect(extractVideoUrl(text)).toEqual({ error: expected });
  });

  it("rejects oversized text", () => {
    const text = "https://video.example/".padEnd(2001, "a");
    expect(extractVideoUrl(text)).toEqual({ error: "oversized" });
  });
});
