// Draws the app's icons and splash from constants/logo.js. Run it after changing the logo.
import { chromium } from '@playwright/test';
import { LOGO } from '../constants/logo.js';
import { launchOptions } from '../e2e/support/chromium.js';
import { colors } from '../styles/theme.js';

// `scale` keeps the mark inside what Android's masks leave of an icon.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, corner: 0 },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.66 },
  // Android shows only this one's shape.
  { file: 'assets/notification-icon.png', size: 96, scale: 1.4, ink: 'text' },
  { file: 'assets/splash.png', size: 512, corner: 26 },
  { file: 'public/favicon.ico', size: 48, corner: 26 },
  { file: 'public/icons/icon-192.png', size: 192, corner: 26 },
  { file: 'public/icons/icon-512.png', size: 512, corner: 26 },
  { file: 'public/icons/maskable-512.png', size: 512, corner: 0, scale: 0.85 },
];

function svgOf({ corner, scale = 1, ink }) {
  const { lines, stroke, dot } = LOGO;
  const ground = `<rect width="100" height="100" rx="${corner}" fill="${colors.violetFill}"/>`;
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${corner === undefined ? '' : ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
      stroke-width="${stroke.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      ${lines.map(({ path, color }) => `<path d="${path}" stroke="${colors[ink ?? color]}"/>`).join('')}
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${colors[ink ?? 'gold']}"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(svgOf(icon));
  await page.screenshot({ path: icon.file, type: 'png', omitBackground: true });
}
await browser.close();
