// Draws the app icon, a picture hugged by two corners, for both phones.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const BLUE = '#1570C8';
const WHITE = '#FFFFFF';
const AMBER = '#FFB020';

// Lengths are in the dp of Android's adaptive icon. A launcher shows the middle
// 72 of its 108, and every mask spares a circle of 66.
const CANVAS = 108;
const TILE = 72;
const TILE_CORNER = 16;

const CORNERS =
  'M32.5 53V44.5A12 12 0 0 1 44.5 32.5H53M75.5 55V63.5A12 12 0 0 1 63.5 75.5H55';
const PRINT =
  'M44.5 38H63.5A6.5 6.5 0 0 1 70 44.5V63.5A6.5 6.5 0 0 1 63.5 70H44.5A6.5 6.5 0 0 1 38 63.5V44.5A6.5 6.5 0 0 1 44.5 38Z';
const HILLS =
  'M44.4 65.5Q41.4 65.5 43.1 63L48.6 54.6Q50.2 52.2 51.9 54.5L56.6 61L58.6 58.7Q60.1 57 61.5 58.8L64.8 63.1Q66.6 65.5 63.6 65.5Z';
const SUN = 'M56.6 47.4A4 4 0 0 1 64.6 47.4A4 4 0 0 1 56.6 47.4Z';

/** Filled, unless it has a `strokeWidth`. */
type Shape = { outline: string; colour: string; strokeWidth?: number };

const HUG: Shape = { outline: CORNERS, colour: WHITE, strokeWidth: 4.5 };

const MARK: Shape[] = [
  HUG,
  { outline: PRINT + HILLS, colour: WHITE },
  { outline: SUN, colour: AMBER },
];

const ADAPTIVE_LAYERS: Record<string, Shape[]> = {
  background: [{ outline: `M0 0H${CANVAS}V${CANVAS}H0Z`, colour: BLUE }],
  foreground: MARK,
  // A themed icon keeps only the alpha, so its sun has to be a hole.
  monochrome: [HUG, { outline: PRINT + HILLS + SUN, colour: WHITE }],
};

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ASSETS = 'ios/Snugshot/Images.xcassets';
const LAUNCH_MARK_POINTS = 96;

function svgPath({ outline, colour, strokeWidth }: Shape): string {
  const paint = strokeWidth
    ? `fill="none" stroke="${colour}" stroke-width="${strokeWidth}" stroke-linecap="round"`
    : `fill="${colour}" fill-rule="evenodd"`;
  return `<path d="${outline}" ${paint}/>`;
}

function tile(pixels: number, { corner = TILE_CORNER, margin = 0 } = {}) {
  const inset = (CANVAS - TILE) / 2;
  const start = inset - margin;
  const extent = TILE + 2 * margin;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${start} ${start} ${extent} ${extent}">
        <rect x="${inset}" y="${inset}" width="${TILE}" height="${TILE}" rx="${corner}" fill="${BLUE}"/>
        ${MARK.map(svgPath).join('')}
      </svg>`,
    ),
  ).png({ compressionLevel: 9 });
}

function androidXml(root: string, attributes: string, children: string[]) {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Written by `npm run icons`. -->',
    `<${root} xmlns:android="http://schemas.android.com/apk/res/android"${attributes}>`,
    ...children.map(child => `    ${child}`),
    `</${root}>\n`,
  ].join('\n');
}

function vectorPath({ outline, colour, strokeWidth }: Shape): string {
  const paint = strokeWidth
    ? `android:strokeColor="${colour}" android:strokeWidth="${strokeWidth}" android:strokeLineCap="round"`
    : `android:fillColor="${colour}" android:fillType="evenOdd"`;
  return `<path ${paint} android:pathData="${outline}" />`;
}

async function write(file: string, content: string | Buffer): Promise<void> {
  const target = path.join(__dirname, '..', file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, content);
}

async function writeAndroidIcons(): Promise<void> {
  const size = ` android:width="${CANVAS}dp" android:height="${CANVAS}dp" android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}"`;
  for (const [layer, shapes] of Object.entries(ADAPTIVE_LAYERS)) {
    await write(
      `${ANDROID_RESOURCES}/drawable/ic_launcher_${layer}.xml`,
      androidXml('vector', size, shapes.map(vectorPath)),
    );
  }

  const layers = Object.keys(ADAPTIVE_LAYERS).map(
    layer => `<${layer} android:drawable="@drawable/ic_launcher_${layer}" />`,
  );
  await write(
    `${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
    androidXml('adaptive-icon', '', layers),
  );

  // Android 7 masks nothing, so these bring their own corners and margin.
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await write(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      await tile(48 * scale, { margin: TILE / 22 }).toBuffer(),
    );
  }
}

async function writeIosIcons(): Promise<void> {
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  await write(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    await tile(1024, { corner: 0 }).removeAlpha().toBuffer(),
  );
  for (const scale of [2, 3]) {
    await write(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      await tile(LAUNCH_MARK_POINTS * scale).toBuffer(),
    );
  }
}

async function main(): Promise<void> {
  await writeAndroidIcons();
  await writeIosIcons();
  await write('docs/images/icon.png', await tile(192).toBuffer());
}

void main();
