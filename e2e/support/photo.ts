import piexif from 'piexifjs';

export const CAMERA = 'TelltaleCamera';

/** A large JPEG that says where it was taken and with what. */
export async function taggedPhoto(page) {
  const drawn = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const pen = canvas.getContext('2d');
    for (const [index, colour] of ['skyblue', 'olive', 'tan'].entries()) {
      pen.fillStyle = colour;
      pen.fillRect(0, index * 700, 3000, 700);
    }
    return canvas.toDataURL('image/jpeg');
  });
  const tags = piexif.dump({
    '0th': { [piexif.ImageIFD.Make]: CAMERA },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'S',
      [piexif.GPSIFD.GPSLatitude]: [
        [8, 1],
        [30, 1],
        [25, 1],
      ],
    },
  });
  return {
    name: 'pump.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(piexif.insert(tags, drawn).split(',')[1], 'base64'),
  };
}

/** Whether any of these bytes are a photo's tags. */
export const hasTags = (bytes) => bytes.includes('Exif\0') || bytes.includes(CAMERA);

/** The bytes of a photo on screen, which are the stored ones once unsealed. */
export async function shownPhoto(page, caption) {
  const uri = await page.locator(`img[alt="${caption}"]`).last().getAttribute('src');
  return Buffer.from(uri.split(',')[1], 'base64');
}
