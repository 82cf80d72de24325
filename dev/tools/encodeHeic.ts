import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Needs libheif's `heif-enc`, which carries a JPEG's EXIF, orientation and profile over. */
export async function encodeHeic(
  picture: Buffer,
  extension: 'jpg' | 'png',
  ...options: string[]
): Promise<Buffer> {
  const folder = await mkdtemp(path.join(tmpdir(), 'snugshot-heic-'));
  await writeFile(path.join(folder, `in.${extension}`), picture);
  execFileSync('heif-enc', [...options, '-o', 'out.heic', `in.${extension}`], {
    cwd: folder,
  });
  const heic = await readFile(path.join(folder, 'out.heic'));
  await rm(folder, { recursive: true });
  return heic;
}
