import { TEMPORARY_FOLDER } from './cachePath';
import { packColour, TRANSPARENT } from './colour';
import type { Placement, Rect, Size } from './geometry';
import type { Orientation } from './orientation';
import {
  storedRect,
  UPRIGHT,
  uprightSize,
  uprightTransform,
} from './orientation';
import type { CachedFile, FilePart, Primitives } from './primitives';

/** Its size and rectangles are always meant upright, however the pixels lie. */
export interface Bitmap extends Size {
  handle: number;
  orientation: Orientation;
}

export interface Layout {
  size: Size;
  placements: Placement[];
  background?: string;
}

const numbersOf = ({ x, y, width, height }: Rect) => [x, y, width, height];

/** The bitmaps and files of one engine call. None outlives it, but the result. */
export class Workspace {
  private readonly handles = new Set<number>();
  private readonly paths = new Set<string>();

  private constructor(readonly native: Primitives) {}

  static async run<Result extends { path: string | null }>(
    native: Primitives,
    work: (workspace: Workspace) => Promise<Result>,
  ): Promise<Result> {
    const workspace = new Workspace(native);
    let result: Result | undefined;
    try {
      result = await work(workspace);
      return result;
    } finally {
      // A failed clean-up must not cost the result or hide the real error.
      await Promise.allSettled([
        ...[...workspace.handles].map(handle => native.releaseBitmap(handle)),
        ...[...workspace.paths]
          .filter(path => path !== result?.path)
          .map(path => native.removePath(path)),
      ]);
    }
  }

  newPath(extension: string): string {
    const path = `${TEMPORARY_FOLDER}/${this.native.randomId()}.${extension}`;
    this.paths.add(path);
    return path;
  }

  async assemble(extension: string, parts: FilePart[]): Promise<CachedFile> {
    const path = this.newPath(extension);
    return { path, bytes: await this.native.assemble(path, parts) };
  }

  async decode(
    path: string,
    fileOrientation: Orientation,
    previewEdge: number,
  ): Promise<Bitmap> {
    const decoded = await this.native.decode(path, previewEdge);
    this.handles.add(decoded.bitmap);
    const orientation = decoded.oriented ? UPRIGHT : fileOrientation;
    return {
      handle: decoded.bitmap,
      orientation,
      ...uprightSize(decoded, orientation),
    };
  }

  async draw(
    source: Bitmap,
    { size, placements, background = TRANSPARENT }: Layout,
  ): Promise<Bitmap> {
    const { orientation } = source;
    const { width, height } = size;
    const handle = await this.native.draw(
      source.handle,
      width,
      height,
      packColour(background),
      uprightTransform(size, orientation),
      placements.flatMap(({ from, to }) => [
        ...numbersOf(storedRect(from, source, orientation)),
        ...numbersOf(storedRect(to, size, orientation)),
      ]),
    );
    this.handles.add(handle);
    return { handle, width, height, orientation: UPRIGHT };
  }

  async release({ handle }: Bitmap): Promise<void> {
    await this.native.releaseBitmap(handle);
    this.handles.delete(handle);
  }
}
