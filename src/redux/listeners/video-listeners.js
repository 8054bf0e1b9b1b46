import { DeferralReason } from "../../chatbox/broadcast-scheduler";
import { VIDEO_LINK_DEFERRAL_SEC } from "../../constants/limits";
import { appBackgrounded, historyCleared } from "../shared-actions";
import { connectionReset } from "../slices/connection-slice";
import {
  resolveCanceled,
  resolveRequested,
  videoDeferralEnded,
  videoDeferralStarted,
} from "../slices/video-form-slice";
import { resolveAndSendLink } from "../thunks/video-thunks";
import { runLatestTask } from "./listener-patterns";

export function addVideoListeners(listeners) {
  runLatestTask(listeners, {
    startAction: resolveRequested,
    cancelActions: [
      resolveCanceled,
      appBackgrounded,
      connectionReset,
      historyCleared,
    ],
    task: (link, { dispatch, signal }) =>
      dispatch(resolveAndSendLink(link, signal)),
  });

  runLatestTask(listeners, {
    startAction: videoDeferralStarted,
    cancelActions: [videoDeferralEnded],
    async task(_payload, { dispatch, delay, extra }) {
      const delayMs = VIDEO_LINK_DEFERRAL_SEC * 1000;
      extra.broadcastScheduler.deferRefresh(delayMs, DeferralReason.VIDEO_LINK);
      await delay(delayMs);
      dispatch(videoDeferralEnded());
    },
  });
}
