import type { Bytes } from '@ca/core/vault/ports';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discard } from './files';

export type SizeFor = (width: number, height: number) => { width: number; height: number };

export async function redrawAsJpeg(uri: string, sizeFor: SizeFor, quality: number) {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // Its size is known only once it has been turned upright.
    const upright = await context.renderAsync();
    held.push(upright);
    const scaled = await context.resize(sizeFor(upright.width, upright.height)).renderAsync();
    held.push(scaled);
    const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    try {
      return { bytes: (await new File(saved.uri).bytes()) as Bytes, width: saved.width, height: saved.height };
    } finally {
      discard(saved.uri);
    }
  } finally {
    for (const image of held) image.release();
  }
}
