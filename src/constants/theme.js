// CommonJS, because tailwind.config.js and app.config.js load this file in Node.

const SHARED_COLORS = {
  primary: "#0a97b9",
  "primary-dark": "#0e7490",
  "on-primary": "#ffffff",
  bubble: "#0b0d12",
  backdrop: "#000000a6",
  black: "#000000",
  "on-black": "#8b8b8b",
  cyan: "#06b6d4",
  green: "#10b981",
  amber: "#f59e0b",
  violet: "#8b5cf6",
  rose: "#f43f5e",
  pink: "#d946ef",
  blue: "#3b82f6",
};

const TINTED_COLOR_NAMES = [
  "primary",
  "cyan",
  "green",
  "amber",
  "violet",
  "rose",
  "pink",
  "blue",
];
const TINT_ALPHA_HEX = "2e";

const TINT_COLORS = {
  ...Object.fromEntries(
    TINTED_COLOR_NAMES.map((name) => [
      `${name}-tint`,
      SHARED_COLORS[name] + TINT_ALPHA_HEX,
    ]),
  ),
  "primary-clear": `${SHARED_COLORS.primary}00`,
};

const THEME_COLORS = {
  dark: {
    ...SHARED_COLORS,
    ...TINT_COLORS,
    background: "#12141b",
    surface: "#1e212b",
    field: "#171b25",
    border: "#343b4b",
    track: "#4b5568",
    foreground: "#f1f5f9",
    muted: "#94a3b8",
    accent: "#22d3ee",
    danger: "#f87171",
    warning: "#fbbf24",
    success: "#34d399",
  },
  light: {
    ...SHARED_COLORS,
    ...TINT_COLORS,
    background: "#dee4e6",
    surface: "#f6f8f9",
    field: "#f6f8f9",
    border: "#c9d1d9",
    track: "#a3aebd",
    foreground: "#0f172a",
    muted: "#475569",
    accent: "#155e75",
    danger: "#b91c1c",
    warning: "#92400e",
    success: "#046c4e",
  },
};

const THEME_NAMES = ["light", "dark"];

// Each weight is its own family: Android ignores a runtime-loaded font when
// fontWeight is set.
const FONT_FAMILIES = {
  sans: "InriaSans_400Regular",
  "sans-bold": "InriaSans_700Bold",
};

// Headers and tabs do not scroll, so their height must be bounded.
const MAX_HEADER_FONT_SCALE = 1.3;

module.exports = {
  FONT_FAMILIES,
  MAX_HEADER_FONT_SCALE,
  THEME_COLORS,
  THEME_NAMES,
};
