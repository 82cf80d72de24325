import { expect } from '@playwright/test';
import { CANYON, LAKE_HEIC, LOGO } from '../support/samples';
import { test } from './AppDriver';

test('all three tools run with the network off, and make no request', async ({
  app,
  context,
  page,
}) => {
  await app.open();
  await context.setOffline(true);
  const requests: string[] = [];
  // A blob address is the page's own memory.
  context.on(
    'request',
    request =>
      request.url().startsWith('blob:') || requests.push(request.url()),
  );
  page.on('websocket', socket => requests.push(socket.url()));

  for (const tool of ['Convert', 'Resize', 'Compress']) {
    await app.run(tool, [CANYON, LAKE_HEIC, LOGO]);
    await app.save('Save all to gallery', 3);
    await app.tap('Done');
  }
  expect(requests).toEqual([]);

  // A planted breach, to show that one would have been seen.
  await page.route('**/planted', route => route.fulfill());
  await page.evaluate(() => fetch('/planted'));
  expect(requests).toEqual([expect.stringContaining('/planted')]);
});
