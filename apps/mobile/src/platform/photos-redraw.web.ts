import type { SizeFor } from './photos-redraw';

// Not expo-image-manipulator: in a browser it leaves unsealed copies behind object URLs that outlive the lock.
export async function redrawAsJpeg(uri: string, sizeFor: SizeFor, quality: number) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { width, height } = sizeFor(image.naturalWidth, image.naturalHeight);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}
