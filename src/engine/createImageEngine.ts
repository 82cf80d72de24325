import type { Size } from './geometry';
import { area, shrunkTo } from './geometry';
import { MemoryBudget } from './MemoryBudget';
import type { Task } from './output';
import type { Primitives } from './primitives';
import { openSource } from './source';
import { compress, isWithinTarget } from './tools/compress';
import { convert } from './tools/convert';
import { preview } from './tools/preview';
import { resize } from './tools/resize';
import type { ImageEngine, ImageInfo } from './types';
import { Workspace } from './Workspace';

const BYTES_PER_PIXEL = 4;

interface Call<Result> {
  keepExif?: boolean;
  urgent?: boolean;
  /** The most pixels held at once, the codecs' own buffers included. */
  peakPixels(info: ImageInfo): number;
  work(task: Task): Promise<Result>;
}

/** The decoded source, one drawing of it, and a codec's copy. */
const threeCopies = (size: Size) => 3 * area(size);

export function createImageEngine(native: Primitives): ImageEngine {
  const budget = new MemoryBudget(() => native.availableMemory());

  async function run<Result extends { path: string | null }>(
    path: string,
    call: Call<Result>,
  ) {
    const { keepExif, urgent } = call;
    const source = await openSource(native, path);
    const bytes = BYTES_PER_PIXEL * call.peakPixels(source.info);
    return budget.run({ bytes, urgent }, () =>
      Workspace.run(native, workspace =>
        call.work({ workspace, source, keepExif }),
      ),
    );
  }

  return {
    probe: async path => (await openSource(native, path)).info,

    previewDecode: (path, maxEdge, region) =>
      run(path, {
        urgent: true,
        // Decoders subsample by powers of two, so up to twice the edge comes back.
        peakPixels: info =>
          threeCopies(region ? info : shrunkTo(info, 2 * maxEdge)),
        work: task => preview(task, maxEdge, region),
      }),

    convert: (path, options) =>
      run(path, {
        keepExif: options.keepExif,
        peakPixels: threeCopies,
        work: task => convert(task, options),
      }),

    resize: (path, options) =>
      run(path, {
        keepExif: options.keepExif,
        peakPixels: info => 2 * area(info) + threeCopies(options),
        work: task => resize(task, options),
      }),

    compress: (path, options) =>
      run(path, {
        keepExif: options.keepExif,
        peakPixels: info =>
          isWithinTarget(info, options) ? 1 : threeCopies(info),
        work: task => compress(task, options),
      }),
  };
}
