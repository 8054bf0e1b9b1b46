import "./simulator-panel.css";

import { useSyncExternalStore } from "react";

import { THEME_COLORS } from "../../src/constants/theme";
import { RESOLVER_STAND_IN_URL } from "../server-urls";
import { ChatboxView } from "./chatbox-view";

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(THEME_COLORS.dark).map(([name, color]) => [
    `--${name}`,
    color,
  ]),
);

const RESOLVER_REPLIES = {
  "/ok": "JSON",
  "/redirect": "HTTP 307",
  "/overlong": "Over 144",
  "/error": "HTTP 500",
  "/bad-json": "Not JSON",
  "/slow": "No reply",
};

function ConditionCheckbox({ condition, label }) {
  const isActive = useSyncExternalStore(
    condition.subscribe,
    condition.isActive,
  );
  return (
    // On a phone, no condition takes the focus from a text input.
    <label onMouseDown={(event) => event.preventDefault()}>
      <input
        type="checkbox"
        checked={isActive}
        onChange={(event) => condition.setActive(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function SimulatorPanel({ conditions }) {
  return (
    <aside aria-label="Simulator" style={COLOR_VARIABLES}>
      <h2>Simulator</h2>
      <ChatboxView />

      <h3>Phone conditions</h3>
      <ConditionCheckbox
        condition={conditions.wifiOff}
        label="Simulate Wi-Fi off"
      />
      <ConditionCheckbox
        condition={conditions.background}
        label="Simulate background"
      />
      <ConditionCheckbox
        condition={conditions.sendFailure}
        label="Simulate send failure"
      />
      <ConditionCheckbox
        condition={conditions.microphoneDenied}
        label="Simulate microphone denied"
      />
      <ConditionCheckbox
        condition={conditions.gameNotFound}
        label="Simulate game not found"
      />

      <h3>Resolver stand-in</h3>
      <dl>
        {Object.entries(RESOLVER_REPLIES).map(([path, description]) => (
          <div key={path}>
            <dt>{description}</dt>
            <dd>
              <code>{RESOLVER_STAND_IN_URL + path}</code>
            </dd>
          </div>
        ))}
      </dl>
    </aside>
  );
}
