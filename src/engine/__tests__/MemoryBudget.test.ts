import { idle } from '../../../test/support/launchStores';
import { MemoryBudget } from '../MemoryBudget';

const OUT_OF_MEMORY = { code: 'OUT_OF_MEMORY' };

function budgetOf(bytes: number) {
  const budget = new MemoryBudget(async () => bytes);
  const running = new Map();
  return {
    start: (name: string, claim) =>
      budget
        .run(claim, () =>
          new Promise((resolve, reject) =>
            running.set(name, { resolve, reject }),
          ).finally(() => running.delete(name)),
        )
        .catch(error => error.code),
    async running() {
      await idle();
      return [...running.keys()].sort();
    },
    finish: (name: string) => running.get(name).resolve('finished'),
    fail: (name: string, error) => running.get(name).reject(error),
  };
}

test('work runs side by side only while it fits, and in order', async () => {
  const budget = budgetOf(100);
  Object.entries({ a: 40, b: 40, c: 40, d: 1 }).forEach(([name, bytes]) =>
    budget.start(name, { bytes }),
  );
  expect(await budget.running()).toEqual(['a', 'b']);
  budget.finish('a');
  expect(await budget.running()).toEqual(['b', 'c', 'd']);
});

test('a preview passes the work that is waiting', async () => {
  const budget = budgetOf(100);
  budget.start('a', { bytes: 80 });
  budget.start('b', { bytes: 80 });
  budget.start('preview', { bytes: 10, urgent: true });
  expect(await budget.running()).toEqual(['a', 'preview']);
});

test('what cannot fit even alone is refused unstarted, and the rest go on', async () => {
  const budget = budgetOf(100);
  const huge = budget.start('huge', { bytes: 101 });
  budget.start('small', { bytes: 100 });
  expect(await huge).toBe('OUT_OF_MEMORY');
  expect(await budget.running()).toEqual(['small']);
});

test('what runs out of memory in company is tried once more, alone', async () => {
  const budget = budgetOf(100);
  const first = budget.start('a', { bytes: 10 });
  budget.start('b', { bytes: 10 });
  await budget.running();
  budget.fail('a', OUT_OF_MEMORY);
  expect(await budget.running()).toEqual(['b']);
  budget.start('c', { bytes: 10 });
  budget.finish('b');
  expect(await budget.running()).toEqual(['a']);
  budget.fail('a', OUT_OF_MEMORY);
  expect(await first).toBe('OUT_OF_MEMORY');
  expect(await budget.running()).toEqual(['c']);
});

test('what runs out of memory alone is not tried again', async () => {
  const budget = budgetOf(100);
  const only = budget.start('a', { bytes: 10 });
  await budget.running();
  budget.fail('a', OUT_OF_MEMORY);
  expect(await only).toBe('OUT_OF_MEMORY');
});
