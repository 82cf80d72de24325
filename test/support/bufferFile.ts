import { openSource } from '../../src/engine/source';
import type { FilePart } from '../../src/engine/primitives';

/** The file primitives over one buffer, for testing the parsers without a device. */
export function bufferFile(bytes: Buffer) {
  const usage = { calls: 0, bytesRead: 0 };
  const native: any = {
    fileSize: async () => bytes.length,
    inspect: () => Promise.reject({ code: 'UNSUPPORTED_SOURCE' }),
    async readRange(_path, offset, length) {
      usage.calls++;
      usage.bytesRead += length;
      return bytes.subarray(offset, offset + length).toString('base64');
    },
    async findBytes(_path, pattern, offset) {
      usage.calls++;
      return bytes.indexOf(Buffer.from(pattern, 'base64'), offset);
    },
  };
  return {
    usage,
    open: () => openSource(native, 'file'),
    assemble: (parts: FilePart[]) =>
      Buffer.concat(
        parts.map(({ base64, offset, length }) =>
          base64 === undefined
            ? bytes.subarray(offset, offset + length)
            : Buffer.from(base64, 'base64'),
        ),
      ),
  };
}
