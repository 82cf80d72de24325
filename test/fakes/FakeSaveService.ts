import { fileNameOf } from '../../src/engine/cachePath';
import type { ErrorCode } from '../../src/engine/errors';
import { CodedError } from '../../src/engine/errors';
import type { SaveService } from '../../src/services/types';

export class FakeSaveService implements SaveService {
  /** Each call's name, then the names of its files. */
  readonly calls: string[][] = [];
  galleryRefusal?: ErrorCode;
  dismissesDialogs = false;

  async saveToGallery(path: string) {
    this.record('saveToGallery', [path]);
    if (this.galleryRefusal) {
      throw new CodedError(this.galleryRefusal, path);
    }
  }

  saveToFiles = async (_path: string, name: string) =>
    this.record('saveToFiles', [name]);
  saveToFolder = async (paths: string[]) => this.record('saveToFolder', paths);
  share = async (paths: string[]) => this.record('share', paths);

  private record(call: string, paths: string[]): boolean {
    this.calls.push([call, ...paths.map(fileNameOf)]);
    return !this.dismissesDialogs;
  }
}
