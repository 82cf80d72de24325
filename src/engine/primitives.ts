import type { Spec } from '../../modules/imaging/specs/NativeImaging';

export type {
  CachedFile,
  FilePart,
} from '../../modules/imaging/specs/NativeImaging';

/** The codec and file calls of the native module. */
export type Primitives = Omit<
  Spec,
  | 'getConstants'
  | 'cacheUri'
  | 'adoptPickedFile'
  | 'sweepPickedFiles'
  | 'saveToGallery'
  | 'saveToFiles'
  | 'share'
>;
