import { MAX_PHOTO_EDGE, Refusal } from '#rules';

const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };
// A small file can describe a huge picture. A plain JPEG shrinks as it is read; any other kind may
// have to be held whole, so it gets the lower limit.
const MEGAPIXELS = { plainJpeg: 64, other: 4 };
const MAX_EDGE = 16_384;

/** 'image/jpeg' or 'image/png' by the first bytes, else undefined. */
export const mediaTypeOf = (bytes) =>
  Object.keys(SIGNATURES).find((type) => bytes.toString('hex', 0, 8).startsWith(SIGNATURES[type]));

function refuseAsNoImage() {
  throw new Refusal('not_an_image', 'photo:bad_format');
}

function refuseIfHuge({ format, isProgressive, width, height }) {
  const max = format === 'jpeg' && !isProgressive ? MEGAPIXELS.plainJpeg : MEGAPIXELS.other;
  if (width * height <= max * 1e6 && Math.max(width, height) <= MAX_EDGE) return;
  throw new Refusal('too_large', 'photo:too_large', {
    width,
    height,
    megapixels: max,
    edge: MAX_EDGE,
  });
}

// One picture is decoded at a time, which bounds the memory however many arrive.
let decoding = Promise.resolve();
function inTurn(decode) {
  const result = decoding.then(decode);
  decoding = result.catch(() => {});
  return result;
}

/** The photo within the size limit and without its tags, GPS among them, or else a `Refusal`. */
export async function cleanPhoto(bytes) {
  if (!mediaTypeOf(bytes)) refuseAsNoImage();
  // Loaded at the first photo, to keep an idle server small.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const facts = await image.metadata().catch(refuseAsNoImage);
  refuseIfHuge(facts);
  image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true });
  const redrawn = await inTurn(() => image.toBuffer()).catch(refuseAsNoImage);
  // What the app sends is small and bare already, and would only lose quality.
  const { width, height, exif, xmp, iptc, comments } = facts;
  const isClean = !(exif || xmp || iptc || comments) && Math.max(width, height) <= MAX_PHOTO_EDGE;
  return isClean ? bytes : redrawn;
}
