import { MAX_PHOTO_EDGE } from '#rules';

const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };
// A small file can describe a huge picture. This is above any phone's 5 MB photo.
const MAX_PIXELS = 64_000_000;

/** 'image/jpeg' or 'image/png' by the first bytes, else undefined. */
export const mediaTypeOf = (bytes) =>
  Object.keys(SIGNATURES).find((type) => bytes.toString('hex', 0, 8).startsWith(SIGNATURES[type]));

async function redraw(image, bytes) {
  const { width, height, exif, xmp, iptc, comments } = await image.metadata();
  const redrawn = await image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  // What the app sends is small and bare already, and would only lose quality.
  const isClean = !(exif || xmp || iptc || comments) && Math.max(width, height) <= MAX_PHOTO_EDGE;
  return isClean ? bytes : redrawn;
}

/** The photo within the size limit and without its tags, GPS among them; null if it is no JPEG or PNG. */
export async function cleanPhoto(bytes) {
  if (!mediaTypeOf(bytes)) return null;
  // Loaded at the first photo, to keep an idle server small.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: MAX_PIXELS });
  return redraw(image, bytes).catch(() => null);
}
