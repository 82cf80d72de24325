import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp, settle, tap } from '../../../test/support/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressHardwareBack() {
  act(() => {
    addBackListener.mock.calls.at(-1)[1]();
  });
  await settle();
}

test('shows each item as it goes, then moves on to Result', async () => {
  const app = await renderApp();
  app.engine.failures.set('b', 'OUT_OF_MEMORY');
  const release = app.engine.hold('c', 'd');
  app.engine.delays.set('e', 20);
  await app.run('Convert', ['a', 'b', 'c', 'd', 'e']);
  expect(screen.getByText('2 of 5 done')).toBeOnTheScreen();
  expect(
    screen
      .getAllByText(/^(Done|Failed|Processing|Queued)$/)
      .map(badge => badge.props.children),
  ).toEqual(['Done', 'Failed', 'Processing', 'Processing', 'Queued']);
  release();
  await settle();
  expect(screen.getByText('Converted to JPG')).toBeOnTheScreen();
  expect(screen.getByText(/isn't enough free memory/)).toBeOnTheScreen();
});

test('hardware Back asks before stopping a job, and never returns to a finished one', async () => {
  const app = await renderApp();
  app.engine.hold('b');
  await app.run('Convert', ['a', 'b']);
  await pressHardwareBack();
  await tap('Keep going');
  expect(screen.getByText('Processing')).toBeOnTheScreen();

  await pressHardwareBack();
  await tap('Stop');
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  await pressHardwareBack();
  expect(screen.getByText('Recent')).toBeOnTheScreen();
});

test('mounted again in mid-job, as when Android recreates the activity, it carries on', async () => {
  const app = await renderApp();
  const release = app.engine.hold('b');
  await app.run('Convert', ['a', 'b']);
  screen.unmount();

  await renderApp(app.services);
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  release();
  await settle();
  expect(screen.getByText('b-convert.jpg')).toBeOnTheScreen();
});
