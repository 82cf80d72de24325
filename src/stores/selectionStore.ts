import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ErrorCode } from '../engine/errors';
import { errorCodeOf } from '../engine/errors';
import type { StagedImage } from '../jobs/createJob';
import { THUMBNAIL_EDGE } from '../jobs/engineCalls';
import { STAGING_FOLDER } from '../jobs/folders';
import { MAX_IMAGES } from '../jobs/presets';
import { laneCount } from '../jobs/runQueue';
import { tidy } from '../jobs/tidy';
import type { PickedImage, PickSource, Services } from '../services/types';

export type ReadableImage = StagedImage & Required<Pick<StagedImage, 'info'>>;

export const isReadable = (image: StagedImage): image is ReadableImage =>
  Boolean(image.info && !image.errorCode);

export const isBeingRead = (image: StagedImage) =>
  !image.info && !image.errorCode;

export const totalBytes = (images: StagedImage[]) =>
  images.reduce((sum, image) => sum + (image.info?.bytes ?? 0), 0);

export interface SelectionState {
  images: StagedImage[];
  /** The system's picker is open, or still copying what was picked. */
  isPicking: boolean;
  /** How many of the last pick did not fit under the limit. */
  leftOut: number;
  pickError?: ErrorCode;
  pick(source: PickSource): Promise<void>;
  remove(image: StagedImage): void;
  clear(): void;
}

/** Reading waits on storage, not on a core. */
const READS_AT_ONCE = 12;

export function createSelectionStore({
  engine,
  files,
  picker,
  device,
}: Services) {
  // Two lines, so that no row waits for an earlier row's thumbnail.
  const readInTurn = pLimit(READS_AT_ONCE);
  const drawInTurn = pLimit(laneCount(device));

  return createStore<SelectionState>((set, get) => {
    const isSelected = (path: string) =>
      get().images.some(image => image.path === path);

    /** Runs one step of loading a row, unless the row is gone, and says whether it succeeded. */
    async function loadStep(
      path: string,
      step: () => Promise<Partial<StagedImage>>,
    ): Promise<boolean> {
      if (!isSelected(path)) {
        return false;
      }
      const change: Partial<StagedImage> = await step().catch(error => ({
        errorCode: errorCodeOf(error),
      }));
      if (!isSelected(path)) {
        await tidy(files, change.thumbnail?.path ?? path);
        return false;
      }
      set({
        images: get().images.map(image =>
          image.path === path ? { ...image, ...change } : image,
        ),
      });
      return !change.errorCode;
    }

    async function load(picked: PickedImage, path: string) {
      const isRead = await readInTurn(loadStep, path, async () => {
        await picked.copyTo(path);
        return { info: await engine.probe(path) };
      });
      if (isRead) {
        await drawInTurn(loadStep, path, async () => ({
          thumbnail: await engine.previewDecode(path, THUMBNAIL_EDGE),
        }));
      }
    }

    return {
      images: [],
      isPicking: false,
      leftOut: 0,

      async pick(source) {
        const room = () => MAX_IMAGES - get().images.length;
        set({ isPicking: true });
        try {
          const all = await picker.pick(source, room());
          // The user may have left while the system was copying.
          if (!get().isPicking) {
            return;
          }
          const added = all.slice(0, room()).map(picked => ({
            picked,
            path: `${STAGING_FOLDER}/${device.randomId()}`,
          }));
          set({
            images: [
              ...get().images,
              ...added.map(({ picked, path }) => ({ name: picked.name, path })),
            ],
            isPicking: false,
            leftOut: all.length - added.length,
            pickError: undefined,
          });
          await Promise.all(
            added.map(({ picked, path }) => load(picked, path)),
          );
        } catch (error) {
          set({ isPicking: false, pickError: errorCodeOf(error) });
        }
      },

      remove({ path, thumbnail }) {
        set({
          images: get().images.filter(image => image.path !== path),
          leftOut: 0,
        });
        void tidy(files, path, thumbnail?.path);
      },

      clear() {
        void tidy(
          files,
          ...get().images.flatMap(image => [image.path, image.thumbnail?.path]),
        );
        set({ images: [], isPicking: false, leftOut: 0, pickError: undefined });
      },
    };
  });
}
