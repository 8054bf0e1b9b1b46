// expo-sharing opens this URL when another app shares text with Headnote.
const SHARE_URL = "headnote://expo-sharing";

export function redirectSystemPath({ path }) {
  return path.startsWith(SHARE_URL) ? "/video" : path;
}
