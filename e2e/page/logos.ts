import sharp from 'sharp';

/** A block of one colour with a transparent margin. */
export const aLogo = (width, height, color) =>
  sharp({ create: { width, height, channels: 4, background: color } })
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: '#0000' })
    .png()
    .toBuffer();
