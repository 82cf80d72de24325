import type { Page } from '@playwright/test';
import type { ImageEngine } from '../../src/engine/types';

/** Runs one engine call in an open engine page, on a file or on bytes. */
export async function runEngine(
  page: Page,
  op: keyof ImageEngine,
  source: string | Buffer,
  ...args: unknown[]
) {
  await page.waitForFunction(() => 'callEngine' in window);
  await page.setInputFiles(
    'input',
    typeof source === 'string'
      ? source
      : {
          name: 'source',
          mimeType: 'application/octet-stream',
          buffer: source,
        },
  );
  const { base64, ...report } = await page.evaluate(
    call => window.callEngine(call.op, call.args),
    { op, args },
  );
  return {
    ...report,
    file: base64 ? Buffer.from(base64, 'base64') : undefined,
  };
}
