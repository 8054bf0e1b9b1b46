const { FONT_FAMILIES, THEME_COLORS } = require("./src/constants/theme");

// ThemedView assigns these variables for the active theme.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.dark).map((name) => [name, `var(--${name})`]),
);

module.exports = {
  content: { relative: true, files: ["./app/**/*.js", "./src/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // React Native components need no element reset.
  corePlugins: { preflight: false },
  theme: {
    colors,
    fontSize: {
      label: ["12px", "16px"],
      caption: ["13px", "18px"],
      control: ["15px", "20px"],
      body: ["16px", "22px"],
      large: ["19px", "26px"],
      title: ["22px", "28px"],
      headline: ["28px", "34px"],
    },
    extend: { fontFamily: FONT_FAMILIES },
  },
};
