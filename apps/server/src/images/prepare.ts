import {
  type ImagePurpose,
  type ImageShape,
  LIMITS,
  LOGO_BACKINGS,
  LOGO_SAMPLE_SIDE,
  logoBacking,
  PHOTO_SIDES,
} from '@sales-proposal/core';
import type { Sharp } from 'sharp';
import { Refusal } from '../http/refusal';

interface Size {
  width: number;
  /** What its file's name ends in. */
  ending: string;
  bytes: Buffer;
}

export interface PreparedImage extends ImageShape {
  purpose: ImagePurpose;
  /** Smallest first. */
  sizes: Size[];
  /** A JPEG, which every chat app can show beside a link. */
  linkPreview: Buffer;
}

interface Decoded {
  /** Gives the pixels anew for each use. */
  pixels: () => Sharp;
  width: number;
  height: number;
  background: string;
}

/** Chat apps want a link's picture at least 300 px wide and no wider than 4:1. A padded square suits any logo. */
const LOGO_MARGIN = 44;
const PHOTO_PREVIEW_SIDE = 1000;
/** Foliage or confetti weighs several times what a portrait does, so a size that is too heavy takes the next quality. */
const QUALITIES = [76, 60, 44, 28];
const bytesAllowed = (side: number) => side * (side > 1280 ? 220 : 100);

const within = (image: Sharp, side: number) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

async function drawLogo({ pixels, width, background }: Decoded) {
  const { isOpaque } = await pixels().stats();
  const logo = isOpaque
    ? pixels().jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    : pixels().png({ compressionLevel: 9 });
  return {
    sizes: [{ width, ending: isOpaque ? 'jpg' : 'png', bytes: await logo.toBuffer() }],
    linkPreview: await pixels()
      .flatten({ background })
      .resize(LIMITS.logoSide, LIMITS.logoSide, { fit: 'contain', background })
      .extend({ top: LOGO_MARGIN, bottom: LOGO_MARGIN, left: LOGO_MARGIN, right: LOGO_MARGIN, background })
      .jpeg()
      .toBuffer(),
  };
}

async function drawSize(pixels: Decoded['pixels'], side: number, step = 0): Promise<Size> {
  const { data, info } = await within(pixels(), side)
    .webp({ quality: QUALITIES[step], effort: 3 })
    .toBuffer({ resolveWithObject: true });
  return data.length > bytesAllowed(side) && step + 1 < QUALITIES.length
    ? drawSize(pixels, side, step + 1)
    : { width: info.width, ending: `${side}.webp`, bytes: data };
}

async function drawPhoto({ pixels, width, height, background }: Decoded) {
  const sizes: Size[] = [];
  for (const side of PHOTO_SIDES) {
    sizes.push(await drawSize(pixels, side));
    if (side >= Math.max(width, height)) break;
  }
  const preview = within(pixels(), PHOTO_PREVIEW_SIDE).flatten({ background }).jpeg({ quality: 72 });
  return { sizes, linkPreview: await preview.toBuffer() };
}

const RULES = {
  logo: {
    mostPixels: LIMITS.logoPixels,
    fit: (image: Sharp) => image.resize(LIMITS.logoSide, LIMITS.logoSide, { fit: 'inside' }),
    draw: drawLogo,
    tooManyPixels: 'logo_too_many_pixels',
    unreadable: 'logo_format',
  },
  photo: {
    mostPixels: LIMITS.imagePixels,
    fit: (image: Sharp) => within(image, Math.max(...PHOTO_SIDES)),
    draw: drawPhoto,
    tooManyPixels: 'image_too_many_pixels',
    unreadable: 'image_format',
  },
} as const;

/**
 * Judges an upload by its bytes, and redraws it upright in sRGB from bare pixels, so no metadata survives. sharp works
 * in threads of its own, which need no pool, but replies are compressed in those too: call this inside `inTurn`.
 */
export async function prepareImage(upload: Buffer, purpose: ImagePurpose): Promise<PreparedImage> {
  // Loaded at the first upload, since it would double the server's start-up time and memory.
  const { decodeAlone, sharp } = await import('./sharp');
  const { mostPixels, fit, draw, tooManyPixels, unreadable } = RULES[purpose];
  const decode = async () =>
    fit(sharp(upload, { limitInputPixels: mostPixels, autoOrient: true, failOn: 'error' }))
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
  const { data, info } = await decodeAlone(decode).catch((error: Error) => {
    throw error.message.includes('pixel limit')
      ? new Refusal(413, tooManyPixels)
      : new Refusal(415, unreadable);
  });

  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const backing = logoBacking(
    await pixels()
      .resize(LOGO_SAMPLE_SIDE, LOGO_SAMPLE_SIDE, { fit: 'inside', kernel: 'nearest' })
      .toBuffer(),
  );
  const background = LOGO_BACKINGS[backing === 'dark' ? 'dark' : 'light'];
  return { purpose, width, height, backing, ...(await draw({ pixels, width, height, background })) };
}
