import "@expo/metro-runtime";
import "./global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AppRoot } from "./src/app-root";
import { createDeviceServices } from "./src/services/device-services";

const services = createDeviceServices();
const routes = require.context("./app");

function App() {
  return (
    <AppRoot services={services}>
      <ExpoRoot context={routes} />
    </AppRoot>
  );
}

preventAutoHideAsync();
registerRootComponent(App);
