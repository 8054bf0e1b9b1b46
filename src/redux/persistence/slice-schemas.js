import Joi from "joi";

import { MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from "../../constants/limits";
import {
  BroadcastState,
  MessageResult,
  MessageSource,
  ResolveState,
  TargetKind,
} from "../../constants/states";
import { THEME_NAMES } from "../../constants/theme";
import { LANGUAGE_CODES } from "../../lang/languages";
import { ipSchema, portSchema } from "../../network/address-schemas";

const flag = Joi.boolean();
const requiredString = Joi.string().required();
const text = Joi.string().allow("");
const timestamp = Joi.string().isoDate();
const intervalSec = Joi.number()
  .integer()
  .min(MIN_INTERVAL_SEC)
  .max(MAX_INTERVAL_SEC);

function createEnumSchema(constants) {
  return Joi.valid(...Object.values(constants));
}

function createListSchema(fields) {
  return Joi.array().items(Joi.object({ id: requiredString, ...fields }));
}

const MESSAGE_FIELDS = {
  text: text.required(),
  source: createEnumSchema(MessageSource).default(MessageSource.TYPED),
  sentAt: timestamp.required(),
  targetId: requiredString,
  notify: flag.default(false),
  hasTimerLine: flag.default(false),
  isChunk: flag,
};

const messageList = createListSchema({
  ...MESSAGE_FIELDS,
  result: createEnumSchema(MessageResult).required(),
});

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
      kind: createEnumSchema(TargetKind).default(TargetKind.UNKNOWN),
      lastConnectedAt: timestamp.allow(null).default(null),
      isActive: flag.default(false),
      isConfirmed: flag.default(false),
    }),
  },
  messages: { items: messageList, pendingEdits: messageList },
  chatbox: {
    chunkedSend: Joi.object({
      chunks: createListSchema(MESSAGE_FIELDS).required(),
      sentCount: Joi.number().integer().min(0).default(0),
      shouldRepeat: flag.default(false),
      isPaused: flag.default(true),
    }).allow(null),
  },
  draft: {
    text,
    source: Joi.valid(MessageSource.TYPED, MessageSource.VOICE),
    editedMessageId: Joi.string().allow(null),
    textBeforeEdit: text,
  },
  phrases: {
    items: createListSchema({ text: text.required() }),
    isCustomized: flag,
  },
  status: {
    text,
    committedText: text.allow(null),
    foreverOn: flag,
    showTimer: flag,
    sessionStartedAt: timestamp.allow(null),
    durationStartedAt: timestamp.allow(null),
    intervalSec,
    pendingIntervalSec: intervalSec.allow(null),
    state: createEnumSchema(BroadcastState),
    lastForegroundAt: timestamp.allow(null),
    isResetOffered: flag,
  },
  savedStatuses: {
    items: createListSchema({
      text: text.required(),
      isInRotation: flag.default(true),
    }),
    isCustomized: flag,
    isRotationOn: flag,
  },
  videoLinks: {
    items: createListSchema({
      originalUrl: requiredString,
      name: text.default(""),
      resolvedUrl: Joi.string().allow(null).default(null),
      resolveState: createEnumSchema(ResolveState).default(ResolveState.NONE),
      result: createEnumSchema(MessageResult).allow(null).default(null),
      createdAt: timestamp.required(),
    }),
  },
  savedLinks: {
    items: createListSchema({
      originalUrl: requiredString,
      name: text.default(""),
    }),
  },
  settings: {
    defaultIntervalSec: intervalSec,
    notifySound: flag,
    notifyOnRefresh: flag,
    liveTyping: flag,
    stackMessages: flag,
    slimBubble: flag,
    largeChatText: flag,
    keepChatAwake: flag,
    sendInBackground: flag,
    resolveForHeadset: flag,
    resolverBaseUrl: Joi.string().allow(null),
    language: Joi.valid("system", ...LANGUAGE_CODES),
    secondLanguage: Joi.valid(null, ...LANGUAGE_CODES),
    dictationLocale: Joi.string(),
    isDictationHintDismissed: flag,
    appearance: Joi.valid("system", ...THEME_NAMES),
  },
};
