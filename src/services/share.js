import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

export function createShareService() {
  return { consumeSharedText };
}

/** Returns the text last shared to the app and clears it, or returns null. */
function consumeSharedText() {
  // The iOS module throws in an app that has no share extension.
  if (Platform.OS !== "android") {
    return null;
  }
  // Not useIncomingShare or the resolved payloads: they request the shared URL.
  const [payload] = getSharedPayloads();
  if (!payload) {
    return null;
  }
  clearSharedPayloads();
  return payload.value;
}
