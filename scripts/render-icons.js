// Renders assets/images/*.png from assets/logo.svg and the theme's colours.

const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("@playwright/test");

const { THEME_COLORS } = require("../src/constants/theme");
const { findChromium } = require("./find-chromium");

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
const LOGO_SVG = fs.readFileSync(
  path.join(ASSETS_DIRECTORY, "logo.svg"),
  "utf8",
);

const { dark, light } = THEME_COLORS;
const GRADIENT = `linear-gradient(150deg, ${dark.cyan}, ${dark.primary} 40%, ${dark["primary-dark"]})`;

// logoScale is the diameter of the logo's enclosing circle over the image width.
const IMAGES = [
  { name: "icon", background: GRADIENT, logoScale: 0.8 },
  {
    name: "adaptive-background",
    background: GRADIENT,
    logoScale: 0,
    sizePx: 432,
  },
  // Android's safe zone is a 66 dp circle in a 108 dp layer.
  { name: "adaptive-foreground", logoScale: 56 / 108, sizePx: 432 },
  { name: "notification-icon", sizePx: 96 },
  { name: "splash-light", logoColor: light["primary-dark"] },
  { name: "splash-dark", logoColor: dark.accent },
];

async function renderImage(page, image) {
  const {
    name,
    sizePx = 1024,
    background = "transparent",
    logoColor = dark["on-primary"],
    logoScale = 1,
  } = image;

  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<!doctype html>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: ${background};
        color: ${logoColor};
      }
      svg { width: ${logoScale * sizePx}px; }
    </style>
    ${LOGO_SVG}`);
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, "images", `${name}.png`),
    // An opaque image gets no alpha channel, as the App Store requires.
    omitBackground: background === "transparent",
  });
}

async function renderImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

renderImages();
