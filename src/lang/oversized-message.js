import { MAX_INPUT_LENGTH } from "../constants/limits";

/** The error that a field shows above MAX_INPUT_LENGTH. */
export function getOversizedMessage(t) {
  return t("text.oversized", { max: MAX_INPUT_LENGTH });
}
