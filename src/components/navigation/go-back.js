import { router } from "expo-router";

/** A screen opened by a link has no previous screen, so it leads to Chat. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
