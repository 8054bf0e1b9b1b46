import { planRefresh } from "../../chatbox/plan-next-send";
import { BroadcastState, ForegroundServiceState } from "../../constants/states";
import { selectPlannerState } from "../selectors/chatbox-selectors";
import { selectTranslator } from "../selectors/locale-selectors";
import { appLaunched } from "../shared-actions";
import {
  foregroundServiceChanged,
  refreshesMissed,
  selectIsForeground,
} from "../slices/device-slice";
import { selectIsForeverOn } from "../slices/status-slice";
import { toastShown } from "../slices/toast-slice";
import { watchSelector } from "./listener-patterns";

const MAX_REFRESH_DELAY_MS = 10_000;

function selectNeedsForegroundService(state) {
  // The service can start only in the foreground, and Android can launch the
  // app in the background.
  const canRun =
    selectIsForeground(state) ||
    state.device.foregroundServiceState !== ForegroundServiceState.STOPPED;
  return selectIsForeverOn(state) && state.settings.sendInBackground && canRun;
}

/** Null in the foreground, and while the broadcast is not running. */
function selectBackgroundRefreshDueMs(state) {
  return selectIsForeground(state)
    ? null
    : (planRefresh(selectPlannerState(state))?.dueAtMs ?? null);
}

async function startService({ foregroundService, logger }, t) {
  try {
    await foregroundService.start({
      title: t("status.notificationTitle"),
      description: t("status.notificationText"),
    });
    return ForegroundServiceState.RUNNING;
  } catch (error) {
    logger.logError("foregroundService", error.message);
    return ForegroundServiceState.REFUSED;
  }
}

async function updateForegroundService(isNeeded, api) {
  const { services } = api.extra;
  api.cancelActiveListeners();
  if (!isNeeded) {
    api.dispatch(foregroundServiceChanged(ForegroundServiceState.STOPPED));
    await services.foregroundService.stop();
    return;
  }

  api.dispatch(foregroundServiceChanged(ForegroundServiceState.STARTING));
  const serviceState = await api.pause(
    startService(services, selectTranslator(api.getState())),
  );
  api.dispatch(foregroundServiceChanged(serviceState));
  if (serviceState === ForegroundServiceState.REFUSED) {
    api.dispatch(
      toastShown({ messageKey: "toasts.serviceRefused", isError: true }),
    );
  }
}

export function addForegroundServiceListeners(listeners) {
  watchSelector(
    listeners,
    selectNeedsForegroundService,
    updateForegroundService,
  );

  // On the wall clock, because the monotonic clock stops while the phone sleeps.
  let dueEpochMs = Infinity;
  watchSelector(
    listeners,
    selectBackgroundRefreshDueMs,
    (dueAtMs, { dispatch, extra }) => {
      const delayMs = Date.now() - dueEpochMs;
      dueEpochMs =
        dueAtMs === null
          ? Infinity
          : Date.now() + Math.max(dueAtMs - performance.now(), 0);
      if (delayMs > MAX_REFRESH_DELAY_MS) {
        extra.services.logger.logError(
          "broadcast",
          "A refresh in the background was overdue",
        );
        dispatch(refreshesMissed());
      }
    },
  );

  // Only a killed process leaves "broadcasting" in storage.
  listeners.startListening({
    predicate: (action, state, previousState) =>
      appLaunched.match(action) &&
      state.settings.sendInBackground &&
      previousState.status.state === BroadcastState.BROADCASTING &&
      !selectIsForeverOn(state),
    effect(_action, { dispatch }) {
      dispatch(refreshesMissed());
    },
  });
}
