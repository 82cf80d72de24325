import { fireEvent, screen } from '@testing-library/react-native';
import { fakeImage } from '../../../test/fakes/FakeFiles';
import {
  button,
  renderApp,
  settle,
  tap,
} from '../../../test/support/renderApp';

async function converted(...names: string[]) {
  const app = await renderApp();
  await app.run('Convert', names);
  return app;
}

test('nothing goes to the gallery twice by accident', async () => {
  const { saver } = await converted('a', 'b');
  const saveOne = button('Save to gallery');
  fireEvent.press(saveOne);
  fireEvent.press(saveOne);
  await settle();
  expect(screen.getByText('Saved to gallery')).toBeOnTheScreen();
  await tap('Save all to gallery');
  await tap('Save all to gallery');
  await tap('Cancel');
  expect(saver.calls).toEqual([
    ['saveToGallery', 'a-convert.jpg'],
    ['saveToGallery', 'b-convert.jpg'],
  ]);
  await tap('Save to gallery');
  await tap('Save again');
  expect(saver.calls).toHaveLength(3);
});

test('a refused gallery leads to Settings, while files and sharing still work', async () => {
  const { saver, permissions } = await converted('a', 'b');
  saver.galleryRefusal = 'PERMISSION_DENIED';
  await tap('Save all to gallery');
  await tap('Open Settings');
  await tap('Save all to files');
  await tap('Share');
  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  expect(saver.calls).toEqual([
    ['saveToGallery', 'a-convert.jpg'],
    ['saveToFolder', 'a-convert.jpg', 'b-convert.jpg'],
    ['share', 'a-convert.jpg'],
  ]);
  expect(screen.queryByText('In your gallery')).toBeNull();
});

test('a format that the gallery refuses leads to Save to files', async () => {
  const { saver } = await converted('a');
  saver.galleryRefusal = 'GALLERY_REFUSED';
  await tap('Save to gallery');
  await tap('Save to files');
  expect(saver.calls.at(-1)).toEqual(['saveToFiles', 'a-convert.jpg']);
  expect(screen.getByText('Saved to files')).toBeOnTheScreen();
});

test('a dismissed dialog is neither an error nor a save', async () => {
  const { saver, storage } = await converted('a');
  saver.dismissesDialogs = true;
  await tap('Share');
  expect(screen.queryByText(/Shared|wrong/)).toBeNull();
  expect(JSON.parse(storage.stored.items)).toMatchObject([{ exported: false }]);
});

test('the HEIC message is for HEIC only, and failed items can be retried', async () => {
  const app = await renderApp();
  ['a', 'b'].forEach(name =>
    app.engine.failures.set(name, 'UNSUPPORTED_SOURCE'),
  );
  await app.run('Convert', [
    fakeImage('a', { format: 'heic' }),
    fakeImage('b', { format: 'other' }),
  ]);
  expect(
    screen.getAllByText("This device can't read HEIC files."),
  ).toHaveLength(1);
  app.engine.failures.clear();
  await tap('Retry 2 images');
  expect(screen.getByText('Converted to JPG')).toBeOnTheScreen();
});

test('the suggestion of WebP is one tap, and redoes only its item', async () => {
  const app = await renderApp();
  app.engine.adjust = ({ format }) => (format ? {} : { warning: 'TRY_WEBP' });
  await app.run(
    'Compress',
    ['a', 'b'].map(name => fakeImage(name, { format: 'png' })),
  );
  await tap('Switch to WebP');
  const outputs = () =>
    app.files
      .paths('outputs')
      .map(path => path.split('/').pop())
      .sort();
  expect(outputs()).toEqual(['a-compress.png', 'b-compress.webp']);
  await tap('Switch to WebP');
  expect(outputs()).toEqual(['a-compress.webp', 'b-compress.webp']);
});

test('says so when an output grew, an animation was cut short, or History was not saved', async () => {
  const app = await renderApp();
  app.engine.adjust = () => ({ bytes: 10 * 2 ** 20 });
  app.storage.setMany.mockRejectedValue(new Error('Disk is full'));
  await app.run('Convert', [fakeImage('a', { animated: true })]);
  for (const text of [
    '2.5× larger',
    /first frame/,
    /History couldn't be saved/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
