import { router } from "expo-router";
import { useEffect } from "react";

import { useHomePath } from "../src/hooks/use-go-back";

export default function NotFoundRoute() {
  const homePath = useHomePath();
  // Not a Redirect, which would stack a second copy of the tabs.
  useEffect(() => {
    router.dismissTo(homePath);
  }, [homePath]);
  return null;
}
