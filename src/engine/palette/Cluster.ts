/** A colour with premultiplied alpha, so that distance measures what is seen. */
export interface Point {
  r: number;
  g: number;
  b: number;
  a: number;
  weight: number;
}

const CHANNELS = ['r', 'g', 'b', 'a'] as const;

export function pointOf(colour: number, weight: number): Point {
  const a = colour & 0xff;
  const channel = (shift: number) => (((colour >>> shift) & 0xff) * a) / 255;
  return { r: channel(24), g: channel(16), b: channel(8), a, weight };
}

export function colourOf({ r, g, b, a }: Point, alpha = Math.round(a)): number {
  const channel = (value: number) =>
    a > 0 ? Math.round((value * 255) / a) : 0;
  return (
    ((channel(r) << 24) | (channel(g) << 16) | (channel(b) << 8) | alpha) >>> 0
  );
}

export function distance(p: Point, q: Point): number {
  const r = p.r - q.r;
  const g = p.g - q.g;
  const b = p.b - q.b;
  const a = p.a - q.a;
  return r * r + g * g + b * b + a * a;
}

export function meanOf(points: Point[]): Point {
  let [r, g, b, a, weight] = [0, 0, 0, 0, 0];
  for (const point of points) {
    r += point.r * point.weight;
    g += point.g * point.weight;
    b += point.b * point.weight;
    a += point.a * point.weight;
    weight += point.weight;
  }
  return { r: r / weight, g: g / weight, b: b / weight, a: a / weight, weight };
}

/** Colours that one palette entry would stand for. */
export class Cluster {
  readonly centre: Point;
  readonly error: number;

  constructor(readonly points: Point[]) {
    const centre = meanOf(points);
    this.centre = centre;
    this.error =
      points.length > 1
        ? points.reduce(
            (sum, point) => sum + point.weight * distance(point, centre),
            0,
          )
        : 0;
  }

  /** Cuts through the centre, across the channel that varies most. */
  split(): Cluster[] {
    const { points, centre } = this;
    const spread = { r: 0, g: 0, b: 0, a: 0 };
    for (const { r, g, b, a, weight } of points) {
      spread.r += weight * (r - centre.r) * (r - centre.r);
      spread.g += weight * (g - centre.g) * (g - centre.g);
      spread.b += weight * (b - centre.b) * (b - centre.b);
      spread.a += weight * (a - centre.a) * (a - centre.a);
    }
    const channel = CHANNELS.reduce((best, next) =>
      spread[next] > spread[best] ? next : best,
    );
    const low: Point[] = [];
    const high: Point[] = [];
    points.forEach(point =>
      (point[channel] < centre[channel] ? low : high).push(point),
    );
    return [low, high]
      .filter(half => half.length > 0)
      .map(half => new Cluster(half));
  }
}
