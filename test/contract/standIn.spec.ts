import { expect } from '@playwright/test';
import { testServing } from '../support/servedPage';
import { CONTRACT } from './contract';

const test = testServing('test/contract/page');

// One page for all: starting the codec workers takes longer than most checks.
test("the browser's stand-in keeps the primitives' contract", async ({
  page,
}) => {
  await page.goto('/');

  for (const [index, { name }] of CONTRACT.entries()) {
    await test.step(name, async () => {
      const outcome = await page.evaluate(
        i => window.runContractCheck(i),
        index,
      );
      expect.soft(outcome).toEqual({ name, ms: expect.any(Number) });
    });
  }
});
