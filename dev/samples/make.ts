import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { encodeHeic } from '../tools/encodeHeic';
import { CAMERA_EXIF, landscape } from './landscape';

const fontfile = path.join(
  __dirname,
  '../../src/assets/fonts/Geist-Regular.ttf',
);

const lettering = (
  text: string,
  size: number,
  left: number,
  top: number,
  width: number,
  colour = '#1b1d22',
) => ({
  input: {
    text: {
      text: `<span foreground="${colour}">${text}</span>`,
      font: `Geist ${size}`,
      fontfile,
      width,
      rgba: true,
      spacing: size / 2,
    },
  },
  left,
  top,
});

const drawing = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

const SMALL_PRINT =
  'This page stands in for a scanned contract. Compress it, open the full-screen comparison and zoom in: if this sentence and the figures 0123456789 can still be read, the small print survived. ';

const SAMPLES = {
  async 'lake-with-gps.heic'() {
    const photo = (await landscape(4032, 3024, 0))
      .withExif(CAMERA_EXIF)
      .withIccProfile('p3');
    return encodeHeic(
      await photo.jpeg({ quality: 98 }).toBuffer(),
      'jpg',
      '-q',
      '40',
    );
  },

  'sunset.jpg': async () =>
    (await landscape(3024, 4032, 1))
      .withExif(CAMERA_EXIF)
      .jpeg({ quality: 93 })
      .toBuffer(),

  'canyon.jpg': async () =>
    (await landscape(3000, 2000, 2)).jpeg({ quality: 90 }).toBuffer(),

  'scan.jpg': () =>
    drawing(2480, 3508, '<rect width="2480" height="3508" fill="#f7f5ef"/>')
      .composite([
        lettering('Sample scan', 110, 220, 260, 2040),
        ...Array.from({ length: 9 }, (_, i) =>
          lettering(
            `${i + 1}. ${SMALL_PRINT.repeat(3)}`,
            30,
            220,
            520 + i * 300,
            2040,
          ),
        ),
      ])
      .jpeg({ quality: 92 })
      .toBuffer(),

  'logo.png': () =>
    drawing(
      1024,
      1024,
      '<circle cx="700" cy="330" r="150" fill="#ffb224"/><path d="M90 840 400 280l310 560z" fill="#1570c8"/><path d="M460 840l240-380 240 380z" fill="#30a46c" opacity=".85"/>',
    )
      .png()
      .toBuffer(),

  async 'screenshot.png'() {
    const rows = [
      'Tent',
      'Two sleeping bags',
      'Stove and gas',
      'Map of the lake',
      'Camera',
    ];
    const cards = rows.map(
      (_, i) =>
        `<rect x="48" y="${1180 + i * 200}" width="1074" height="170" rx="40" fill="#fff"/><circle cx="130" cy="${1265 + i * 200}" r="34" fill="#30a46c"/>`,
    );
    return drawing(
      1170,
      2532,
      `<rect width="1170" height="2532" fill="#f2f2f7"/>${cards.join('')}<rect x="48" y="2260" width="1074" height="156" rx="48" fill="#1570c8"/>`,
    )
      .composite([
        lettering('Packing list', 96, 48, 220, 1000),
        {
          input: await (await landscape(1074, 716, 3)).png().toBuffer(),
          left: 48,
          top: 400,
        },
        ...rows.map((row, i) => lettering(row, 52, 200, 1244 + i * 200, 900)),
        lettering('All packed', 52, 464, 2316, 600, '#ffffff'),
      ])
      .removeAlpha()
      .png({ adaptiveFiltering: true })
      .toBuffer();
  },
};

async function main() {
  for (const [name, make] of Object.entries(SAMPLES)) {
    await writeFile(path.join(__dirname, name), await make());
  }
}

void main();
