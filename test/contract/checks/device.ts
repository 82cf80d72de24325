import { expectTrue } from '../expect';
import type { Checks } from '../Lab';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const device: Checks = {
  'ids are lower-case UUIDs that differ': async ({ native }) => {
    const id = native.randomId();
    expectTrue(UUID.test(id), `a UUID, got ${id}`);
    expectTrue(native.randomId() !== id, 'a new id');
  },

  'there is a whole number of cores': async ({ native }) => {
    const cores = native.coreCount();
    expectTrue(Number.isInteger(cores) && cores > 0, `a count, got ${cores}`);
  },

  'memory is told in bytes': async ({ native }) => {
    const bytes = await native.availableMemory();
    expectTrue(
      bytes > 2 ** 25 && bytes < 2 ** 40,
      `32 MB to 1 TB, got ${bytes}`,
    );
  },
};
