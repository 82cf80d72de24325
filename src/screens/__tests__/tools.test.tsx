import { fireEvent, screen } from '@testing-library/react-native';
import { fakeImage } from '../../../test/fakes/FakeFiles';
import { launchStores } from '../../../test/support/launchStores';
import {
  button,
  choose,
  press,
  renderApp,
  settle,
  tap,
} from '../../../test/support/renderApp';

describe('Convert', () => {
  test('offers quality only for JPG and WebP, and passes it on', async () => {
    const app = await renderApp();
    await app.prepare('Convert', ['a.heic']);
    await choose('PNG');
    expect(screen.queryByRole('adjustable')).toBeNull();
    await choose('WebP');
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await tap('Convert');
    expect(app.engine.calls[0].options).toMatchObject({
      format: 'webp',
      quality: 84,
      keepExif: false,
    });
  });

  test('needs at least one icon size', async () => {
    const app = await renderApp();
    await app.prepare('Convert', ['a.png']);
    await choose('ICO');
    for (const size of ['16', '32', '48']) {
      await press('checkbox', size);
    }
    expect(screen.getByText('Choose at least one size.')).toBeOnTheScreen();
    expect(button('Convert')).toBeDisabled();
  });
});

describe('Resize', () => {
  test('says what is wrong with a custom size, and waits until it is right', async () => {
    const app = await renderApp();
    await app.prepare('Resize', ['a.jpg']);
    await choose('Custom');
    for (const [typed, message] of [
      ['', 'Enter a number.'],
      ['0', 'Must be at least 1.'],
      ['8193', 'Must be 8192 or less.'],
      ['12.5', 'Use digits only.'],
    ]) {
      fireEvent.changeText(screen.getByLabelText('Width'), typed);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(button('Resize')).toBeDisabled();
    }
    fireEvent.changeText(screen.getByLabelText('Width'), ' 8192');
    expect(screen.getByText('Enlarged 2.0×, may look soft')).toBeOnTheScreen();
    await tap('Resize');
    expect(app.engine.calls[0].options).toMatchObject({
      width: 8192,
      height: 1080,
      format: 'jpg',
    });
  });

  test('does not default to JPEG while a thumbnail could still show transparency', async () => {
    const app = await renderApp();
    jest
      .spyOn(app.engine, 'previewDecode')
      .mockReturnValueOnce(new Promise(() => {}));
    await app.run('Resize', [fakeImage('logo.png', { format: 'png' })]);
    expect(app.engine.calls[0].options.format).toBe('png');
  });

  test('makes the Apple touch icon an opaque PNG', async () => {
    const app = await renderApp();
    await app.prepare('Resize', ['a.png']);
    await choose('Web');
    await choose('Apple touch icon');
    await tap('Resize');
    expect(app.engine.calls[0].options).toMatchObject({
      width: 180,
      format: 'png',
      bgColor: '#ffffff',
    });
  });
});

describe('Compress', () => {
  test('never shows a stale estimate, and the job reuses the fresh one', async () => {
    const app = await renderApp();
    app.engine.adjust = ({ maxBytes }) => ({ bytes: maxBytes });
    await app.prepare('Compress', [
      fakeImage('empty.jpg', { bytes: 0 }),
      'a.jpg',
      'b.jpg',
    ]);
    expect(screen.getByText('4.0 MB → 500 KB')).toBeOnTheScreen();

    const release = app.engine.hold('a.jpg');
    await choose('Messaging');
    expect(screen.queryByText(/→/)).toBeNull();
    await tap('Compress');
    release();
    await settle();
    expect(screen.getAllByText('4.0 MB → 200 KB')).toHaveLength(2);
    expect(app.engine.calls.map(call => call.name)).toEqual([
      'a.jpg',
      'a.jpg',
      'b.jpg',
    ]);
    expect(app.files.paths('tmp')).toEqual([]);
  });

  test('shows both pictures when they differ, and remembers the choice', async () => {
    const app = await renderApp();
    app.engine.adjust = ({ prefer }) =>
      prefer === 'look'
        ? { quality: 50, width: 2000, height: 1500 }
        : { quality: 12 };
    await app.prepare('Compress', ['a.jpg']);
    await choose(/2000×1500/);
    await tap('Compress');
    expect(screen.getByText('2000×1500')).toBeOnTheScreen();
    expect(app.engine.calls).toHaveLength(2);
    expect(JSON.parse(app.storage.stored.prefs).prefer).toBe('look');
  });

  test('says beforehand what becomes of a HEIC', async () => {
    const app = await renderApp();
    await app.prepare('Compress', [fakeImage('a.heic', { format: 'heic' })]);
    expect(screen.getByText(/They become JPEG, or WebP/)).toBeOnTheScreen();
  });
});

test('a full History asks before it drops what was never saved', async () => {
  const earlier = await launchStores();
  for (let job = 0; job < 40; job++) {
    await earlier.start(Array(50).fill('old.jpg'));
  }
  const app = await renderApp(earlier.services);
  await app.run('Convert', ['new.jpg']);
  expect(
    screen.getByText(/with 50 images that you never saved/),
  ).toBeOnTheScreen();
  await tap('Cancel');
  expect(app.files.paths('outputs')).toHaveLength(2000);
  await tap('Convert');
  await tap('Delete and continue');
  expect(app.files.paths('outputs')).toHaveLength(1951);
});
