import {
  activeAddressChanged,
  appBackgrounded,
  historyCleared,
} from "../shared-actions";
import { resolveCanceled, resolveRequested } from "../slices/video-form-slice";
import { resolveAndSendLink } from "../thunks/video-thunks";
import { runLatestTask } from "./listener-patterns";

export function addVideoListeners(listeners) {
  runLatestTask(listeners, {
    startAction: resolveRequested,
    cancelActions: [
      resolveCanceled,
      appBackgrounded,
      activeAddressChanged,
      historyCleared,
    ],
    task: (link, { dispatch, signal }) =>
      dispatch(resolveAndSendLink(link, signal)),
  });
}
