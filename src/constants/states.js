// The values of the first five are stored, so they cannot change.

export const MessageResult = {
  QUEUED: "queued",
  SENT: "sent",
  FAILED: "failed",
  REPLACED: "replaced",
};

export const MessageSource = {
  TYPED: "typed",
  VOICE: "voice",
  STATUS: "status",
  VIDEO: "video",
};

export const BroadcastState = {
  IDLE: "idle",
  BROADCASTING: "broadcasting",
  PAUSED: "paused",
};

export const ResolveState = {
  NONE: "none",
  RESOLVING: "resolving",
  RESOLVED: "resolved",
  FAILED: "failed",
};

export const TargetKind = { HEADSET: "headset", PC: "pc", UNKNOWN: "unknown" };

export const SendKind = {
  MESSAGE: "message",
  LINK: "link",
  CLEAR: "clear",
  TEST: "test",
  STATUS_START: "statusStart",
  CHUNK: "chunk",
  LIVE_TEXT: "liveText",
  STATUS_REFRESH: "statusRefresh",
};

export const ConnectionStatus = {
  DISCONNECTED: "disconnected",
  READY: "ready",
  ERROR: "error",
};

export const ForegroundServiceState = {
  STOPPED: "stopped",
  STARTING: "starting",
  RUNNING: "running",
  REFUSED: "refused",
};

/** What a broadcast is doing, as the screens name it. */
export const BroadcastActivity = {
  STOPPED: "stopped",
  SENDING: "sending",
  NO_WIFI: "noWifi",
  IN_BACKGROUND: "inBackground",
  FAILING: "failing",
  EMPTY: "empty",
  WAITING_FOR_LINK: "waitingForLink",
  WAITING_FOR_CHUNKS: "waitingForChunks",
};

export const LiveTypingState = {
  OFF: "off",
  ACTIVE: "active",
  WAITING: "waiting",
  FAILING: "failing",
  PAUSED: "paused",
};

export const DictationPhase = {
  IDLE: "idle",
  STARTING: "starting",
  LISTENING: "listening",
};

export const StorageProblem = {
  CORRUPT: "corrupt",
  DISABLED: "disabled",
  WRITE_FAILED: "writeFailed",
};
