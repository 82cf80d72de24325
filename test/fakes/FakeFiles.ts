import { CodedError } from '../../src/engine/errors';
import type { ImageInfo } from '../../src/engine/types';
import type { FileService } from '../../src/services/types';

/** A file without bytes: the name it was picked under, and what probing it gives. */
export interface FakeImage extends ImageInfo {
  name: string;
}

export const fakeImage = (
  name: string,
  info: Partial<ImageInfo> = {},
): FakeImage => ({
  name,
  format: 'jpg',
  width: 4000,
  height: 3000,
  bytes: 4 * 2 ** 20,
  animated: false,
  ...info,
});

export class FakeFiles implements FileService {
  readonly images = new Map<string, FakeImage>();

  paths(folder = ''): string[] {
    return [...this.images.keys()].filter(
      path => !folder || `${path}/`.startsWith(`${folder}/`),
    );
  }

  read(path: string): FakeImage {
    if (!this.images.has(path)) {
      throw new CodedError('SOURCE_MISSING', path);
    }
    return this.images.get(path);
  }

  async list(folder: string) {
    return this.paths(folder).map(path => ({
      path,
      bytes: this.read(path).bytes,
    }));
  }

  async move(path: string, destination: string) {
    this.images.set(destination, this.read(path));
    this.images.delete(path);
  }

  async remove(path: string) {
    this.paths(path).forEach(one => this.images.delete(one));
  }

  displayUri(path: string) {
    return `file:///cache/${path}`;
  }
}
