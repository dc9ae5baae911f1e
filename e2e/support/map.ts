import { expect } from './app';

export const mapOf = (app) => app.find('region', 'Map view');

/** Taps the map at an offset from its centre. */
export async function tapMap(app, dx = 0, dy = 0, options = {}) {
  const { x, y, width, height } = await mapOf(app).boundingBox();
  await app.page.mouse.click(x + width / 2 + dx, y + height / 2 + dy, options);
}

export async function goTo(app, grid) {
  await app.tap('Go to');
  await app.fill({ 'Grid, coordinates or place': grid });
  await app.page.keyboard.press('Enter');
  await expect(app.find('dialog', 'Go to')).toBeHidden();
  await expect(app.text(grid)).toBeVisible();
}

export async function startDrawing(app, shape) {
  await app.tap('Draw');
  await app.page.getByRole('button', { name: new RegExp(`^${shape}`) }).click();
  await expect(app.button('Add at the cross')).toBeEnabled();
}

/** The share of the map's pixels that have this colour: proof of what the renderer really drew. */
export async function shareOfColour(app, [red, green, blue]) {
  const picture = await app.page.screenshot({ clip: await mapOf(app).boundingBox() });
  return app.page.evaluate(
    async ([bytes, wanted]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(atob(bytes), (c) => c.charCodeAt(0))]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let found = 0;
      for (let at = 0; at < data.length; at += 4)
        found += wanted.every((value, i) => Math.abs(data[at + i] - value) < 4);
      return found / (data.length / 4);
    },
    [picture.toString('base64'), [red, green, blue]],
  );
}
