import type { Placement, Rect } from './geometry';
import { stretched, whole } from './geometry';
import type { Bitmap, Layout, Workspace } from './Workspace';

/** Below this reduction one bilinear pass is both quicker and closer to Lanczos. */
const SUPERSAMPLE_FROM = 1.4;
/** From this reduction two samples an axis start to miss source pixels. */
const HALVE_FROM = 3;

function planAxis(reduction: number) {
  const halvings = Math.max(
    0,
    Math.floor(Math.log2(reduction / HALVE_FROM)) + 1,
  );
  return { halvings, samples: reduction >= SUPERSAMPLE_FROM ? 2 : 1 };
}

/** Pairs of pixels are averaged exactly; an odd last one is copied. */
function spansOf(length: number, halve: boolean) {
  const pairs = halve ? length >> 1 : 0;
  const rest = length - 2 * pairs;
  return [
    { from: 0, fromLength: 2 * pairs, to: 0, toLength: pairs },
    { from: 2 * pairs, fromLength: rest, to: pairs, toLength: rest },
  ].filter(span => span.toLength > 0);
}

function halvingLayout(
  { width, height }: Bitmap,
  halveX: boolean,
  halveY: boolean,
): Layout {
  return {
    size: {
      width: halveX ? Math.ceil(width / 2) : width,
      height: halveY ? Math.ceil(height / 2) : height,
    },
    placements: spansOf(width, halveX).flatMap(x =>
      spansOf(height, halveY).map(y => ({
        from: {
          x: x.from,
          y: y.from,
          width: x.fromLength,
          height: y.fromLength,
        },
        to: { x: x.to, y: y.to, width: x.toLength, height: y.toLength },
      })),
    ),
  };
}

function landingArea(placements: Placement[]): Rect {
  const x = Math.min(...placements.map(({ to }) => to.x));
  const y = Math.min(...placements.map(({ to }) => to.y));
  const right = Math.max(...placements.map(({ to }) => to.x + to.width));
  const bottom = Math.max(...placements.map(({ to }) => to.y + to.height));
  return { x, y, width: right - x, height: bottom - y };
}

/**
 * Shrinks without aliasing, given only bilinear draws: each axis is halved until
 * it is near its size, drawn at twice that size, and halved once more.
 */
export class Resampler {
  /** The size search draws many sizes from the same few halves. */
  private readonly halves = new Map<string, Bitmap>();

  constructor(
    private readonly workspace: Workspace,
    private readonly source: Bitmap,
  ) {}

  async draw({ size, placements, background }: Layout): Promise<Bitmap> {
    const x = planAxis(
      Math.max(...placements.map(({ from, to }) => from.width / to.width)),
    );
    const y = planAxis(
      Math.max(...placements.map(({ from, to }) => from.height / to.height)),
    );
    const halved = await this.halved(x.halvings, y.halvings);
    const fromHalved = placements.map(({ from, to }) => ({
      from: stretched(from, 2 ** -x.halvings, 2 ** -y.halvings),
      to,
    }));
    if (x.samples === 1 && y.samples === 1) {
      return this.workspace.draw(halved, {
        size,
        placements: fromHalved,
        background,
      });
    }

    const landing = landingArea(placements);
    const enlarge = (rect: Rect) =>
      stretched(
        { ...rect, x: rect.x - landing.x, y: rect.y - landing.y },
        x.samples,
        y.samples,
      );
    const doubled = await this.workspace.draw(halved, {
      size: enlarge(landing),
      placements: fromHalved.map(({ from, to }) => ({ from, to: enlarge(to) })),
    });
    const result = await this.workspace.draw(doubled, {
      size,
      placements: [{ from: whole(doubled), to: landing }],
      background,
    });
    await this.workspace.release(doubled);
    return result;
  }

  private async halved(timesX: number, timesY: number): Promise<Bitmap> {
    let bitmap = this.source;
    for (let step = 1; step <= Math.max(timesX, timesY); step++) {
      const key = `${Math.min(step, timesX)} ${Math.min(step, timesY)}`;
      bitmap =
        this.halves.get(key) ??
        (await this.workspace.draw(
          bitmap,
          halvingLayout(bitmap, step <= timesX, step <= timesY),
        ));
      this.halves.set(key, bitmap);
    }
    return bitmap;
  }
}
