// Draws the app's icons into mobile/assets. Run it after changing the mark or the colours.
import path from 'node:path';

import sharp from 'sharp';

import { colors, tones } from '../mobile/src/constants/colors.js';

const ASSETS = path.join(import.meta.dirname, '../mobile/assets');

const hourMark = (degrees) =>
  `<path d="M0 -39V-34" stroke-width="4.5" transform="rotate(${degrees})"/>`;

/** A clock whose hands make a tick, 100 units across. */
const MARK = `
  <g fill="none" stroke="${colors.onDark}" stroke-linecap="round" stroke-linejoin="round">
    <circle r="46" stroke-width="8"/>
    ${[0, 90, 180, 270].map(hourMark).join('')}
    <path d="M-18 0L-5 14L20 -15" stroke="${tones.green.bright}" stroke-width="10"/>
  </g>`;

const ground = (radius) => `
  <linearGradient id="navy" x2="1" y2="1">
    <stop stop-color="${colors.navy}"/><stop offset="1" stop-color="${colors.primary}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#navy)"/>`;

function draw({ size, share, behind = '' }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${behind}<g transform="scale(${share})">${MARK}</g></svg>`;
  return sharp(Buffer.from(svg));
}

const save = (image, name) => image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS, name));

// The App Store refuses an icon with transparency.
await save(draw({ size: 1024, share: 0.66, behind: ground(0) }).removeAlpha(), 'icon.png');
// Android's launchers show only the middle two thirds of this layer.
await save(draw({ size: 432, share: 0.44 }), 'icon-foreground.png');
await save(draw({ size: 96, share: 0.92 }), 'icon-notification.png');
await save(draw({ size: 96, share: 0.8, behind: ground(22) }), 'favicon.png');

const previewButton = (x, label, fill, color) => `
  <rect x="${x}" y="70" width="124" height="48" rx="14" fill="${fill}"/>
  <text x="${x + 62}" y="99" font-size="15" text-anchor="middle" fill="${color}">${label}</text>`;

// What Android's list of widgets shows.
const WIDGET = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="390" viewBox="0 0 280 130"
    font-family="Roboto, sans-serif" font-weight="700">
  <rect width="280" height="130" rx="24" fill="${colors.navy}"/>
  <text x="16" y="46" font-size="24" fill="${tones.green.bright}">Working</text>
  <text x="264" y="44" font-size="15" text-anchor="end" fill="${colors.onDark}">In at 07:58</text>
  ${previewButton(12, 'Start break', colors.card, colors.navy)}
  ${previewButton(144, 'Clock out', colors.primary, colors.onDark)}
</svg>`;
await save(sharp(Buffer.from(WIDGET)), 'widget-preview.png');
