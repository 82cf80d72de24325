import type { RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';

const EXTENSION = 0x21;
const FRAME = 0x2c;

const paletteBytes = (flags: number) =>
  flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0;

/** Walks through the first frame, to see that it is whole and whether another follows. */
export async function readGif(file: RangeReader): Promise<Container> {
  const byteAt = async (offset: number) =>
    (await file.view(offset, 1)).getUint8(0);
  const screen = await file.view(6, 7);
  let at = 13 + paletteBytes(screen.getUint8(4));
  let frames = 0;
  while (at < file.size) {
    const block = await byteAt(at);
    if (block === FRAME && ++frames === 1) {
      at += 11 + paletteBytes(await byteAt(at + 9));
    } else if (block === EXTENSION) {
      at += 2;
    } else {
      break;
    }
    for (let length = -1; length !== 0; at += 1 + length) {
      length = await byteAt(at);
    }
  }
  if (frames === 0) {
    throw damaged('A GIF without a frame');
  }
  return {
    format: 'other',
    storedSize: {
      width: screen.getUint16(0, true),
      height: screen.getUint16(2, true),
    },
    animated: frames > 1,
  };
}
