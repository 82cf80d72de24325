import { toByteArray } from 'base64-js';
import { expose } from 'comlink';
import pLimit from 'p-limit';
import type { OutputFormat } from '../../../src/engine/formats';
import { FORMATS } from '../../../src/engine/formats';
import './codedErrors';
import { countColours } from './countColours';
import { decodeFile } from './decodeFile';
import { indexPixels } from './indexPixels';

type Patch = [number, number, number, number, number, number, number, number];

const surfaces = new Map<number, OffscreenCanvasRenderingContext2D>();
// libheif holds one file at a time.
const inTurn = pLimit(1);

function surface(handle: number) {
  const context = surfaces.get(handle);
  if (!context) {
    throw new Error(`No bitmap ${handle}`);
  }
  return context;
}

function newSurface(handle: number, width: number, height: number) {
  // Drawn on the processor, as on the phones: a graphics card caps the size.
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  surfaces.set(handle, context);
  return context;
}

function pixelsOf(handle: number): ImageData {
  const context = surface(handle);
  return context.getImageData(
    0,
    0,
    context.canvas.width,
    context.canvas.height,
  );
}

const codec = {
  async decode(handle: number, blob: Blob, previewEdge: number) {
    const { image, width, height, oriented } = await inTurn(
      decodeFile,
      blob,
      previewEdge,
    );
    newSurface(handle, width, height).drawImage(image, 0, 0);
    image.close();
    return { bitmap: handle, width, height, oriented };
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
    const { canvas } = surface(source);
    const context = newSurface(handle, width, height);
    context.fillStyle = `#${background.toString(16).padStart(8, '0')}`;
    context.fillRect(0, 0, width, height);
    context.setTransform(new DOMMatrix(transform));
    for (let at = 0; at < patches.length; at += 8) {
      context.drawImage(canvas, ...(patches.slice(at, at + 8) as Patch));
    }
    return handle;
  },

  encode(handle: number, format: string, quality: number) {
    // Chromium takes a WebP quality of 1 to mean lossless.
    return surface(handle).canvas.convertToBlob({
      type: FORMATS[format as OutputFormat].mimeType,
      quality: Math.min(quality / 100, 0.999),
    });
  },

  isOpaque(handle: number) {
    const { data } = pixelsOf(handle);
    for (let alpha = 3; alpha < data.length; alpha += 4) {
      if (data[alpha] !== 255) {
        return false;
      }
    }
    return true;
  },

  histogram: (handle: number, mask: number, minRun: number, limit: number) =>
    countColours(pixelsOf(handle), mask, minRun, limit),

  encodeIndexed: (handle: number, palette: string, bitDepth: number) =>
    indexPixels(pixelsOf(handle), toByteArray(palette), bitDepth),

  release(handle: number) {
    const context = surfaces.get(handle);
    if (context) {
      // Frees the pixels now, not at the next garbage collection.
      context.canvas.width = 0;
    }
    surfaces.delete(handle);
  },
};

export type Codec = typeof codec;

expose(codec);
