import type { Orientation } from '../../../src/engine/orientation';
import {
  ORIENTATIONS,
  UPRIGHT,
  uprightSize,
  uprightTransform,
} from '../../../src/engine/orientation';
import { GRID } from '../colours';
import {
  expectEqual,
  expectPixels,
  expectSize,
  expectTrue,
  LOSSY,
} from '../expect';
import fixtures from '../fixtures/fixtures.json';
import { FIXTURE_SIZE, TILES } from '../fixtures/tiles';
import type { Checks, Lab, Picture } from '../Lab';
import { each } from './each';

const FORMATS = ['jpg', 'png', 'webp', 'heic'] as const;

async function expectTiles(lab: Lab, picture: Picture) {
  expectSize(picture, FIXTURE_SIZE);
  expectPixels(await lab.pixels(picture, TILES), GRID, LOSSY);
}

/** A decoder may turn the picture or not, as long as it says which. */
function standUp(
  lab: Lab,
  decoded: Picture & { oriented: boolean },
  orientation: Orientation,
) {
  const remaining = decoded.oriented ? UPRIGHT : orientation;
  const size = uprightSize(decoded, remaining);
  const all = [0, 0, decoded.width, decoded.height];
  return lab.draw(decoded, {
    ...size,
    transform: uprightTransform(size, remaining),
    patches: [[...all, ...all]],
  });
}

async function expectUpright(lab: Lab, file: string, orientation: Orientation) {
  const path = await lab.write(file);
  const header = await lab.native.inspect(path);
  const decoded = await lab.decode(path);

  expectSize(
    uprightSize(header, header.oriented ? UPRIGHT : orientation),
    FIXTURE_SIZE,
  );
  await expectTiles(lab, await standUp(lab, decoded, orientation));
}

export const decoding: Checks = {
  'a PNG comes back exactly': async lab => {
    expectPixels(await lab.pixels(await lab.paint(GRID)), GRID);
  },

  ...each(FORMATS, 'a %s is known by its bytes', async (lab, format) => {
    const path = await lab.write(fixtures[`plain.${format}`], 'misnamed.tiff');
    expectSize(await lab.native.inspect(path), FIXTURE_SIZE);
    await expectTiles(lab, await lab.decode(path));
  }),

  ...each(FORMATS, 'a %s in Display P3 becomes sRGB', async (lab, format) =>
    expectTiles(lab, await lab.open(fixtures[`p3.${format}`])),
  ),

  ...each(ORIENTATIONS, 'a JPEG of orientation %s stands up', (lab, turn) =>
    expectUpright(lab, fixtures[`turned-${turn}.jpg`], turn),
  ),

  ...each(['png', 'webp', 'heic'], 'a sideways %s stands up', (lab, format) =>
    expectUpright(lab, fixtures[`turned-6.${format}`], 6),
  ),

  'a progressive JPEG is read to its last scan': async lab =>
    expectTiles(lab, await lab.open(fixtures['progressive.jpg'])),

  'a 16-bit PNG becomes 8-bit': async lab =>
    expectTiles(lab, await lab.open(fixtures['16-bit.png'])),

  'an animation gives its first frame': async lab =>
    expectTiles(lab, await lab.open(fixtures['animated.gif'])),

  ...each(FORMATS, 'a preview of a %s is large enough', async (lab, format) => {
    const path = await lab.write(fixtures[`turned-6.${format}`]);
    const preview = await standUp(lab, await lab.decode(path, 50), 6);

    const { width, height } = preview;
    expectTrue(width >= 50 && width <= 192, `50 to 192 wide, got ${width}`);
    expectEqual((width / height).toFixed(1), '1.5');
    expectPixels(await lab.pixels(preview, TILES), GRID, LOSSY);
  }),

  'a preview is never larger than its picture': async lab => {
    const path = await lab.write(fixtures['plain.jpg']);
    await expectTiles(lab, await lab.decode(path, 1000));
  },
};
