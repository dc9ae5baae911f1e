import { UserError } from '@ca/core/errors';
import { withoutMetadata } from '@ca/core/jpeg';
import type { Bytes } from '@ca/core/vault/ports';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { toBase64 } from './base64';
import { discard } from './files';
import { redrawAsJpeg } from './photos-redraw';
import { onSystemScreen } from './system-screen';

/** A JPEG that holds pixels and nothing else: no position, time or camera. */
export interface Photo {
  bytes: Bytes;
  width: number;
  height: number;
}

/** Enough for OCR of a whole page. */
const LONGEST_SIDE = 2000;
const QUALITY = 0.8;
/** Above any phone's camera. A small file can claim far more, and fill the memory as it is decoded. */
const MOST_PIXELS = 250e6;

function refuseIfHuge(width: number, height: number) {
  if (width * height > MOST_PIXELS)
    throw new UserError('This picture has more than 250 megapixels. Choose a smaller one.');
}

/** Redraws the picture at `uri` upright and scaled down. If that fails there is no photo: never the original. */
export async function cleanPhoto(uri: string, longestSide = LONGEST_SIDE): Promise<Photo> {
  const sizeFor = (width: number, height: number) => {
    refuseIfHuge(width, height);
    const scale = Math.min(1, longestSide / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
  };
  try {
    const drawn = await redrawAsJpeg(uri, sizeFor, QUALITY);
    return { ...drawn, bytes: withoutMetadata(drawn.bytes) };
  } catch (cause) {
    if (cause instanceof UserError) throw cause;
    throw new UserError('This picture could not be read, so it was not kept. Try a JPEG or PNG.', { cause });
  }
}

/** Undefined when the user cancels. The picker's own copy is erased either way. */
export async function pickPhoto(from: 'camera' | 'library', longestSide?: number): Promise<Photo | undefined> {
  if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new UserError('This app may not use the camera. Allow it in the system settings, or choose a photo.');
  }
  const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const picked = (await onSystemScreen(() => launch({ mediaTypes: ['images'], exif: false }))).assets?.[0];
  if (!picked) return undefined;
  try {
    refuseIfHuge(picked.width, picked.height);
    return await cleanPhoto(picked.uri, longestSide);
  } finally {
    discard(picked.uri);
  }
}

/** For an `Image`, so that showing a photo writes no unsealed file. */
export const photoUri = (bytes: Uint8Array) => `data:image/jpeg;base64,${toBase64(bytes)}`;
