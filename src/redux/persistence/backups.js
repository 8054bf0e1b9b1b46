import { KEY_PREFIX } from "./storage-format";

function getBackupKeyPrefix(sliceName) {
  return `${KEY_PREFIX}backup:${sliceName}:`;
}

/** The key ends in a timestamp, so a backup never overwrites an earlier one. */
export function writeBackup(storage, sliceName, serializedState) {
  return storage.setItem(
    getBackupKeyPrefix(sliceName) + Date.now(),
    serializedState,
  );
}

export async function removeBackups(storage, sliceNames) {
  const prefixes = sliceNames.map(getBackupKeyPrefix);
  const backupKeys = (await storage.getAllKeys()).filter((key) =>
    prefixes.some((prefix) => key.startsWith(prefix)),
  );
  await Promise.all(backupKeys.map((key) => storage.removeItem(key)));
}
