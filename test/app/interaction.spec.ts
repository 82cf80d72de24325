import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { psnr } from '../../dev/tools/psnr';
import { shapeOf } from '../support/inspect';
import { CANYON, LOGO, SCAN } from '../support/samples';
import { test } from './AppDriver';
import { settled } from './tours';

/** The same part of the screen, showing only the result and then only the source. */
async function bothSides(app, clip) {
  const shots = [];
  for (const key of ['ArrowLeft', 'ArrowRight']) {
    for (let press = 0; press < 10; press++) {
      await app.page.getByRole('slider').press(key);
    }
    await settled(app);
    shots.push(await app.page.screenshot({ clip }));
  }
  return shots;
}

test('the compare slider follows a sideways drag, and ignores an upright one', async ({
  app,
  page,
}) => {
  await app.open();
  await app.run('Convert', [CANYON]);
  const handle = page.getByRole('slider');
  await app.drag(handle, 2, 80);
  await expect(handle).toHaveAttribute('aria-valuenow', '50');
  const { x } = await handle.boundingBox();
  await app.drag(handle, 70);
  await expect(handle).toHaveAttribute('aria-valuenow', '70');
  expect((await handle.boundingBox()).x).toBeCloseTo(x + 70, 0);
});

for (const fit of ['Cover', 'Contain', 'Stretch']) {
  test(`both sides line up after ${fit}`, async ({ app }) => {
    await app.open();
    await app.run('Resize', [CANYON], 'Instagram square', fit, 'PNG');
    const [after, before] = await bothSides(app, {
      x: 50,
      y: 150,
      width: 290,
      height: 230,
    });
    expect(await psnr(after, before)).toBeGreaterThan(33);
    expect(after.equals(before)).toBe(false);
  });
}

test('full screen, both sides zoom and pan together down to the small print', async ({
  app,
  page,
}) => {
  await app.open();
  await app.run('Convert', [SCAN]);
  await app.tap('Compare full screen');
  await page.mouse.dblclick(100, 300, { delay: 30 });
  await expect(app.button('Zoom out')).toBeEnabled();
  await app.tap('Zoom in');
  const clip = { x: 40, y: 120, width: 310, height: 560 };
  const [unmoved] = await bothSides(app, clip);
  await app.drag(page.getByTestId('detail').first(), -90, -70);
  await expect(page.getByTestId('detail')).toHaveCount(2);
  const [after, before] = await bothSides(app, clip);
  expect(await psnr(after, before)).toBeGreaterThan(35);
  expect(await psnr(after, unmoved)).toBeLessThan(20);
});

test('the crop frame has the shape of the preset', async ({ app, page }) => {
  await app.open();
  await app.prepare('Resize', [CANYON]);
  const shape = () =>
    page
      .getByTestId('crop-frame')
      .evaluate(frame => frame.getBBox().width / frame.getBBox().height);
  await app.choose('LinkedIn banner');
  expect(await shape()).toBeCloseTo(4, 1);
  await app.choose('TikTok');
  expect(await shape()).toBeCloseTo(9 / 16, 2);
});

test('a keyboard hides neither the field, its error nor the button', async ({
  app,
  page,
}) => {
  await app.open();
  await app.prepare('Resize', [LOGO]);
  await app.choose('Custom');
  await app.field('Height').focus();
  await page.setViewportSize({ width: 390, height: 400 });
  await app.field('Height').fill('9000');
  for (const needed of [
    app.field('Height'),
    app.text('Must be 8192 or less.'),
    app.button('Resize'),
  ]) {
    await expect(needed).toBeInViewport({ ratio: 1 });
  }
});

test('a misnamed file is read by its bytes, and one too large for memory fails alone', async ({
  app,
}) => {
  await app.open('memory=32');
  await app.run(
    'Convert',
    [CANYON, ['Größe #2.v1.HEIC', readFileSync(LOGO)]],
    'WebP',
  );
  await app.sees("There isn't enough free memory for an image this large.");
  const [{ name, bytes }] = await app.save('Save to files');
  expect([name, await shapeOf(bytes)]).toEqual([
    'Größe #2.v1-convert.webp',
    'webp 1024x1024',
  ]);

  await app.open();
  await app.tap(/^Convert 2 images/);
  await app.tap('Retry 1 image');
  await app.sees('canyon-convert.webp');
});

test('a double tap on Next does not start the job', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await app.tap(/^Convert/);
  await app.add([LOGO]);
  await app.button('Next').click({ trial: true });
  const { x, y } = await app.button('Next').boundingBox();
  await page.clock.pauseAt(Date.now() + 600_000);
  for (const pause of [200, 1000]) {
    await page.mouse.click(x + 50, y + 20);
    await page.clock.runFor(pause);
    await app.sees('Convert to');
  }
  expect(await app.cachedFiles('jobs')).toEqual([]);
  await expect(app.button('Convert')).toBeEnabled();
});
