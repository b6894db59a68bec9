/** Writes the app icons, the splash image and the web icons. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

import { BACKDROP, DIE, DIE_CENTER_Y, LOGO, MONOCHROME_LOGO } from './lib/logo';
import { FONT_PATH, PROJECT_DIRECTORY } from './lib/paths';

/** Android keeps a circle of 66/108 of an adaptive icon, and browsers 80% of a maskable one. */
const ADAPTIVE_SCALE = 0.66;
const MASKABLE_SCALE = 0.88;

function scaleFragment(fragment: string, scale: number): string {
  return `<g transform="scale(${scale})">${fragment}</g>`;
}

function roundCorners(fragment: string): string {
  return `<clipPath id="corners"><rect x="-512" y="-512" width="1024" height="1024" rx="224"/></clipPath>
    <g clip-path="url(#corners)">${fragment}</g>`;
}

function writePng(filePath: string, pixelSize: number, fragment: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${fragment}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  });
  writeFileSync(path.join(PROJECT_DIRECTORY, filePath), renderer.render().asPng());
}

writePng('assets/images/icon.png', 1024, BACKDROP + LOGO);
writePng('assets/images/adaptive-background.png', 432, BACKDROP);
writePng('assets/images/adaptive-foreground.png', 1024, scaleFragment(LOGO, ADAPTIVE_SCALE));
writePng(
  'assets/images/adaptive-monochrome.png',
  1024,
  scaleFragment(MONOCHROME_LOGO, ADAPTIVE_SCALE),
);
writePng('assets/images/splash.png', 1024, LOGO);
// At 16 px the flame would be two pixels wide, so the favicon is the die alone.
writePng(
  'public/icons/favicon.png',
  64,
  `<g transform="scale(1.55) translate(0 ${-DIE_CENTER_Y})">${DIE}</g>`,
);
writePng('public/icons/apple-touch-icon.png', 180, BACKDROP + LOGO);
writePng('public/icons/icon-192.png', 192, roundCorners(BACKDROP + LOGO));
writePng('public/icons/icon-512.png', 512, roundCorners(BACKDROP + LOGO));
writePng('public/icons/maskable-512.png', 512, BACKDROP + scaleFragment(LOGO, MASKABLE_SCALE));
