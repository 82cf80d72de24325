import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { App } from '../../src/App';
import { fakeImage } from '../fakes/FakeFiles';
import { fakeServices } from '../fakes/fakeServices';

afterEach(() => {
  jest.useRealTimers();
});

/** Lets stores, effects and the timers that they start run. */
export async function settle() {
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(450));
  }
}

export const button = (name: string | RegExp) =>
  screen.getAllByRole('button', { name }).at(-1);

export async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export const tap = (name: string | RegExp) => press('button', name);
export const choose = (name: string | RegExp) => press('radio', name);

/** The whole app on fakes, as an Android phone with motion reduced would show it. */
export async function renderApp(services = fakeServices()) {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
  render(<App services={services} />);
  await settle();

  async function prepare(tool: string, images: any[]) {
    services.picker.images = images.map(image =>
      typeof image === 'string' ? fakeImage(image) : image,
    );
    fireEvent.press(screen.getAllByRole('button', { name: tool })[0]);
    await settle();
    await tap(/^(Photos|Fotos)/);
    await tap(/^(Next|Siguiente)$/);
  }

  async function run(tool: string, images: any[]) {
    await prepare(tool, images);
    await tap(tool);
  }

  return { ...services, services, prepare, run };
}
