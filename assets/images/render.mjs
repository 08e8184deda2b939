// Draws the app icons and the launch image. Run `node assets/images/render.mjs <path of Chromium>`,
// then `npm run prebuild` to copy them into ios/.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const CANVAS_SIZE = 1024;

function drawBackground(cornerRadius) {
  return `
    <linearGradient id="accent" x1="0.2" y1="0" x2="0.8" y2="1">
      <stop stop-color="#19A892" />
      <stop offset="1" stop-color="#0B7568" />
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#accent)" />`;
}

function drawMark({ tickColor, bracketColor }) {
  return `
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M312 256H204V768H312M712 256H820V768H712"
        stroke="${bracketColor}" stroke-width="60" />
      <path d="M356 526L470 640L672 392" stroke="${tickColor}" stroke-width="100" />
    </g>`;
}

const whiteMark = drawMark({ tickColor: '#FFFFFF', bracketColor: '#FFFFFFA6' });

// iOS masks the icons itself, draws the background of the dark one and colors the tinted one.
const drawings = {
  'icon.png': drawBackground(0) + whiteMark,
  'icon-dark.png': drawMark({ tickColor: '#5AD6C0', bracketColor: '#19A892' }),
  'icon-tinted.png': `<rect width="1024" height="1024" fill="#000000" />${whiteMark}`,
  'launch.png': drawBackground(230) + whiteMark,
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
for (const [fileName, drawing] of Object.entries(drawings)) {
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 1024 1024" display="block">${drawing}</svg></body>`,
  );
  const path = fileURLToPath(new URL(fileName, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
