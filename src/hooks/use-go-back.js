import { router } from "expo-router";
import { useSelector } from "react-redux";

import { selectHasActiveTarget } from "../redux/slices/targets-slice";

/** Returns Chat's path, or Connect's while the root layout does not admit Chat. */
export function useHomePath() {
  return useSelector(selectHasActiveTarget) ? "/" : "/connect";
}

/** A screen opened by a link has no previous screen, so it leads to the home path. */
export function useGoBack() {
  const homePath = useHomePath();
  return function goBack() {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(homePath);
    }
  };
}
