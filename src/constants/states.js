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
