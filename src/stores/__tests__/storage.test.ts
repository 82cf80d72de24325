import { fakeImage } from '../../../test/fakes/FakeFiles';
import { fakeServices } from '../../../test/fakes/fakeServices';
import released from '../../../test/fixtures/stored/1.0.0.json';
import { idle, launchStores } from '../../../test/support/launchStores';

const asStored = (values: object) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );

const relaunch = app => launchStores(app.services);

test('what release 1.0.0 stored opens whole', async () => {
  const app = await launchStores(fakeServices(asStored(released)));
  const [interrupted, ...jobs] = app.jobs().jobs;
  expect(app.prefs()).toMatchObject(released.prefs);
  expect(
    jobs.map(({ items, ...job }) => ({
      ...job,
      itemIds: items.map(item => item.id),
    })),
  ).toMatchObject(released.jobs);
  expect(jobs.flatMap(job => job.items)).toMatchObject(released.items);
  expect(interrupted.items).toMatchObject([
    released.journal.items[0],
    { errorCode: 'INTERRUPTED' },
  ]);
  expect(app.storage.setMany).not.toHaveBeenCalled();
});

test('a kill in mid-job keeps the finished items, and the rest can be retried', async () => {
  const killed = await launchStores();
  killed.engine.hold('b', 'c');
  const id = await killed.start(['a', 'b', 'c', 'd']);
  killed.engine.delays.clear();
  ['tmp/half', 'staging/picked'].forEach(path =>
    killed.files.images.set(path, fakeImage(path)),
  );

  const app = await relaunch(killed);
  expect(app.newest().status).toBe('partial');
  expect(app.newest().items.map(item => item.errorCode)).toEqual([
    null,
    'INTERRUPTED',
    'INTERRUPTED',
    'INTERRUPTED',
  ]);
  expect(app.files.paths().filter(path => !path.includes(id))).toEqual([]);
  app.jobs().retry(id);
  await idle();
  expect((await relaunch(app)).statuses()).toEqual([
    'done',
    'done',
    'done',
    'done',
  ]);
});

test('a running job rewrites History once, when it ends', async () => {
  const earlier = await launchStores();
  await earlier.start(['earlier']);
  const app = await relaunch(earlier);
  app.storage.setMany.mockClear();
  const release = app.engine.hold('last');
  await app.start([...Array(20).fill('a'), 'last']);
  release();
  await idle();
  const writes = app.storage.setMany.mock.calls.map(([entries]) =>
    Object.keys(entries).join(),
  );
  expect(writes.pop()).toBe('journal,jobs,items');
  expect([...new Set(writes)]).toEqual(['journal']);
});

test('one invalid record or setting costs only itself', async () => {
  const items = released.items.map((item, index) =>
    index === 0 ? { ...item, sourceBytes: 'many' } : item,
  );
  const stored = asStored({
    jobs: [null, ...released.jobs],
    items,
    prefs: { ...released.prefs, defaultQuality: 900 },
  });
  const app = await launchStores(fakeServices(stored));
  expect(app.jobs().jobs.flatMap(job => job.items)).toEqual(
    released.items.slice(1),
  );
  expect(app.prefs()).toMatchObject({ ...released.prefs, defaultQuality: 85 });
});

test('invalid JSON starts the app empty, and is kept aside until Clear all', async () => {
  const app = await launchStores(
    fakeServices({ jobs: '[{"id":"cut', items: '7', prefs: 'null' }),
  );
  expect(app.jobs().jobs).toEqual([]);
  await app.start(['a']);
  expect(app.storage.stored).toMatchObject({
    'jobs.unreadable': '[{"id":"cut\n',
    'items.unreadable': '7\n',
  });
  expect((await relaunch(app)).statuses()).toEqual(['done']);
  await app.jobs().clearAll();
  expect(
    Object.keys(app.storage.stored).filter(key => !key.startsWith('prefs')),
  ).toEqual([]);
});

test('what a failed read hid is not overwritten', async () => {
  const first = await launchStores();
  first.prefs().update({ haptics: false });
  await first.start(['old']);
  const read = first.storage.getItem.getMockImplementation();
  first.storage.getItem.mockRejectedValue(new Error('Database is locked'));

  const blind = await relaunch(first);
  await blind.start(['new']);
  expect(blind.jobs()).toMatchObject({ jobs: { length: 1 }, saveFailed: true });
  first.storage.getItem.mockImplementation(read);
  blind.prefs().update({ locale: 'fr' });
  await blind.start(['newer']);

  const app = await relaunch(first);
  expect(
    app
      .jobs()
      .jobs.map(job => job.items[0].sourceName)
      .sort(),
  ).toEqual(['new', 'newer', 'old']);
  expect(app.prefs()).toMatchObject({ haptics: false, locale: 'fr' });
});

test('a failed write keeps the job on show, and the next write catches up', async () => {
  const app = await launchStores();
  const write = app.storage.setMany.getMockImplementation();
  app.storage.setMany.mockRejectedValue(new Error('Disk is full'));
  await app.start(['a']);
  expect(app.jobs()).toMatchObject({
    jobs: [{ status: 'done' }],
    saveFailed: true,
  });
  app.storage.setMany.mockImplementation(write);
  await app.start(['b']);
  expect(app.jobs().saveFailed).toBe(false);
  expect((await relaunch(app)).jobs().jobs).toHaveLength(2);
});

test("past 2,000 items the oldest jobs go, and the longest names still fit Android's 2 MB", async () => {
  const app = await launchStores();
  const ids = [];
  for (let job = 0; job < 41; job++) {
    ids.push(await app.start(Array(50).fill(`${'写'.repeat(80)}.jpeg`)));
    await app.jobs().releaseSources(ids.at(-1));
  }
  await idle();
  expect(app.jobs().jobs.map(job => job.id)).toEqual(ids.slice(1).reverse());
  expect(app.files.paths().filter(path => path.includes(ids[0]))).toEqual([]);
  expect(Buffer.byteLength(app.storage.stored.items)).toBeLessThan(2_000_000);
});
