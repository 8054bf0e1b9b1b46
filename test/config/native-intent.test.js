import { redirectSystemPath } from "../../app/+native-intent";

it.each([
  ["headnote://expo-sharing", "/video"],
  ["headnote://settings", "headnote://settings"],
  ["/", "/"],
])("routes %s to %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
