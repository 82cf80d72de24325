import { fakeImage } from '../../../test/fakes/FakeFiles';
import { idle, launchStores } from '../../../test/support/launchStores';
import { COMPRESS, CONVERT, FAVICONS } from '../../../test/support/requests';

async function outputNames(images, request: any = CONVERT) {
  const app = await launchStores();
  const id = await app.start(images, request);
  return app
    .newest()
    .items.map(item => item.outputUri.replace(`outputs/${id}/`, ''));
}

test.each([
  ['IMG_0001.HEIC', 'IMG_0001-convert.jpg'],
  ['Größe 100% #2 写真.v1.png', 'Größe 100% #2 写真.v1-convert.jpg'],
  ['cafe\u0301.png', 'caf\u00e9-convert.jpg'],
  ['Scan 2026.06.21', 'Scan 2026.06.21-convert.jpg'],
  ['../../etc/a\\b:c?.png', '_.._etc_a_b_c_-convert.jpg'],
  ['.hidden.png', 'hidden-convert.jpg'],
  ['.png', 'image-convert.jpg'],
  ['tab\there\u202e.png', 'tab_here_-convert.jpg'],
  [`${'x'.repeat(250)}.png`, `${'x'.repeat(120)}-convert.jpg`],
  [`a${'🏔'.repeat(125)}.png`, `a${'🏔'.repeat(29)}-convert.jpg`],
])('%j is named %j', async (name, expected) => {
  expect(await outputNames([name])).toEqual([expected]);
});

test('clashes are numbered, those by case alone too', async () => {
  expect(await outputNames(['a.png', 'A.heic', 'a.jpg'])).toEqual([
    'a-convert.jpg',
    'A-convert-2.jpg',
    'a-convert-3.jpg',
  ]);
});

test('one stem in two kept formats is no clash', async () => {
  expect(
    await outputNames(
      ['a.jpg', fakeImage('a.png', { format: 'png' })],
      COMPRESS,
    ),
  ).toEqual(['a-compress.jpg', 'a-compress.png']);
});

test("numbers follow the user's order, not who finishes first", async () => {
  const app = await launchStores();
  const release = app.engine.hold('a.png');
  await app.start(['a.png', 'a.heic'], CONVERT);
  expect(app.statuses()).toEqual(['processing', 'done']);
  release();
  await idle();
  expect(
    app.newest().items.map(item => item.outputUri.split('/').pop()),
  ).toEqual(['a-convert.jpg', 'a-convert-2.jpg']);
});

test('a preset with several sizes makes an item of each, smallest first', async () => {
  const app = await launchStores();
  await app.start(['a.png', 'b.png'], FAVICONS);
  expect(
    app.newest().items.map(item => `${item.sourceName} ${item.outputWidth}`),
  ).toEqual([
    'a.png 16',
    'a.png 32',
    'a.png 48',
    'b.png 16',
    'b.png 32',
    'b.png 48',
  ]);
});
