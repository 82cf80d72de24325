import { fakeImage } from '../../../test/fakes/FakeFiles';
import { idle, launchStores } from '../../../test/support/launchStores';
import { FAVICONS } from '../../../test/support/requests';

const FIVE = ['a', 'b', 'c', 'd', 'e'];

test.each([
  [[], 'done'],
  [['a'], 'partial'],
  [['a', 'b'], 'failed'],
])('with failures in %j a job ends %s', async (failing, status) => {
  const app = await launchStores();
  failing.forEach(name => app.engine.failures.set(name, 'OUT_OF_MEMORY'));
  await app.start(['a', 'b']);
  expect(app.newest().status).toBe(status);
  expect(
    app.newest().items.filter(item => item.errorCode === 'OUT_OF_MEMORY'),
  ).toHaveLength(failing.length);
});

test('an item that is already optimised counts as a success', async () => {
  const app = await launchStores();
  app.engine.adjust = () => ({ skipped: true });
  await app.start(['a']);
  expect(app.newest()).toMatchObject({
    status: 'done',
    items: [{ status: 'skipped', skipReason: 'optimised' }],
  });
});

test('a file that the picker could not read fails with its reason', async () => {
  const app = await launchStores();
  await app.start([fakeImage('empty', { bytes: 0 }), 'b']);
  expect(app.newest().items.map(item => item.errorCode)).toEqual([
    'DAMAGED_SOURCE',
    null,
  ]);
});

test('one item runs on each core, and a slow one holds up only itself', async () => {
  const app = await launchStores();
  const release = app.engine.hold('b');
  app.engine.hold('a');
  await app.start(FIVE);
  expect(app.statuses()).toEqual([
    'processing',
    'processing',
    'queued',
    'queued',
    'queued',
  ]);
  release();
  await idle();
  expect(app.statuses()).toEqual([
    'processing',
    'done',
    'done',
    'done',
    'done',
  ]);
});

test('Cancel freezes the count and deletes what was in flight; Retry finishes the job', async () => {
  const app = await launchStores();
  const release = app.engine.hold('b', 'c');
  const id = await app.start(FIVE);
  app.jobs().cancel(id);
  release();
  await idle();
  expect(app.newest().status).toBe('cancelled');
  expect(app.statuses()).toEqual([
    'done',
    'skipped',
    'skipped',
    'skipped',
    'skipped',
  ]);
  expect([...app.files.paths('outputs'), ...app.files.paths('tmp')]).toEqual([
    `outputs/${id}/a-compress.jpg`,
  ]);

  app.jobs().retry(id);
  await idle();
  expect(app.newest().status).toBe('done');
  expect(app.engine.calls.map(call => call.name).join('')).toBe('abcbcde');
});

test('after Done only a source that a retry needs is kept', async () => {
  const app = await launchStores();
  app.engine.failures.set('b', 'STORAGE_FULL');
  const id = await app.start(['a', 'b'], FAVICONS);
  await app.jobs().releaseSources(id);
  expect(
    app.files
      .paths('jobs')
      .map(path => app.files.read(path).name)
      .sort(),
  ).toEqual(['b', 'preview', 'preview', 'preview']);
  expect(
    app.newest().items.map(item => app.files.read(item.sourceUri).name),
  ).toEqual(['preview', 'preview', 'preview', 'b', 'b', 'b']);
});

test('deleting a job leaves none of its files, even while its previews are being made', async () => {
  const app = await launchStores();
  const kept = await app.start(['kept']);
  const id = await app.start(FIVE);
  await Promise.all([app.jobs().releaseSources(id), app.jobs().remove(id)]);
  expect(app.jobs().jobs.map(job => job.id)).toEqual([kept]);
  expect(app.files.paths().map(path => path.split('/')[1])).toEqual([
    kept,
    kept,
    kept,
  ]);
});

test('sources that the app was killed before releasing are released at launch', async () => {
  const killed = await launchStores();
  const id = await killed.start(['a', 'b']);
  jest
    .spyOn(killed.engine, 'previewDecode')
    .mockReturnValueOnce(new Promise(() => {}));
  killed.jobs().releaseSources(id);
  await idle();
  const names = () =>
    killed.files.paths('jobs').map(path => killed.files.read(path).name);
  expect(names()).toContain('b');

  await launchStores(killed.services);
  await idle();
  expect(new Set(names())).toEqual(new Set(['preview']));
});

test.each(['cancelled', 'failed'])(
  'a switch to WebP that is %s keeps the PNG',
  async ending => {
    const app = await launchStores();
    const id = await app.start([fakeImage('a', { format: 'png' })]);
    const [png] = app.newest().items;
    app.engine.failures.set('a', 'STORAGE_FULL');
    app.jobs().redoAsWebp(png);
    if (ending === 'cancelled') {
      app.jobs().cancel(id);
    }
    await idle();
    expect(app.newest().items).toEqual([
      { ...png, errorCode: ending === 'failed' ? 'STORAGE_FULL' : null },
    ]);
    expect(app.files.paths('outputs')).toEqual([png.outputUri]);
  },
);
