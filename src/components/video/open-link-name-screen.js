import { router } from "expo-router";

/** `linkId` is null if the link could not be saved. */
export function openLinkNameScreen(linkId) {
  if (linkId !== null) {
    router.navigate({ pathname: "/name-link", params: { id: linkId } });
  }
}
