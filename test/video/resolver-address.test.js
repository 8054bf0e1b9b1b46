import {
  buildResolverRequestUrl,
  isPublicResolverUrl,
  parseResolverAddress,
} from "../../src/video/resolver-address";

describe("parseResolverAddress", () => {
  it.each([
    ["", null],
    [" \n", null],
    [" Https://Resolver.Example\u200b ", "https://resolver.example/"],
    ["ｈｔｔｐ：／／１０。０。０。２：８０８０", "http://10.0.0.2:8080/"],
    [
      "https://resolver.example/api?key=a%2Bb#usage",
      "https://resolver.example/api?key=a%2Bb",
    ],
    [
      "https://user:pass@resolver.example",
      "https://user:pass@resolver.example/",
    ],
  ])("reads %j as %j", (text, expected) => {
    expect(parseResolverAddress(text)).toEqual({ url: expected });
  });

  it.each([
    "resolver.example",
    "localhost:8080",
    "ftp://resolver.example",
    "https://",
    "https://resolver.example/a b",
    "https://resolver.example:99999",
  ])("rejects %j", (text) => {
    expect(parseResolverAddress(text)).toEqual({ error: "invalid" });
  });

  it.each([
    ["as typed", "a".repeat(2000)],
    ["once percent-encoded", "あ".repeat(300)],
  ])("rejects an address that is oversized %s", (_, path) => {
    expect(parseResolverAddress(`https://resolver.example/${path}`)).toEqual({
      error: "oversized",
    });
  });
});

describe("buildResolverRequestUrl", () => {
  it.each([
    ["https://r.example", "https://r.example/?url=http%3A%2F%2Fv"],
    ["https://r.example/?url=", "https://r.example/?url=http%3A%2F%2Fv"],
    ["https://user:pass@r.example/", "https://r.example/?url=http%3A%2F%2Fv"],
    [
      "https://r.example:8/api?k=a%20b+c/=&hd",
      "https://r.example:8/api?k=a%20b+c/=&hd&url=http%3A%2F%2Fv",
    ],
  ])("extends %s to %s", (resolverBaseUrl, expected) => {
    expect(buildResolverRequestUrl(resolverBaseUrl, "http://v")).toBe(expected);
  });
});

describe("isPublicResolverUrl", () => {
  it.each([
    ["https://resolver.example", true],
    ["https://resolver.example:8443/", true],
    ["https://resolver.example/?url=", true],
    ["https://172.32.0.1/", true],
    ["http://resolver.example/", false],
    ["https://token@resolver.example/", false],
    ["https://:token@resolver.example/", false],
    ["https://resolver.example/token", false],
    ["https://resolver.example/?key=token", false],
    ["https://localhost/", false],
    ["https://nas/", false],
    ["https://nas.local./", false],
    ["https://nas.home.arpa/", false],
    ["https://192.168.1.20/", false],
    ["https://100.64.0.1/", false],
    ["https://0x7f.1/", false],
    ["https://[fd00::1]/", false],
    ["https://[::ffff:192.168.1.20]/", false],
  ])("for %s returns %s", (resolverBaseUrl, expected) => {
    expect(isPublicResolverUrl(resolverBaseUrl)).toBe(expected);
  });
});
