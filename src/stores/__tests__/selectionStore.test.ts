import { idle, launchStores } from '../../../test/support/launchStores';

test('rows appear in order before they are read, and details before thumbnails', async () => {
  const app = await launchStores();
  jest
    .spyOn(app.engine, 'previewDecode')
    .mockReturnValue(new Promise(() => {}));
  jest.spyOn(app.engine, 'probe').mockReturnValueOnce(new Promise(() => {}));
  app.pick(['a', 'b', 'c', 'd']);
  await idle();
  expect(
    app.selection().images.map(({ name, info }) => [name, info?.width]),
  ).toEqual([
    ['a', undefined],
    ['b', 4000],
    ['c', 4000],
    ['d', 4000],
  ]);
});

test('the limit of 50 holds even when the system ignores it', async () => {
  const app = await launchStores();
  await app.pick(Array(48).fill('a'));
  await app.pick(Array(5).fill('b'));
  expect(app.picker.pick).toHaveBeenLastCalledWith('photos', 2);
  expect(app.selection()).toMatchObject({ images: { length: 50 }, leftOut: 3 });
});

test.each([0, 3, 6, 12, 24, 48, 500])(
  'clearing %i ticks into a pick leaves no file',
  async ticks => {
    const app = await launchStores();
    const picking = app.pick(['a', 'b', 'c']);
    for (let tick = 0; tick < ticks; tick++) {
      await null;
    }
    app.selection().clear();
    await picking;
    await idle();
    expect([app.selection().images, app.files.paths()]).toEqual([[], []]);
  },
);

test('a failed pick is reported and keeps the selection', async () => {
  const app = await launchStores();
  await app.pick(['a']);
  app.picker.pick.mockRejectedValueOnce({ code: 'STORAGE_FULL' });
  await app.pick(['b']);
  expect(app.selection()).toMatchObject({
    images: [{ name: 'a' }],
    pickError: 'STORAGE_FULL',
    isPicking: false,
  });
});
