import type { SizeFor } from './photos-redraw';

// Not expo-image-manipulator: in a browser it leaves unsealed copies behind object URLs that outlive the lock.
export async function redrawAsJpeg(uri: string, sizeFor: SizeFor, quality: number) {
  const image = new Image();
  // Loading reads the size and no pixels, so a picture can be refused before it is decoded.
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  const { width, height } = sizeFor(image.naturalWidth, image.naturalHeight);
  await image.decode();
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
