import { expect } from '@playwright/test';
import { fixture, iconFile } from '../fixtures/pictures';
import { open } from '../support/inspect';
import { COMPRESS, CONVERT, FAVICONS, withSettings } from '../support/requests';
import { CANYON } from '../support/samples';
import { testServing } from '../support/servedPage';

const test = testServing('test/stamina');

async function withFiles(page, sources) {
  await page.goto('/');
  await page.waitForFunction(() => window.stamina);
  await page.setInputFiles(
    'input',
    (await Promise.all(sources)).map((buffer, i) => ({
      name: `${i}`,
      mimeType: 'image/*',
      buffer,
    })),
  );
  return (method, ...args) =>
    page.evaluate(call => window.stamina[call.method](...call.args), {
      method,
      args,
    });
}

const photo = () => open(CANYON).resize(1000).jpeg().toBuffer();

const JOBS = {
  'conversion to ICO': [
    withSettings(CONVERT, { targetFormat: 'ico', icoSizes: [16] }),
    () => [iconFile(), fixture('tagged.webp')],
  ],
  'resize keeping EXIF': [
    withSettings(FAVICONS, { presetId: 'apple-touch', keepExif: true }),
    () => [fixture('tagged.jpg'), fixture('tagged.heic')],
  ],
  compression: [
    withSettings(COMPRESS, { targetBytes: 20_000 }),
    () => [
      photo(),
      open(CANYON).resize(150).png().toBuffer(),
      fixture('tagged.jpg'),
    ],
  ],
};

for (const [name, [request, sources]] of Object.entries(JOBS)) {
  test(`a full disk at each call of a ${name} fails only its item, and leaves nothing partial`, async ({
    page,
  }) => {
    const stamina = await withFiles(page, sources());
    const struckCalls = new Set();
    for (let failingCall = 0; ; failingCall++) {
      const { job, struck, files, bitmaps } = await stamina('run', request, {
        failingCall,
      });
      await stamina('clearAll');
      const where = `call ${failingCall}, ${struck}`;
      if (!struck) {
        expect(job.status).toBe('done');
        break;
      }
      struckCalls.add(struck);
      const failed = job.items.filter(item => !item.outputUri);
      expect([[], ['STORAGE_FULL']], where).toContainEqual(
        failed.map(item => item.errorCode),
      );
      expect(
        files.filter(path => path.startsWith('outputs/')),
        where,
      ).toEqual(job.items.flatMap(item => item.outputUri ?? []));
      expect(
        files.filter(path => path.startsWith('tmp/')).length,
        where,
      ).toBeLessThanOrEqual(Number(struck === 'removePath'));
      expect(bitmaps, where).toBeLessThanOrEqual(
        Number(struck === 'releaseBitmap'),
      );
    }
    expect([...struckCalls]).toEqual(
      expect.arrayContaining([
        'readRange',
        'decode',
        'draw',
        'encode',
        'assemble',
        'moveFile',
      ]),
    );
  });
}

test('50 photos take no more memory than 5', async ({ page }) => {
  const stamina = await withFiles(page, [photo()]);
  const peak = async options =>
    (
      await stamina(
        'run',
        withSettings(COMPRESS, { targetBytes: 20_000 }),
        options,
      )
    ).peakBitmapBytes;
  const five = await peak({ copies: 5 });
  expect(await peak({ copies: 50 })).toBe(five);
  expect(await peak({ copies: 50, cores: 2 })).toBeLessThanOrEqual(2 * five);
});

test('after 20 jobs and Clear all, no bitmap or file is left', async ({
  page,
}) => {
  const stamina = await withFiles(page, [photo(), fixture('alpha.heic')]);
  let last;
  for (let count = 0; count < 20; count++) {
    last = await stamina('run', [CONVERT, FAVICONS, COMPRESS][count % 3], {
      cores: 2,
    });
    await stamina('done', last.job.id);
  }
  expect(last.files.length).toBeGreaterThan(100);
  expect(await stamina('clearAll')).toEqual({ bitmaps: 0, files: [] });
});
