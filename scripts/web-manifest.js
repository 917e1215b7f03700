import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import app from '../mobile/app.config.js';

const ICON = path.join(import.meta.dirname, '../mobile', app.icon);
// A home screen cuts off a name of over about 12 letters.
const SHORT_NAME = 'Attendance';
// mobile/public/index.html names the first, which is the size for an iPhone.
const SIZES = [180, 192, 512];

/** Writes into `folder` what a browser needs to put the app on a home screen. */
export async function writeManifest(folder) {
  const icons = [];
  for (const size of SIZES) {
    const name = `icon-${size}.png`;
    await sharp(ICON).resize(size).png({ palette: true }).toFile(path.join(folder, name));
    // The mark keeps to the middle of a full square, so a launcher may cut it to any shape.
    for (const purpose of ['any', 'maskable']) {
      icons.push({ src: `/${name}`, sizes: `${size}x${size}`, type: 'image/png', purpose });
    }
  }
  const manifest = {
    id: '/',
    name: app.name,
    short_name: SHORT_NAME,
    // Not the page that it was added from, which may be an invite.
    start_url: '/',
    scope: '/',
    display: 'standalone',
    theme_color: app.web.themeColor,
    background_color: app.web.themeColor,
    icons,
  };
  fs.writeFileSync(path.join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}
