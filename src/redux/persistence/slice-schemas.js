import Joi from "joi";

import { MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from "../../constants/limits";
import { THEME_NAMES } from "../../constants/theme";
import { LANGUAGE_CODES } from "../../lang/languages";
import { ipSchema, portSchema } from "../../network/address-schemas";

const text = Joi.string().allow("");
const timestamp = Joi.string().isoDate();
const intervalSec = Joi.number()
  .integer()
  .min(MIN_INTERVAL_SEC)
  .max(MAX_INTERVAL_SEC);

function createListSchema(fields) {
  return Joi.array().items(
    Joi.object({ id: Joi.string().required(), ...fields }),
  );
}

/**
 * The persisted fields of each persisted slice. A missing top-level field takes
 * its value from the slice's initial state.
 */
export const SLICE_SCHEMAS = {
  targets: {
    items: createListSchema({
      label: Joi.string().default(Joi.ref("ip")),
      ip: ipSchema.required(),
      port: portSchema.required(),
      kind: Joi.valid("pc", "headset", "unknown").default("unknown"),
      lastConnectedAt: timestamp.allow(null).default(null),
      isActive: Joi.boolean().default(false),
    }),
  },
  messages: {
    items: createListSchema({
      text: text.required(),
      source: Joi.valid("typed", "voice", "status", "video").default("typed"),
      sentAt: timestamp.required(),
      targetId: Joi.string().required(),
      result: Joi.valid("queued", "sent", "failed", "replaced").required(),
      notify: Joi.boolean().default(false),
      hasTimerLine: Joi.boolean().default(false),
    }),
  },
  draft: {
    text,
    source: Joi.valid("typed", "voice"),
  },
  phrases: {
    items: createListSchema({ text: text.required() }),
    isCustomized: Joi.boolean(),
  },
  status: {
    text,
    foreverOn: Joi.boolean(),
    showTimer: Joi.boolean(),
    sessionStartedAt: timestamp.allow(null),
    intervalSec,
    state: Joi.valid("idle", "broadcasting", "paused"),
    lastForegroundAt: timestamp.allow(null),
  },
  savedStatuses: {
    items: createListSchema({
      text: text.required(),
      isInRotation: Joi.boolean().default(true),
    }),
    isRotationOn: Joi.boolean(),
  },
  videoLinks: {
    items: createListSchema({
      originalUrl: Joi.string().required(),
      resolvedUrl: Joi.string().allow(null).default(null),
      resolveState: Joi.valid(
        "none",
        "resolving",
        "resolved",
        "failed",
      ).default("none"),
      createdAt: timestamp.required(),
    }),
  },
  settings: {
    defaultIntervalSec: intervalSec,
    notifySound: Joi.boolean(),
    notifyOnRefresh: Joi.boolean(),
    liveTyping: Joi.boolean(),
    keepChatAwake: Joi.boolean(),
    sendInBackground: Joi.boolean(),
    resolveForHeadset: Joi.boolean(),
    resolverBaseUrl: Joi.string().allow(null),
    language: Joi.valid("system", ...LANGUAGE_CODES),
    dictationLocale: Joi.string(),
    appearance: Joi.valid("system", ...THEME_NAMES),
  },
};
