import { toByteArray } from 'base64-js';
import { TEMPORARY_FOLDER } from '../../src/engine/cachePath';
import { toBase64, viewOf } from '../../src/engine/containers/bytes';
import type { Size } from '../../src/engine/geometry';
import type { Primitives } from '../../src/engine/primitives';
import type { Pixels } from './colours';
import { CLEAR } from './colours';
import { plainPng } from './plainPng';

export interface Picture extends Size {
  bitmap: number;
}

interface Drawing extends Size {
  background?: number;
  transform?: number[];
  /** By default, all of the source over all of the drawing. */
  patches?: number[][];
}

/** Each is named by what it holds to be true, and throws if it is not. */
export type Checks = Record<string, (lab: Lab) => Promise<void>>;

/** One check's folder and bitmaps, and the means to look at pixels. */
export class Lab {
  readonly folder: string;
  private readonly bitmaps: number[] = [];

  constructor(readonly native: Primitives) {
    this.folder = `${TEMPORARY_FOLDER}/${native.randomId()}`;
  }

  path(name = this.native.randomId()): string {
    return `${this.folder}/${name}`;
  }

  async write(base64: string, name?: string): Promise<string> {
    const path = this.path(name);
    await this.native.assemble(path, [{ base64 }]);
    return path;
  }

  /** One letter a byte. */
  async read(path: string, offset = 0, length = 4096): Promise<string> {
    return atob(await this.native.readRange(path, offset, length));
  }

  async decode(path: string, previewEdge = 0) {
    const decoded = await this.native.decode(path, previewEdge);
    this.bitmaps.push(decoded.bitmap);
    return decoded;
  }

  async open(base64: string) {
    return this.decode(await this.write(base64));
  }

  paint(pixels: Pixels): Promise<Picture> {
    return this.open(toBase64(plainPng(pixels)));
  }

  async draw(source: Picture, drawing: Drawing): Promise<Picture> {
    const {
      width,
      height,
      background = CLEAR,
      transform = [1, 0, 0, 1, 0, 0],
      patches = [[0, 0, source.width, source.height, 0, 0, width, height]],
    } = drawing;
    const bitmap = await this.native.draw(
      source.bitmap,
      width,
      height,
      background,
      transform,
      patches.flat(),
    );
    this.bitmaps.push(bitmap);
    return { bitmap, width, height };
  }

  async encode({ bitmap }: Picture, format: string, quality = 95) {
    const path = this.path();
    const bytes = await this.native.encode(bitmap, format, quality, path);
    return { path, bytes };
  }

  /** Pairs of a colour and its count, the commonest first. */
  async histogram(
    { bitmap }: Picture,
    { mask = 0xffffffff, minRun = 1, limit = 256 } = {},
  ): Promise<[number, number][] | null> {
    const base64 = await this.native.histogram(bitmap, mask, minRun, limit);
    if (base64 === null) {
      return null;
    }
    const view = viewOf(toByteArray(base64));
    const groupAt = (at: number): [number, number] => [
      view.getUint32(at),
      view.getUint32(at + 4),
    ];
    return Array.from({ length: view.byteLength / 8 }, (_, i) =>
      groupAt(8 * i),
    ).sort((a, b) => b[1] - a[1]);
  }

  /** The pixel in the middle of each cell of `grid`; by default, every pixel. */
  async pixels(picture: Picture, grid: Size = picture): Promise<Pixels> {
    const middles = (side: keyof Size) =>
      Array.from({ length: grid[side] }, (_, i) =>
        Math.floor(((i + 0.5) * picture[side]) / grid[side]),
      );
    return Promise.all(
      middles('height').map(y =>
        Promise.all(middles('width').map(x => this.pixelAt(picture, x, y))),
      ),
    );
  }

  async pixelAt(picture: Picture, x: number, y: number): Promise<number> {
    const patches = [[x, y, 1, 1, 0, 0, 1, 1]];
    const dot = await this.draw(picture, { width: 1, height: 1, patches });
    const [group] = (await this.histogram(dot)) ?? [];
    if (!group) {
      throw new Error(`The pixel at ${x}, ${y} was not counted`);
    }
    return group[0];
  }

  async close(): Promise<void> {
    await Promise.all(this.bitmaps.map(one => this.native.releaseBitmap(one)));
    await this.native.removePath(this.folder);
  }
}
