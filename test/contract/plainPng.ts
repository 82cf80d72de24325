import { buf as crc32 } from 'crc-32';
import type { Bytes } from '../../src/engine/containers/bytes';
import {
  ascii,
  bigEndian,
  littleEndian,
} from '../../src/engine/containers/bytes';
import { PNG_SIGNATURE } from '../../src/engine/containers/png';
import type { Pixels } from './colours';

const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];
const UNFILTERED = 0;
const ONE_STORED_BLOCK = [0x78, 0x01, 0x01];
const ADLER_MODULUS = 65_521;

function chunk(type: string, data: Bytes): Bytes {
  const body = [...ascii(type), ...data];
  return [...bigEndian(data.length, 4), ...body, ...bigEndian(crc32(body), 4)];
}

function zlibStream(data: Bytes): Bytes {
  let [low, high] = [1, 0];
  for (const byte of data) {
    low = (low + byte) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  }
  return [
    ONE_STORED_BLOCK,
    littleEndian(data.length, 2),
    littleEndian(~data.length, 2),
    data,
    bigEndian(high, 2),
    bigEndian(low, 2),
  ].flat();
}

/** An uncompressed PNG of up to 64 KB, so that a check can spell out its picture. */
export function plainPng(pixels: Pixels): Bytes {
  const size = [pixels[0]!.length, pixels.length].flatMap(n => bigEndian(n, 4));
  const rows = pixels.flatMap(row => [
    UNFILTERED,
    ...row.flatMap(pixel => bigEndian(pixel, 4)),
  ]);
  return [
    ascii(PNG_SIGNATURE),
    chunk('IHDR', [...size, ...EIGHT_BIT_RGBA]),
    chunk('IDAT', zlibStream(rows)),
    chunk('IEND', []),
  ].flat();
}
