import {
  type ImagePurpose,
  LIMITS,
  LOGO_SAMPLE_SIDE,
  logoBacking,
  logoColors,
  PHOTO_SIDES,
} from '@sales-proposal/core';
import { toByteArray } from 'base64-js';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { decode, toRGBA8 } from 'upng-js';
import { UserFacingError } from '@/lib/describe-error';
import { problemText } from '@/lib/i18n';
import { fileSize } from '@/lib/platform/files';
import type { NewImage } from './uploads';

/** Lends `work` a way to draw images. They are released after it, since a photo takes tens of megabytes. */
async function drawing<Result>(
  work: (draw: (source: string | ImageRef, side?: number) => Promise<ImageRef>) => Promise<Result>,
) {
  const held: { release(): void }[] = [];
  try {
    return await work(async (source, side) => {
      const context = ImageManipulator.manipulate(source);
      held.push(context);
      if (side && typeof source !== 'string') {
        const { width, height } = source;
        // Both sides are given in whole pixels, since iOS draws a fractional one with a see-through edge.
        const fit = (length: number) => Math.max(1, Math.round((length * side) / Math.max(width, height)));
        context.resize({ width: fit(width), height: fit(height) });
      }
      const image = await context.renderAsync();
      held.push(image);
      return image;
    });
  } finally {
    held.forEach((each) => each.release());
  }
}

async function encode(image: ImageRef, format: SaveFormat, compress = 1) {
  const { base64 = '' } = await image.saveAsync({ format, compress, base64: true });
  return { type: `image/${format}`, bytes: new Uint8Array(toByteArray(base64)) };
}

async function pixelsOf(sample: ImageRef) {
  const [frame] = toRGBA8(decode((await encode(sample, SaveFormat.PNG)).bytes.buffer));
  return new Uint8Array(frame ?? []);
}

/** Redraws an image upright and smaller, with no metadata. This also converts HEIC, which the server cannot read. */
const redraw = (uri: string, purpose: ImagePurpose) =>
  drawing(async (draw): Promise<NewImage> => {
    const original = await draw(uri);
    const atMost = (side: number) => Math.min(side, Math.max(original.width, original.height));
    const isLogo = purpose === 'logo';
    const large = await draw(original, isLogo ? LIMITS.logoSide : atMost(Math.max(...PHOTO_SIDES)));
    const small = isLogo ? large : await draw(large, atMost(PHOTO_SIDES[0]));
    const backing = logoBacking(await pixelsOf(await draw(small, LOGO_SAMPLE_SIDE)));
    // With no transparency to keep, JPEG is a far smaller upload.
    const format = backing === 'none' ? SaveFormat.JPEG : SaveFormat.PNG;
    const quality = isLogo ? 0.92 : 0.85;
    const files = {
      large: await encode(large, format, quality),
      small: await encode(small, format, quality),
    };
    return { purpose, width: large.width, height: large.height, backing, files };
  });

function refuseFormat(cause?: unknown): never {
  throw new UserFacingError(problemText('image_format'), { cause });
}

/** Opens the photo library. Gives nothing if the provider backs out. */
export async function chooseFromLibrary(most: number) {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    ...(most > 1 && { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: most }),
  }).catch(refuseFormat);
  return assets ?? [];
}

export async function prepareImage({ uri, mimeType }: ImagePickerAsset, purpose: ImagePurpose) {
  if (purpose === 'logo' && (await fileSize(uri)) > LIMITS.logoBytes)
    throw new UserFacingError(problemText('logo_too_large'));
  // An SVG often has no size of its own, and phones cannot draw one at all.
  if (mimeType?.includes('svg')) refuseFormat();
  return redraw(uri, purpose).catch(refuseFormat);
}

export const suggestColors = (uri: string) =>
  drawing(async (draw) => logoColors(await pixelsOf(await draw(await draw(uri), LOGO_SAMPLE_SIDE))));
