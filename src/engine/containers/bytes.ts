import { fromByteArray } from 'base64-js';
import type { FilePart } from '../primitives';

/** Headers are small, so they are built as plain arrays. */
export type Bytes = number[];

export const ascii = (text: string): Bytes =>
  Array.from(text, letter => letter.charCodeAt(0));

export const littleEndian = (value: number, length: number): Bytes =>
  Array.from({ length }, (_, i) => (value >>> (8 * i)) & 0xff);

export const bigEndian = (value: number, length: number): Bytes =>
  littleEndian(value, length).reverse();

export const bytesIn = (view: DataView): Bytes =>
  Array.from(new Uint8Array(view.buffer, view.byteOffset, view.byteLength));

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const fourLettersAt = (view: DataView, offset: number): string =>
  String.fromCharCode(...bigEndian(view.getUint32(offset), 4));

export const toBase64 = (bytes: Bytes): string =>
  fromByteArray(Uint8Array.from(bytes));

export const literal = (...pieces: Bytes[]): FilePart => ({
  base64: toBase64(pieces.flat()),
});
