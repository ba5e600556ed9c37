import { LIMITS, LOGO_SAMPLE_SIDE, logoBacking, logoColors } from '@sales-proposal/core';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { decode, toRGBA8 } from 'upng-js';
import { UserFacingError } from '@/lib/describe-error';
import { problemText } from '@/lib/i18n';
import { fileSize } from '@/lib/platform/files';
import type { Logo } from '@/lib/sync/change';

/** Redraws an image upright with its longer side at `side`. This also converts HEIC, which the server cannot read. */
async function redraw(uri: string, side: number, format: SaveFormat) {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  // Both sides are given in whole pixels, since iOS draws a fractional one with a see-through edge.
  const fit = (length: number) => Math.max(1, Math.round((length * side) / Math.max(width, height)));
  const resized = await context.resize({ width: fit(width), height: fit(height) }).renderAsync();
  const { base64 = '', ...saved } = await resized.saveAsync({ format, compress: 0.92, base64: true });
  return { ...saved, base64 };
}

async function samplePixels(uri: string) {
  const { base64 } = await redraw(uri, LOGO_SAMPLE_SIDE, SaveFormat.PNG);
  const [frame] = toRGBA8(decode(new Uint8Array(toByteArray(base64)).buffer));
  return new Uint8Array(frame ?? []);
}

async function prepare(uri: string): Promise<Logo> {
  const png = await redraw(uri, LIMITS.logoSide, SaveFormat.PNG);
  const backing = logoBacking(await samplePixels(png.uri));
  // With no transparency to keep, JPEG is a far smaller upload.
  const format = backing === 'none' ? SaveFormat.JPEG : SaveFormat.PNG;
  const { base64, width, height } =
    format === SaveFormat.PNG ? png : await redraw(png.uri, LIMITS.logoSide, format);
  return { uri: `data:image/${format};base64,${base64}`, shape: { width, height, backing } };
}

function refuseFormat(cause?: unknown): never {
  throw new UserFacingError(problemText('logo_format'), { cause });
}

/** Lets the provider choose a logo from their photos. Gives null if they back out. */
export async function pickLogo(): Promise<Logo | 'denied' | null> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(refuseFormat)).assets ?? [];
  if (!asset) return null;
  if ((await fileSize(asset.uri)) > LIMITS.logoBytes)
    throw new UserFacingError(problemText('logo_too_large'));
  // An SVG often has no size of its own, and phones cannot draw one at all.
  if (asset.mimeType?.includes('svg')) refuseFormat();
  return prepare(asset.uri).catch(refuseFormat);
}

export const suggestColors = async (logo: Logo) => logoColors(await samplePixels(logo.uri));
