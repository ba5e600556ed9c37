import { LIMITS, LOGO_BACKINGS, LOGO_SAMPLE_SIDE, logoBacking, type ImageShape } from '@sales-proposal/core';
import { Refusal } from '../http/refusal';

/** Chat apps want a link's picture at least 300 px wide and no wider than 4:1. A padded square suits any logo. */
const PREVIEW_MARGIN = 44;

export interface PreparedLogo {
  bytes: Buffer;
  extension: 'png' | 'jpg';
  shape: ImageShape;
  linkPreview: Buffer;
}

/**
 * Judges an upload by its bytes, and redraws it upright in sRGB at the standard size, with no metadata. sharp works
 * in threads of its own, which need no pool, but replies are compressed in those too: call this inside `inTurn`.
 */
export async function prepareLogo(upload: Buffer): Promise<PreparedLogo> {
  // Loaded at the first upload, since it would double the server's start-up time and memory.
  const { decodeAlone, sharp } = await import('./sharp');
  const decode = async () =>
    sharp(upload, { limitInputPixels: LIMITS.logoPixels, autoOrient: true, failOn: 'error' })
      .resize(LIMITS.logoSide, LIMITS.logoSide, { fit: 'inside' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
  const { data, info } = await decodeAlone(decode).catch((error: Error) => {
    throw error.message.includes('pixel limit')
      ? new Refusal(413, 'logo_too_many_pixels')
      : new Refusal(415, 'logo_format');
  });

  const { width, height, channels } = info;
  const logo = () => sharp(data, { raw: { width, height, channels } });
  const backing = logoBacking(
    await logo().resize(LOGO_SAMPLE_SIDE, LOGO_SAMPLE_SIDE, { fit: 'inside', kernel: 'nearest' }).toBuffer(),
  );
  const { isOpaque } = await logo().stats();
  const background = LOGO_BACKINGS[backing === 'dark' ? 'dark' : 'light'];

  return {
    bytes: await (
      isOpaque
        ? logo().jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
        : logo().png({ compressionLevel: 9 })
    ).toBuffer(),
    extension: isOpaque ? 'jpg' : 'png',
    shape: { width, height, backing },
    linkPreview: await logo()
      .flatten({ background })
      .resize(LIMITS.logoSide, LIMITS.logoSide, { fit: 'contain', background })
      .extend({
        top: PREVIEW_MARGIN,
        bottom: PREVIEW_MARGIN,
        left: PREVIEW_MARGIN,
        right: PREVIEW_MARGIN,
        background,
      })
      .jpeg()
      .toBuffer(),
  };
}
