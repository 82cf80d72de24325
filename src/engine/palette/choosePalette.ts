import type { Point } from './Cluster';
import { Cluster, colourOf, distance, meanOf, pointOf } from './Cluster';
import type { Histogram } from './histogram';
import { pacer } from './pacer';

interface Entry {
  centre: Point;
  points: Point[];
  pinned?: boolean;
}

const PALETTE_SIZE = 256;
const REFINEMENTS = 5;
const SOLID = 255;
const NEARLY_SOLID = 240;

async function splitInto(
  count: number,
  points: Point[],
  pace: () => Promise<void>,
): Promise<Cluster[]> {
  const clusters = [new Cluster(points)];
  for (let splits = 1; splits < count; splits++) {
    const worst = clusters.reduce((a, b) => (b.error > a.error ? b : a));
    clusters.splice(clusters.indexOf(worst), 1, ...worst.split());
    await pace();
  }
  return clusters;
}

/** One round of k-means: points go to their nearest entry, and entries to their points' mean. */
async function refine(
  entries: Entry[],
  pace: () => Promise<void>,
): Promise<Entry[]> {
  const next = entries.map(entry => ({
    ...entry,
    former: entry.points,
    points: [] as Point[],
  }));
  for (const home of next) {
    await pace();
    // Only an entry within twice a point's distance can be nearer to it.
    const reach =
      4 *
      home.former.reduce(
        (most, point) => Math.max(most, distance(point, home.centre)),
        0,
      );
    const rivals = next.filter(
      other => distance(other.centre, home.centre) < reach,
    );
    for (const point of home.former) {
      let nearest = home;
      let least = distance(point, home.centre);
      for (const rival of rivals) {
        const apart = distance(point, rival.centre);
        if (apart < least) {
          nearest = rival;
          least = apart;
        }
      }
      nearest.points.push(point);
    }
  }
  return next.map(({ centre, points, pinned }) => ({
    centre: pinned || points.length === 0 ? centre : meanOf(points),
    points,
    pinned,
  }));
}

/** At most 256 colours as 0xRRGGBBAA: all of the picture's own, if it has no more. */
export async function choosePalette({
  swatches,
  exact,
  flat,
}: Histogram): Promise<number[]> {
  const colours = new Set([...swatches, ...flat].map(({ colour }) => colour));
  if (exact && colours.size <= PALETTE_SIZE) {
    return [...colours];
  }
  const pace = pacer();
  const points = swatches.map(({ colour, count }) => pointOf(colour, count));
  let entries: Entry[] = [
    ...flat.map(({ colour }) => ({
      centre: pointOf(colour, 0),
      points: [],
      pinned: true,
    })),
    ...(await splitInto(PALETTE_SIZE - flat.length, points, pace)),
  ];
  for (let round = 0; round < REFINEMENTS; round++) {
    entries = await refine(entries, pace);
  }
  // Solid pixels can share an entry with almost solid ones, and must not turn see-through.
  const hasSolid = [...colours].some(colour => (colour & 0xff) === SOLID);
  const palette = entries.map(({ centre, pinned }) =>
    colourOf(
      centre,
      hasSolid && !pinned && centre.a >= NEARLY_SOLID ? SOLID : undefined,
    ),
  );
  return [...new Set(palette)];
}
