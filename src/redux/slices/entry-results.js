import { MessageResult } from "../../constants/states";
import {
  entriesCanceled,
  entryQueued,
  inputFailed,
  inputSent,
} from "./chatbox-slice";

/**
 * Calls `setResult(state, entry, result)` whenever an outbox entry gets a new
 * MessageResult. It adds matchers, so it must follow every `addCase`.
 */
export function addEntryResultMatchers(builder, setResult) {
  function setResults(state, entries, result) {
    entries.forEach((entry) => setResult(state, entry, result));
  }

  builder
    .addMatcher(entryQueued.match, (state, { payload }) => {
      setResults(state, payload.replacedEntries, MessageResult.REPLACED);
      setResults(state, [payload.entry], MessageResult.QUEUED);
    })
    .addMatcher(entriesCanceled.match, (state, { payload: entries }) => {
      setResults(state, entries, MessageResult.FAILED);
    })
    .addMatcher(inputSent.match, (state, { payload: { send } }) => {
      setResults(state, send.entries, MessageResult.SENT);
    })
    .addMatcher(inputFailed.match, (state, { payload: { send } }) => {
      setResults(state, send.entries, MessageResult.FAILED);
    });
}
