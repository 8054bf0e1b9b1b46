import { selectNetwork } from "../slices/device-slice";
import { selectActiveAddress } from "../slices/targets-slice";
import { toastShown } from "../slices/toast-slice";

function formatDiagnostics(state, { system, logger }) {
  const { type, isConnected, ipAddress, subnetMask } = selectNetwork(state);
  const { connection, device, status } = state;
  return [
    `Headnote ${system.appVersion}`,
    `Platform: ${system.platformName} ${system.platformVersion}`,
    `Network: ${type}, connected ${isConnected}, address ${ipAddress}, mask ${subnetMask}, hotspot ${device.isHotspotConfirmed}`,
    `Target: ${selectActiveAddress(state)}, ${connection.status}, game found ${connection.foundGame !== null}`,
    `Broadcast: ${status.state}, foreground service ${device.foregroundServiceState}`,
    "Recent errors:",
    ...logger
      .getEntries()
      .map(({ timestamp, text, count }) => `${timestamp} ${text} (×${count})`),
  ].join("\n");
}

export function copyDiagnostics() {
  return async (dispatch, getState, { services }) => {
    const isCopied = await services.clipboard.writeText(
      formatDiagnostics(getState(), services),
    );
    dispatch(
      toastShown(
        isCopied
          ? { messageKey: "toasts.diagnosticsCopied" }
          : { messageKey: "toasts.copyFailed", isError: true },
      ),
    );
  };
}
