import sharp from 'sharp';

/** A plain picture, to which more of sharp's steps can be added. */
export const picture = (width = 64, height = 48, background = '#3366aa') =>
  sharp({ create: { width, height, channels: 3, background } });

export const drawPhoto = (...look) =>
  picture(...look)
    .jpeg()
    .toBuffer();
