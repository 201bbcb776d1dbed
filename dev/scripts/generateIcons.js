const path = require("node:path");

const { chromium } = require("@playwright/test");

const { getChromiumLaunchOptions } = require("../stack/chromium");
const { runScript } = require("../stack/setupError");

const ASSETS_DIRECTORY = path.join(__dirname, "../../assets");
const NAVY = "#0f172a";
const ORANGE = "#f97316";
const WHITE = "#ffffff";

// `markScale` is the mark's share of the image's side. Android masks the adaptive icon to a circle
// of 61% of the side, and the splash icon to one of 67%.
const IMAGES = [
  { fileName: "icon.png", sizePixels: 1024, markScale: 0.62, background: NAVY },
  { fileName: "adaptive-icon.png", sizePixels: 1024, markScale: 0.44, background: "none" },
  { fileName: "splash-icon.png", sizePixels: 1024, markScale: 0.6, background: "none" },
  { fileName: "favicon.png", sizePixels: 96, markScale: 0.8, background: NAVY },
  // Android draws only this image's alpha channel.
  {
    fileName: "notification-icon.png",
    sizePixels: 96,
    markScale: 0.84,
    background: "none",
    color: WHITE,
  },
];

function createSvg({ markScale, background, color = ORANGE }) {
  return `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
      <rect x="-50" y="-50" width="100" height="100" fill="${background}" />
      <g transform="scale(${markScale})" fill="none" stroke="${color}"
         stroke-linecap="round" stroke-linejoin="round">
        <rect x="-46" y="-46" width="92" height="92" rx="26" stroke-width="8" />
        <path d="M-21 2 L-7 16 L22 -15" stroke-width="11" />
      </g>
    </svg>`;
}

runScript(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePixels, height: image.sizePixels });
    await page.setContent(createSvg(image));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
});
