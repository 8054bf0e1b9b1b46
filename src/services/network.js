import NetInfo from "@react-native-community/netinfo";

// iOS reports this for an interface that has no address.
const UNSPECIFIED_ADDRESS = "0.0.0.0";

export function createNetworkService(logger) {
  // By default NetInfo polls a Google URL on iOS. This call must precede every
  // subscription, because configure() drops the existing listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let pendingRead = null;

  // Concurrent callers share one read: when refresh() rejects, NetInfo leaves
  // the calls that it queued behind it unsettled.
  function getState() {
    pendingRead ??= NetInfo.refresh()
      .catch((error) => {
        logger.logError("network", error.message);
        return { type: "unknown" };
      })
      .then((netInfoState) => {
        pendingRead = null;
        return convertState(netInfoState);
      });
    return pendingRead;
  }

  /** Calls listener with the current state, then with each different state. */
  function subscribe(listener) {
    let previousJson = null;
    // NetInfo also emits on each refresh() and each change of signal strength.
    return NetInfo.addEventListener((netInfoState) => {
      const state = convertState(netInfoState);
      const json = JSON.stringify(state);
      if (json !== previousJson) {
        previousJson = json;
        listener(state);
      }
    });
  }

  return { getState, subscribe };
}

function convertState({ type, isConnected, details }) {
  return {
    type,
    isConnected: isConnected !== false,
    ipAddress: convertAddress(details?.ipAddress),
    subnetMask: convertAddress(details?.subnet),
  };
}

function convertAddress(address) {
  return address && address !== UNSPECIFIED_ADDRESS ? address : null;
}
