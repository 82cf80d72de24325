import { toByteArray } from 'base64-js';
import { expose } from 'comlink';
import pLimit from 'p-limit';
import type { OutputFormat } from '../../../src/engine/formats';
import { FORMATS } from '../../../src/engine/formats';
import { uprightInSrgb, newCanvas, pixelsOf, toBlob } from './canvas';
import './codedErrors';
import { countColours } from './countColours';
import { decodeFile } from './decodeFile';
import { indexPixels } from './indexPixels';

type Patch = [number, number, number, number, number, number, number, number];

const bitmaps = new Map<number, ImageBitmap>();
// libheif holds one file at a time.
const inTurn = pLimit(1);

function bitmapOf(handle: number): ImageBitmap {
  const bitmap = bitmaps.get(handle);
  if (!bitmap) {
    throw new Error(`No bitmap ${handle}`);
  }
  return bitmap;
}

const codec = {
  async decode(handle: number, blob: Blob, previewEdge: number) {
    const { picture, oriented } = await inTurn(decodeFile, blob, previewEdge);
    const bitmap = uprightInSrgb(picture);
    bitmaps.set(handle, bitmap);
    return {
      bitmap: handle,
      width: bitmap.width,
      height: bitmap.height,
      oriented,
    };
  },

  draw(
    handle: number,
    source: number,
    width: number,
    height: number,
    background: number,
    transform: number[],
    patches: number[],
  ) {
    const picture = bitmapOf(source);
    const context = newCanvas(width, height);
    context.fillStyle = `#${background.toString(16).padStart(8, '0')}`;
    context.fillRect(0, 0, width, height);
    context.setTransform(new DOMMatrix(transform));
    for (let at = 0; at < patches.length; at += 8) {
      context.drawImage(picture, ...(patches.slice(at, at + 8) as Patch));
    }
    bitmaps.set(handle, context.canvas.transferToImageBitmap());
    return handle;
  },

  encode(handle: number, format: string, quality: number) {
    // Chromium takes a WebP quality of 1 to mean lossless.
    return toBlob(bitmapOf(handle), {
      type: FORMATS[format as OutputFormat].mimeType,
      quality: Math.min(quality / 100, 0.999),
    });
  },

  isOpaque(handle: number) {
    const { data } = pixelsOf(bitmapOf(handle));
    for (let alpha = 3; alpha < data.length; alpha += 4) {
      if (data[alpha] !== 255) {
        return false;
      }
    }
    return true;
  },

  histogram: (handle: number, mask: number, minRun: number, limit: number) =>
    countColours(pixelsOf(bitmapOf(handle)), mask, minRun, limit),

  encodeIndexed: (handle: number, palette: string, bitDepth: number) =>
    indexPixels(pixelsOf(bitmapOf(handle)), toByteArray(palette), bitDepth),

  release(handle: number) {
    bitmaps.get(handle)?.close();
    bitmaps.delete(handle);
  },
};

export type Codec = typeof codec;

expose(codec);
