import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../contexts/services-context";
import { selectIsForeground } from "../redux/slices/device-slice";

export function useSpeechPermission() {
  const { speech } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [isDenied, setIsDenied] = useState(false);

  // The player may have changed the permission in the system settings.
  useEffect(() => {
    if (isForeground) {
      speech
        .getPermission()
        .then((permission) => setIsDenied(permission === "denied"));
    }
  }, [speech, isForeground]);

  /** Resolves to whether dictation may start. */
  async function requestPermission() {
    const permission = await speech.requestPermission();
    setIsDenied(permission === "denied");
    return permission === "granted";
  }

  return { isDenied, requestPermission };
}
