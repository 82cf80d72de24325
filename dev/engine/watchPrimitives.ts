import type { Primitives } from '../../src/engine/primitives';

/** The size search's samples are this wide, and far taller. */
const SAMPLE_WIDTH = 64;

const noUsage = () => ({
  calls: 0,
  decodes: 0,
  fullEncodes: 0,
  bytesRead: 0,
  peakBitmapBytes: 0,
});

export type Usage = ReturnType<typeof noUsage>;

/** Counts what the engine asks of the device. The counts hold on a phone too. */
export function watchPrimitives(native: Primitives) {
  const bitmaps = new Map<number, { width: number; height: number }>();
  let usage = noUsage();

  function hold(handle: number, width: number, height: number) {
    bitmaps.set(handle, { width, height });
    const bytes = [...bitmaps.values()].reduce(
      (sum, size) => sum + 4 * size.width * size.height,
      0,
    );
    usage.peakBitmapBytes = Math.max(usage.peakBitmapBytes, bytes);
  }

  const watched: Primitives = {
    ...native,
    async decode(...args) {
      usage.decodes++;
      const decoded = await native.decode(...args);
      hold(decoded.bitmap, decoded.width, decoded.height);
      return decoded;
    },
    async draw(source, width, height, ...rest) {
      const handle = await native.draw(source, width, height, ...rest);
      hold(handle, width, height);
      return handle;
    },
    encode(handle, ...rest) {
      const { width = 0, height = 0 } = bitmaps.get(handle) ?? {};
      usage.fullEncodes +=
        width === SAMPLE_WIDTH && height > 16 * width ? 0 : 1;
      return native.encode(handle, ...rest);
    },
    readRange(path, offset, length) {
      usage.bytesRead += length;
      return native.readRange(path, offset, length);
    },
    async releaseBitmap(handle) {
      await native.releaseBitmap(handle);
      bitmaps.delete(handle);
    },
  };

  return {
    primitives: new Proxy(watched, {
      get(target, name: keyof Primitives) {
        usage.calls++;
        return target[name];
      },
    }),
    liveBitmaps: () => bitmaps.size,
    /** What was used since the last time this was asked. */
    takeUsage(): Usage {
      const taken = usage;
      usage = noUsage();
      return taken;
    },
  };
}
