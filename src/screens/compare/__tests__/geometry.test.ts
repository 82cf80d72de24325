import { fakeImage } from '../../../../test/fakes/FakeFiles';
import { launchStores } from '../../../../test/support/launchStores';
import { FAVICONS, withSettings } from '../../../../test/support/requests';
import { comparisonOf } from '../comparison';
import { confined, visibleRegion, zoomedAround } from '../zoom';

test.each([
  ['cover', { x: -900, y: 0, width: 2880, height: 1920 }],
  ['contain', { x: 0, y: 600, width: 1080, height: 720 }],
  ['stretch', { x: 0, y: 0, width: 1080, height: 1920 }],
])('after %s the source lines up with the output', async (fitMode, place) => {
  const app = await launchStores();
  await app.start(
    [fakeImage('a', { width: 3000, height: 2000 })],
    withSettings(FAVICONS, { presetId: 'ig-story', fitMode }),
  );
  expect(
    comparisonOf(app.newest(), app.newest().items[0]).before.place,
  ).toEqual(place);
});

test('zooming keeps the spot under the fingers, and panning stops at the edges', () => {
  const room = { width: 100, height: 200 };
  const zoomed = zoomedAround({ x: 0, y: 75, width: 100, height: 50 }, 3, {
    x: 20,
    y: 100,
  });
  expect(zoomed).toEqual({ x: -40, y: 25, width: 300, height: 150 });
  expect(confined({ ...zoomed, x: -500, y: 90 }, room)).toMatchObject({
    x: -200,
    y: 25,
  });
  expect(confined({ ...zoomed, x: 30 }, room)).toMatchObject({ x: 0 });
});

test('the region to decode covers the view in whole pixels of the picture', () => {
  const picture = { width: 1000, height: 500 };
  const place = { x: 0, y: 0, width: 300, height: 150 };
  expect(
    visibleRegion(picture, place, { x: 40, y: -20, width: 100, height: 400 }),
  ).toEqual({ x: 133, y: 0, width: 334, height: 500 });
  expect(
    visibleRegion(picture, place, { x: 0, y: 200, width: 100, height: 100 }),
  ).toBeUndefined();
});
