import { createStore, delMany, entries, set } from 'idb-keyval';
import {
  assertCachePath,
  TEMPORARY_FOLDER,
} from '../../../src/engine/cachePath';
import { CodedError } from '../../../src/engine/errors';
import { STAGING_FOLDER } from '../../../src/jobs/folders';

const database = createStore('snugshot', 'cache');
const MISSING = URL.createObjectURL(new Blob());

const isWithin = (folder: string, path: string) =>
  folder === '' || path === folder || path.startsWith(`${folder}/`);

/** What launch sweeps need not outlive the page. */
const isLasting = (path: string) =>
  !isWithin(TEMPORARY_FOLDER, path) && !isWithin(STAGING_FOLDER, path);

/** Stands in for the phone's cache folder, and survives a reload. */
export class BrowserCache {
  private readonly addresses = new Map<string, string>();

  private constructor(private readonly blobs: Map<string, Blob>) {}

  static async open() {
    return new BrowserCache(new Map(await entries<string, Blob>(database)));
  }

  read(path: string): Blob {
    const blob = this.blobs.get(path);
    if (!blob) {
      throw new CodedError('SOURCE_MISSING', `No file at ${path}`);
    }
    return blob;
  }

  async write(path: string, blob: Blob): Promise<number> {
    assertCachePath(path);
    if (isLasting(path)) {
      await set(path, blob, database).catch((error: DOMException) => {
        throw error.name === 'QuotaExceededError'
          ? new CodedError('STORAGE_FULL', error.message)
          : error;
      });
    }
    this.forget(path);
    this.blobs.set(path, blob);
    return blob.size;
  }

  list(folder: string): string[] {
    if (folder !== '') {
      assertCachePath(folder);
    }
    return [...this.blobs.keys()].filter(path => isWithin(folder, path));
  }

  async remove(path: string): Promise<void> {
    const paths = this.list(path);
    paths.forEach(one => this.forget(one));
    if (paths.some(isLasting)) {
      await delMany(paths, database);
    }
  }

  address(path: string): string {
    const blob = this.blobs.get(path);
    if (blob && !this.addresses.has(path)) {
      this.addresses.set(path, URL.createObjectURL(blob));
    }
    return this.addresses.get(path) ?? MISSING;
  }

  private forget(path: string): void {
    const address = this.addresses.get(path);
    if (address) {
      // An image that has only just been given the address may still be loading.
      setTimeout(() => URL.revokeObjectURL(address), 5000);
    }
    this.addresses.delete(path);
    this.blobs.delete(path);
  }
}
