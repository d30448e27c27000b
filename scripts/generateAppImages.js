// Draws the app icon and the splash images as SVG, and renders them into assets/ with Chromium.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { THEMES } from '../src/constants/theme.js';
import { sampleCurve, toSvgPath } from '../src/domain/curvePath.js';
import { findChromium } from '../test/browser/support/findChromium.js';

const IMAGE_SIZE = 1024;
const TRACE_COUNT = 5;
const STROKE_WIDTH = 25;
const UNIT_AREA = { left: 0, top: -1, width: 1, height: 1 };

const NIGHT = THEMES.Night.colors;
const PAPER = THEMES.Paper.colors;

/**
 * The mark is an S, cut from the figure of eight that an oscilloscope draws for two tones an octave
 * apart. Each trace is that figure, shifted along a diagonal.
 */
function getTracePath(traceIndex) {
  const offset = traceIndex - (TRACE_COUNT - 1) / 2;
  const overhang = 0.66;
  const points = sampleCurve((position) => position * (Math.PI + 2 * overhang) - overhang, 240).map(
    ({ y: angle }) => ({
      x: -168 * Math.sin(2 * angle) + 34 * offset,
      y: 268 * Math.cos(angle) + 24 * offset,
    })
  );
  return toSvgPath(points, UNIT_AREA);
}

/** The traces blend from `backColor` to `frontColor`. */
function drawMark({ frontColor, backColor, scale }) {
  const traces = Array.from({ length: TRACE_COUNT }, (_, traceIndex) => {
    const frontPercent = (100 * traceIndex) / (TRACE_COUNT - 1);
    const color = `color-mix(in oklch, ${frontColor} ${frontPercent}%, ${backColor})`;
    return `<path d="${getTracePath(traceIndex)}" style="stroke: ${color}"/>`;
  });
  return `<g transform="scale(${scale})" fill="none" stroke-width="${STROKE_WIDTH}"
    stroke-linecap="round">${traces.join('')}</g>`;
}

function drawGlowingMark(scale) {
  const mark = drawMark({ frontColor: NIGHT.accent, backColor: NIGHT.signal, scale });
  return `<g style="filter: blur(${36 * scale}px)" opacity="0.5">${mark}</g>${mark}`;
}

function drawIconBackground() {
  const gridPath = [-256, 0, 256]
    .map((offset) => `M${offset} -512V512M-512 ${offset}H512`)
    .join('');
  return `<radialGradient id="background" cy="0.3" r="0.9">
      <stop stop-color="${NIGHT.raised}"/><stop offset="1" stop-color="${NIGHT.display}"/>
    </radialGradient>
    <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>
    <path d="${gridPath}" stroke="${NIGHT.border}" stroke-width="4" opacity="0.55"/>`;
}

// Android shows only the middle two thirds of an adaptive icon, through a mask.
const ADAPTIVE_SCALE = 0.66;
// Android 12 and later show a splash image through a circle two thirds as wide.
const SPLASH_SCALE = 0.76;

const DRAWINGS = {
  'icon.png': drawIconBackground() + drawGlowingMark(1.1),
  'adaptiveIconForeground.png': drawGlowingMark(ADAPTIVE_SCALE),
  'adaptiveIconMonochrome.png': drawMark({
    frontColor: 'white',
    backColor: 'white',
    scale: ADAPTIVE_SCALE,
  }),
  'splashNight.png': drawMark({
    frontColor: NIGHT.accent,
    backColor: NIGHT.signal,
    scale: SPLASH_SCALE,
  }),
  'splashPaper.png': drawMark({
    frontColor: PAPER.accent,
    backColor: PAPER.signal,
    scale: SPLASH_SCALE,
  }),
};

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<body style="margin: 0"><svg display="block" viewBox="-512 -512 1024 1024">${drawing}</svg>`
    );
    await page.screenshot({
      path: fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)),
      // The App Store refuses an icon that has an alpha channel.
      omitBackground: fileName !== 'icon.png',
    });
  }
} finally {
  await browser.close();
}
