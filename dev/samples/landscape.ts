import sharp from 'sharp';

const MOODS = [
  {
    sky: ['#1c5fb8', '#7db6ec', '#fbe9cd'],
    ridges: ['#8ea9cc', '#5f84ad', '#3b6385', '#27503f'],
    trees: '#12301f',
  },
  {
    sky: ['#2b2a6b', '#d4647c', '#ffd08a'],
    ridges: ['#b0718a', '#7d5280', '#4d3a69', '#2c2a4a'],
    trees: '#15142a',
  },
  {
    sky: ['#2e8fb5', '#a5dbe0', '#fff6dc'],
    ridges: ['#d9b88f', '#c58a54', '#9c5a33', '#5f6b2d'],
    trees: '#26330f',
  },
];

/** The same numbers from 0 to 1 for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function scenery(width: number, height: number, seed: number): string {
  const random = seededRandom(seed);
  const { sky, ridges, trees } = MOODS[seed % MOODS.length]!;
  const shore = 0.74 * height;

  const ridge = (colour: string, depth: number) => {
    let heights = [0, 0];
    for (let reach = 0.26 - 0.04 * depth; heights.length < 512; reach *= 0.56) {
      heights = heights.flatMap((y, i, all) =>
        i ? [(y + all[i - 1]!) / 2 + (random() - 0.55) * reach, y] : [y],
      );
    }
    const points = heights.map(
      (y, i) =>
        `${(i * width) / 512},${Math.min(shore, (0.46 + 0.075 * depth + y) * height)}`,
    );
    return `<polygon points="0,${shore} ${points.join(' ')} ${width},${shore}" fill="${colour}"/>`;
  };

  const tree = () => {
    const across = random();
    const tall = height * (0.03 + 1.1 * (across - 0.55) ** 2 * random());
    const boughs = Array.from({ length: 14 }, (_, i) => {
      const reach = (tall * (i + 2) * (0.7 + random() / 2)) / 70;
      return `M${across * width} ${height - tall + (i * tall) / 14}l${reach} ${tall / 7}h${-2 * reach}z`;
    });
    return `<path d="${boughs.join('')}" fill="${trees}" opacity="${0.7 + random() * 0.3}"/>`;
  };

  const stops = sky.map(
    (colour, i) => `<stop offset="${i * 0.4}" stop-color="${colour}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <radialGradient id="sun"><stop offset=".2" stop-color="#fffdf2"/><stop offset=".24" stop-color="#fff6d8" stop-opacity=".5"/><stop offset="1" stop-color="#fff6d8" stop-opacity="0"/></radialGradient>
    <g id="view">
      <rect width="${width}" height="${shore + 1}" fill="url(#sky)"/>
      <circle cx="${0.6 * width}" cy="${0.27 * height}" r="${0.2 * height}" fill="url(#sun)"/>
      ${ridges.map(ridge).join('')}
    </g>
    <rect y="${shore}" width="${width}" height="${height}" fill="${sky[0]}"/>
    <use href="#view" opacity=".7" transform="translate(0 ${shore * 1.5}) scale(1 -.5)"/>
    ${Array.from({ length: 150 }, tree).join('')}
  </svg>`;
}

/** A drawn lake with grain at several scales, so that it compresses much as a photo does. */
export async function landscape(width: number, height: number, seed = 0) {
  const random = seededRandom(seed);
  const grain = async (scale: number) => {
    const raw = {
      width: Math.ceil(width / scale),
      height: Math.ceil(height / scale),
      channels: 1,
    } as const;
    const noise = Buffer.alloc(raw.width * raw.height).map(
      () => 128 + (random() - 0.5) * (34 / scale ** 0.4),
    );
    const input = await sharp(noise, { raw })
      .resize(width, height, { fit: 'fill' })
      .raw()
      .toBuffer();
    return {
      input,
      raw: { width, height, channels: 3 },
      blend: 'overlay',
    } as const;
  };
  const pixels = await sharp(Buffer.from(scenery(width, height, seed)))
    .composite(await Promise.all([1, 3, 9].map(grain)))
    .removeAlpha()
    .raw()
    .toBuffer();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Made up: a camera that does not exist, in the middle of a lake. */
export const CAMERA_EXIF = {
  IFD0: { Make: 'Snugshot', Model: 'Sample camera' },
  IFD2: { DateTimeOriginal: '2026:06:21 18:30:00' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '46/1 27/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '6/1 33/1 0/1',
  },
};
