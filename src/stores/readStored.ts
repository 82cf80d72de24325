import * as v from 'valibot';
import type { StorageService } from '../services/types';

const Json = v.pipe(v.string(), v.parseJson());

export const unreadableKey = (key: string) => `${key}.unreadable`;

/**
 * Reads a stored JSON value through `salvage`, which returns what it could use
 * and whether that was all. If not, the text is first set aside, so that no later
 * write destroys it. Rejects when storage itself fails.
 */
export async function readStored<Value>(
  storage: StorageService,
  key: string,
  salvage: (json: unknown) => { value: Value; whole: boolean },
): Promise<Value> {
  const text = await storage.getItem(key);
  const json = v.safeParse(Json, text);
  const { value, whole } = salvage(json.success ? json.output : undefined);
  if (text && !whole) {
    const earlier = (await storage.getItem(unreadableKey(key))) ?? '';
    if (!earlier.includes(text)) {
      await storage.setMany({ [unreadableKey(key)]: `${earlier}${text}\n` });
    }
  }
  return value;
}
