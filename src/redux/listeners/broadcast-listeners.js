import { i18n } from "../../lang/i18n";
import { selectLanguage } from "../selectors/locale-selectors";
import { selectExpectedBroadcastState } from "../selectors/status-selectors";
import {
  foregroundServiceChanged,
  selectIsForeground,
} from "../slices/device-slice";
import {
  broadcastStateChanged,
  selectIsForeverOn,
} from "../slices/status-slice";
import { toastShown } from "../slices/toast-slice";
import { watchSelector } from "./listener-patterns";

function selectNeedsForegroundService(state) {
  // The service can start only in the foreground, and Android can launch the
  // app in the background.
  const canRun =
    selectIsForeground(state) ||
    state.device.foregroundServiceState !== "stopped";
  return selectIsForeverOn(state) && state.settings.sendInBackground && canRun;
}

async function updateForegroundService(isNeeded, api) {
  const { foregroundService } = api.extra.services;
  api.cancelActiveListeners();
  if (!isNeeded) {
    api.dispatch(foregroundServiceChanged("stopped"));
    await foregroundService.stop();
    return;
  }

  api.dispatch(foregroundServiceChanged("starting"));
  const t = i18n.getFixedT(selectLanguage(api.getState()));
  const serviceState = await api.pause(
    foregroundService
      .start({
        title: t("status.notificationTitle"),
        description: t("status.notificationText"),
      })
      .then(
        () => "running",
        () => "refused",
      ),
  );
  api.dispatch(foregroundServiceChanged(serviceState));
  if (serviceState === "refused") {
    api.dispatch(
      toastShown({ messageKey: "toasts.serviceRefused", isError: true }),
    );
  }
}

export function addBroadcastListeners(listeners) {
  watchSelector(
    listeners,
    selectExpectedBroadcastState,
    (broadcastState, { dispatch }) => {
      dispatch(broadcastStateChanged(broadcastState));
    },
  );

  // Also while paused, or the phone would lock before Wi-Fi returns.
  watchSelector(listeners, selectIsForeverOn, (isForeverOn, { extra }) => {
    extra.services.keepAwake.setActive("broadcast", isForeverOn);
  });

  watchSelector(
    listeners,
    selectNeedsForegroundService,
    updateForegroundService,
  );
}
