import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  choose,
  press,
  renderApp,
  settle,
  tap,
} from '../../../test/support/renderApp';

test('a screen reader can delete a job, and is asked first if its images were never saved', async () => {
  const app = await renderApp();
  await app.run('Convert', ['a']);
  await tap('Done');
  await tap('History');
  fireEvent(button('Convert · 1 image'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  await settle();
  expect(
    screen.getByText(/1 image was never saved or shared/),
  ).toBeOnTheScreen();
  await tap('Delete');
  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
  expect(app.files.paths()).toEqual([]);
});

test('Clear all asks, and then empties the cache', async () => {
  const app = await renderApp();
  await app.run('Convert', ['a']);
  await tap('Done');
  await tap('Settings');
  await tap('412 KB on this device');
  await tap('Clear all');
  await tap('Cancel');
  expect(screen.getByText('Today')).toBeOnTheScreen();
  await tap('Clear all');
  await tap('Clear all');
  await tap('Back');
  expect(screen.getByText('0 B on this device')).toBeOnTheScreen();
});

test('every setting takes effect at once and survives a restart', async () => {
  const first = await renderApp();
  await tap('Settings');
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await press('switch', 'Keep EXIF metadata');
  await press('switch', 'Haptics');
  await tap('Language');
  await choose('Español');
  expect(screen.getByText('Idioma')).toBeOnTheScreen();
  screen.unmount();

  const app = await renderApp({ ...first.services });
  await app.run('Convertir', ['a']);
  expect(app.engine.calls[0].options).toMatchObject({
    quality: 86,
    keepExif: true,
  });
  expect(app.device.playHaptic.mock.calls).toEqual([['selection']]);
});

test('a render error offers the way back to Home', async () => {
  const { device } = await renderApp();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.languages.mockReturnValue(null);
  await tap('Settings');
  logged.mockRestore();
  await tap('Back to Home');
  expect(screen.getByText('Recent')).toBeOnTheScreen();
});
