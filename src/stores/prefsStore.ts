import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_QUALITY } from '../engine/formats';
import { PREFERENCES } from '../engine/types';
import { LANGUAGE_CHOICES } from '../i18n/languages';
import { Quality } from '../jobs/model';
import type { StorageService } from '../services/types';
import { readStored } from './readStored';

const PrefsSchema = v.object({
  defaultQuality: v.fallback(Quality, DEFAULT_QUALITY),
  keepExif: v.fallback(v.boolean(), false),
  haptics: v.fallback(v.boolean(), true),
  locale: v.fallback(v.picklist(LANGUAGE_CHOICES), 'system'),
  prefer: v.fallback(v.picklist(PREFERENCES), 'pixels'),
});

export type Prefs = v.InferOutput<typeof PrefsSchema>;

export interface PrefsState extends Prefs {
  saveFailed: boolean;
  update(change: Partial<Prefs>): void;
}

/** An invalid setting costs only itself. */
function salvagePrefs(json: unknown) {
  const stored = v.is(v.looseObject({}), json) ? json : undefined;
  const value: Prefs & Record<string, unknown> = v.parse(
    PrefsSchema,
    stored ?? {},
  );
  return {
    value,
    whole:
      stored !== undefined &&
      Object.keys(stored).every(key => stored[key] === value[key]),
  };
}

export async function createPrefsStore(storage: StorageService) {
  const read = () => readStored(storage, 'prefs', salvagePrefs);
  const initial = await read().catch(() => v.getFallbacks(PrefsSchema));
  const inTurn = pLimit(1);
  const changes: Partial<Prefs> = {};

  return createStore<PrefsState>(set => ({
    ...initial,
    saveFailed: false,
    update(change) {
      set(change);
      Object.assign(changes, change);
      // Only the changes are laid over what is stored, which launch may have failed to read.
      inTurn(async () =>
        storage.setMany({
          prefs: JSON.stringify({ ...(await read()), ...changes }),
        }),
      ).then(
        () => set({ saveFailed: false }),
        () => set({ saveFailed: true }),
      );
    },
  }));
}
