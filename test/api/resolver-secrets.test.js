import { containsResolverSecret } from "../../src/api/resolver-secrets";

function checkReply(resolverBaseUrl, replyUrl) {
  return containsResolverSecret(new URL(replyUrl), new URL(resolverBaseUrl));
}

describe("containsResolverSecret", () => {
  it.each([
    ["https://me:pw@r.example/", "https://me:pw@cdn.example/a.mp4"],
    ["https://me:pw@r.example/", "https://cdn.example/?auth=bWU6cHc%3D"],
    ["http://KEY:x@r.example/", "https://cdn.example/KEY/a.mp4"],
    ["https://r.example/a8f3-k2p9", "https://cdn.example/a8f3-k2p9/a.mp4"],
    ["https://apikey@r.example/", "https://cdn.example/apikey/a.mp4"],
    ["https://r.example/?token=abc", "https://cdn.example/?t=abc"],
    ["https://r.example/?k=a8f3k2p9", "https://cdn.example/va8f3k2p9x.mp4"],
    ["https://r.example/?k=A8F3K2P9", "https://a8f3k2p9.cdn.example/"],
    [
      "https://r.example/?k=correcthorsebattery",
      "https://cdn.example/#correcthorsebattery",
    ],
    ["https://r.example/?a8f3k2p9", "https://cdn.example/?a8f3k2p9"],
    ["https://r.example/a8f3k2p9/get", "https://cdn.example/a8f3k2p9/a.mp4"],
    ["https://r.example/?key=a+b/c", "https://cdn.example/?k=a%2Bb%2Fc"],
    [
      "https://r.example/?key=a%2Fb",
      "https://sso.example/?next=%3Fkey%3Da%252Fb",
    ],
    ["https://r.example/?key=秘密", "https://cdn.example/秘密"],
  ])("finds the secret of %s in %s", (resolverBaseUrl, replyUrl) => {
    expect(checkReply(resolverBaseUrl, replyUrl)).toBe(true);
  });

  it.each([
    ["https://r.example/?format=mp4", "https://cdn.example/a.mp4?format=mp4"],
    ["https://r.example/?quality=1080p60", "https://cdn.example/1080p60.mp4"],
    ["https://r.example/?site=bilibili", "https://cdn.example/bilibili/a.mp4"],
    ["https://r.example/download", "https://cdn.example/download/a.mp4"],
    ["https://r.example/?key=1", "https://cdn.example/v1080.mp4"],
    ["https://r.example/?token=a8f3k2p9", "https://cdn.example/?token=other"],
    [
      "https://r.example/video-resolver",
      "https://r.example/video-resolver/a.mp4",
    ],
    [
      "https://r.example/?format=mp4_1080p",
      "https://cdn.example/mp4_1080p/a.mp4",
    ],
  ])("finds no secret of %s in %s", (resolverBaseUrl, replyUrl) => {
    expect(checkReply(resolverBaseUrl, replyUrl)).toBe(false);
  });
});
