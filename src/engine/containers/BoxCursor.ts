import { bigEndian } from './bytes';
import { damaged } from './RangeReader';

export interface Box {
  type: string;
  body: BoxCursor;
}

/** Walks the fields of one ISO media box, and never past its end. */
export class BoxCursor {
  constructor(
    private readonly view: DataView,
    public offset = 0,
    private readonly end = view.byteLength,
  ) {}

  integer(bytes: number): number {
    let value = 0;
    for (let at = this.skip(bytes); at < this.offset; at++) {
      value = value * 256 + this.view.getUint8(at);
    }
    return value;
  }

  fourLetters(): string {
    return String.fromCharCode(...bigEndian(this.integer(4), 4));
  }

  /** The fields that open a "full" box. */
  versionAndFlags() {
    return { version: this.integer(1), flags: this.integer(3) };
  }

  /** Returns where the skipped bytes start. */
  skip(bytes: number): number {
    if (bytes < 0 || this.offset + bytes > this.end) {
      throw damaged('A HEIF box that is shorter than its contents');
    }
    this.offset += bytes;
    return this.offset - bytes;
  }

  /** Reads what is left as a list of boxes. */
  children(): Box[] {
    const boxes: Box[] = [];
    while (this.offset + 8 <= this.end) {
      const length = this.integer(4);
      const type = this.fourLetters();
      const start = this.skip(length - 8);
      boxes.push({ type, body: new BoxCursor(this.view, start, this.offset) });
    }
    return boxes;
  }
}
