const FIRST_BYTE_OF_PNG = 0x89;

/** The media type of a photo that `shrinkPhoto` made, which is a PNG or a JPEG. */
export const imageTypeOf = (bytes) =>
  new Uint8Array(bytes)[0] === FIRST_BYTE_OF_PNG ? 'image/png' : 'image/jpeg';
