import type { CachedFile } from '../engine/primitives';
import type { ImageEngine } from '../engine/types';

/** The app's cache folder. Paths are relative to it. */
export interface FileService {
  /** Every file at any depth in the folder ('' for all). */
  list(folder: string): Promise<CachedFile[]>;
  move(path: string, destination: string): Promise<void>;
  /** Deletes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The local address that an `Image` shows. */
  displayUri(path: string): string;
}

/** The calls that open a dialog resolve to false when it is dismissed. */
export interface SaveService {
  /** Rejects with PERMISSION_DENIED, or GALLERY_REFUSED for the file's format. */
  saveToGallery(path: string): Promise<void>;
  saveToFiles(path: string, name: string): Promise<boolean>;
  /** Many files under their own names, for one choice of folder. */
  saveToFolder(paths: string[]): Promise<boolean>;
  share(paths: string[]): Promise<boolean>;
}

export type PickSource = 'photos' | 'files';

export interface PickedImage {
  /** Text to show, never a path. */
  name: string;
  /** Brings the untouched bytes into the cache. The original stays as it is. */
  copyTo(path: string): Promise<void>;
}

export interface PickerService {
  /** In the user's order; none when dismissed. Not every system obeys `limit`. */
  pick(source: PickSource, limit: number): Promise<PickedImage[]>;
  /** Deletes what the system pickers left behind. Not during a pick. */
  sweep(): Promise<void>;
}

export interface PermissionService {
  /** Whether photo access stands refused. Never asks. */
  isPhotoAccessRefused(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticCue = 'selection' | 'success' | 'warning';

export interface DeviceService {
  coreCount: number;
  randomId(): string;
  /** Language tags such as `fr-CA`, the most wanted first. */
  languages(): string[];
  playHaptic(cue: HapticCue): void;
}

/** All that the app needs from the device it runs on. */
export interface Services {
  engine: ImageEngine;
  files: FileService;
  saver: SaveService;
  picker: PickerService;
  permissions: PermissionService;
  storage: StorageService;
  device: DeviceService;
}
