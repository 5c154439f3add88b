// Draws the app's icons into assets/. Run it with `npm run icons` after changing the mark.
import { chromium } from "@playwright/test";
import { findChromium } from "../chromium";

/** A ledger with its spine, two entries and a tick, centred in a square of 100. Its details are holes. */
const MARK = `
  <mask id="details">
    <rect width="100" height="100" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="M27 0V100" stroke-width="3.5"/>
      <path d="M41 24H73M41 37H61" stroke-width="5.5"/>
      <path d="M42 66l10 10 21-23" stroke-width="8.5"/>
    </g>
  </mask>
  <rect x="13" y="5" width="74" height="90" rx="12" fill="#fff" mask="url(#details)"/>`;

const ground = (radius: number): string => `
  <linearGradient id="hue" x2="1" y2="1"><stop stop-color="#6265F0"/><stop offset="1" stop-color="#4338CA"/></linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#hue)"/>`;

const mark = (scale: number): string =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g>`;

const ICONS = [
  { name: "icon", pixels: 1024, drawing: ground(0) + mark(0.66) },
  // A launcher may crop all but the middle 61 %. The splash screen and themed icons use this one too.
  { name: "adaptive-foreground", pixels: 1024, drawing: mark(0.44) },
  { name: "adaptive-background", pixels: 432, drawing: ground(0) },
  { name: "notification-icon", pixels: 96, drawing: mark(1) },
  { name: "favicon", pixels: 96, drawing: ground(22) + mark(0.74) },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, pixels, drawing } of ICONS) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(
        `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
      );
      await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void draw();
