import { router } from "expo-router";
import { useEffect } from "react";

export default function NotFoundRoute() {
  // Not a Redirect, which would stack a second copy of the tabs.
  useEffect(() => {
    router.dismissTo("/");
  }, []);
  return null;
}
