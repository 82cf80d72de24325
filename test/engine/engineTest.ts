import { expect } from '@playwright/test';
import { runEngine } from '../../dev/engine/runEngine';
import { testServing } from '../support/servedPage';

/** The real engine on the browser's codecs. Every call, failed ones too, must leave no bitmap or file behind. */
export const test = testServing('dev/engine').extend<{
  engine: any;
  switches: string;
}>({
  switches: ['', { option: true }],
  async engine({ page, switches }, provide) {
    await page.goto(`/?${switches}`);
    const call =
      op =>
      async (source, ...args) => {
        const { answer, leftovers, file, usage } = await runEngine(
          page,
          op,
          await source,
          ...args,
        );
        expect(leftovers, 'bitmaps and files left behind').toBe(0);
        return { ...answer, file, usage };
      };
    await provide(
      Object.fromEntries(
        ['probe', 'previewDecode', 'convert', 'resize', 'compress'].map(op => [
          op,
          call(op),
        ]),
      ),
    );
  },
});
