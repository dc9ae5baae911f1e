import { expect, test } from '../support/app';

async function addTasks(app, ...titles) {
  await app.tab('Plan');
  for (const Title of titles) {
    await app.tap('New task');
    await app.fill({ Title });
    await app.save();
  }
}

const order = (app) => app.page.getByRole('button', { name: /^Task [A-C]/ });

/** Drags the first row's handle below the second row, with the given pointer. */
async function dragDown(app, pointer) {
  const handles = app.page.getByTestId('drag-handle');
  // A trial waits for the row to stand still.
  await handles.nth(1).hover({ trial: true });
  // After its rows change, the list cancels any drag when the browser is next idle.
  await app.page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => requestIdleCallback(resolve))));
  const [from, to] = [await handles.nth(0).boundingBox(), await handles.nth(1).boundingBox()];
  const x = from.x + 20;
  const y = from.y + from.height / 2;
  await pointer.down(x, y);
  const isLifted = (handle) => {
    for (let box = handle; box; box = box.parentElement) if (getComputedStyle(box).boxShadow !== 'none') return true;
    return false;
  };
  await expect.poll(() => handles.nth(0).evaluate(isLifted)).toBe(true);
  for (let step = 1; step <= 20; step++) {
    await pointer.move(x, y + (step * (to.y - from.y + 10)) / 20);
    await app.page.evaluate(() => new Promise(requestAnimationFrame));
  }
  // The second row has made way.
  await expect.poll(async () => (await handles.nth(1).boundingBox()).y).toBeLessThan((from.y + to.y) / 2);
  await pointer.up();
}

test('tasks are reordered by mouse, by touch and from the menu, and the order is kept', async ({
  newDevice,
  server,
}) => {
  const app = await newDevice({ hasTouch: true });
  await app.onboard(server.url);
  await addTasks(app, 'Task A', 'Task B', 'Task C');

  const { mouse } = app.page;
  await dragDown(app, {
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  });
  await expect(order(app)).toContainText(['Task B', 'Task A', 'Task C']);

  await app.tap('Status and order of Task C');
  await app.expectAccessible();
  await app.tap('Move to top');
  await expect(order(app)).toContainText(['Task C', 'Task B', 'Task A']);

  const browser = await app.page.context().newCDPSession(app.page);
  const touch = (type) => (x, y) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y }] : [] });
  await dragDown(app, { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') });
  await expect(order(app)).toContainText(['Task B', 'Task C', 'Task A']);
  await app.expectAccessible();

  await app.reload();
  await expect(order(app)).toContainText(['Task B', 'Task C', 'Task A']);
});

test('a task needs a title, and its subtasks roll up', async ({ app }) => {
  await addTasks(app, 'Repair the pump');
  await app.row('Repair the pump').click();
  await app.tap('Add subtask');
  await app.tap('Save');
  await expect(app.text(/^Enter a title$/)).toBeVisible();
  await app.fill({ Title: 'Order a motor' });
  await app.expectAccessible();
  await app.save();
  await app.row('Order a motor').click();
  await app.choose('Done');
  await expect(app.find('radio', 'Done')).toBeChecked();
  await app.tap('Back');
  await expect(app.text('1 of 1 subtask done')).toBeVisible();
  await app.expectAccessible();
});
