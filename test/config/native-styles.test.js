// NativeWind skips this registration when NODE_ENV is "test".
import "react-native-css-interop/dist/runtime/components";

import { execFileSync } from "node:child_process";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native-css-interop";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";

import { AppText } from "../../src/components/app-text";
import { ThemedView } from "../../src/components/themed-view";
import { Touchable } from "../../src/components/touchable";
import { ThemeContext } from "../../src/contexts/theme-context";

beforeAll(() => {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli.js"), "--input", "global.css"],
    { env: { ...process.env, NATIVEWIND_OS: "android" }, stdio: "pipe" },
  );
  StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
});

function ThemedButton({ theme }) {
  return (
    <ThemeContext value={theme}>
      <ThemedView className="">
        <Touchable label="Send">
          <AppText>Send</AppText>
        </Touchable>
      </ThemedView>
    </ThemeContext>
  );
}

beforeEach(() => {
  render(<ThemedButton theme="dark" />);
});

it("resolves the font classes", () => {
  expect(screen.getByText("Send")).toHaveStyle({
    fontFamily: "InriaSans_400Regular",
    fontSize: 16,
    lineHeight: 22,
  });
});

it("resolves the colour variables again after a theme change", () => {
  screen.rerender(<ThemedButton theme="light" />);

  expect(screen.getByText("Send")).toHaveStyle({ color: "#0f172a" });
});

it("sizes a control to at least 44 px", () => {
  expect(screen.getByRole("button")).toHaveStyle({
    minWidth: 44,
    minHeight: 44,
  });
});

it("lowers the opacity of a pressed control", () => {
  fireEvent(screen.getByRole("button"), "pressIn");

  expect(screen.getByRole("button").props.style.opacity).toBeCloseTo(0.6);
});
