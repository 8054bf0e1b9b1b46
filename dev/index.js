import "@expo/metro-runtime";
import "../global.css";
import "./browser-workarounds";
import "./preview.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { createRoot } from "react-dom/client";

import { AppRoot } from "../src/app-root";
import { SimulatorPanel } from "./panel/simulator-panel";
import { createStandInServices } from "./services/create-stand-in-services";
import { createSimulatedConditions } from "./simulated-conditions";

const conditions = createSimulatedConditions();
const services = createStandInServices(conditions);
const routeContext = require.context("../app");

function PreviewApp() {
  return (
    <AppRoot services={services}>
      <ExpoRoot context={routeContext} />
    </AppRoot>
  );
}

registerRootComponent(PreviewApp);

// The body element is the phone frame (see preview.css), so the panel is its sibling.
const panelContainer = document.createElement("div");
panelContainer.id = "simulator";
document.body.after(panelContainer);
createRoot(panelContainer).render(<SimulatorPanel conditions={conditions} />);
