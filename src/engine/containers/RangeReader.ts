import { toByteArray } from 'base64-js';
import { CodedError } from '../errors';
import type { FilePart, Primitives } from '../primitives';
import type { Bytes } from './bytes';
import { toBase64, viewOf } from './bytes';

export interface Range {
  start: number;
  end: number;
}

/** Headers come in runs, so reading a little ahead saves most native calls. */
const READ_AHEAD = 4096;
/** No real header is this long; a scrambled length must not fill the JS heap. */
const MAX_READ = 1024 * 1024;

export const damaged = (fault: string) =>
  new CodedError('DAMAGED_SOURCE', fault);

/** Reads the few parts of a file that TypeScript needs. */
export class RangeReader {
  private lastRead: { start: number; bytes: Uint8Array } = {
    start: 0,
    bytes: new Uint8Array(),
  };

  constructor(
    private readonly native: Pick<Primitives, 'readRange' | 'findBytes'>,
    readonly path: string,
    readonly size: number,
  ) {}

  async view(start: number, length: number): Promise<DataView> {
    return viewOf(await this.read(start, length));
  }

  /** One letter a byte; shorter than asked at the end of the file. */
  async text(start: number, length: number): Promise<string> {
    const bytes = await this.read(start, Math.min(length, this.size - start));
    return String.fromCharCode(...bytes);
  }

  async find(pattern: Bytes, start: number): Promise<number | null> {
    const offset = await this.native.findBytes(
      this.path,
      toBase64(pattern),
      start,
    );
    return offset < 0 ? null : offset;
  }

  part({ start, end }: Range): FilePart {
    return { path: this.path, offset: start, length: end - start };
  }

  expectUpTo(end: number): void {
    if (end > this.size) {
      throw damaged(
        `Expected ${end} bytes or more, but the file has ${this.size}`,
      );
    }
  }

  private async read(start: number, length: number): Promise<Uint8Array> {
    if (length < 0 || length > MAX_READ) {
      throw damaged(`A header at ${start} claims ${length} bytes`);
    }
    this.expectUpTo(start + length);
    let read = this.lastRead;
    if (start < read.start || start + length > read.start + read.bytes.length) {
      const base64 = await this.native.readRange(
        this.path,
        start,
        Math.max(length, READ_AHEAD),
      );
      read = this.lastRead = { start, bytes: toByteArray(base64) };
    }
    return read.bytes.subarray(start - read.start, start - read.start + length);
  }
}
