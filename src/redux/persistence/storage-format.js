export const FORMAT_VERSION = 1;
export const KEY_PREFIX = "headnote:";
