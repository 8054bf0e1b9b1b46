const WIFI_STATE = {
  type: "wifi",
  isConnected: true,
  ipAddress: "192.168.1.5",
  subnetMask: "255.255.255.0",
};

const OFFLINE_STATE = {
  type: "none",
  isConnected: false,
  ipAddress: null,
  subnetMask: null,
};

export function createNetworkStandIn(wifiOff) {
  function getState() {
    return wifiOff.isActive() ? OFFLINE_STATE : WIFI_STATE;
  }
  return {
    getState: async () => getState(),
    subscribe: (listener) => wifiOff.subscribe(() => listener(getState())),
  };
}
