import { test } from '@playwright/test';
import { servePage } from '../../dev/tools/servePage';

/** Playwright's `test`, with the page in a project folder served at its base address. */
export const testServing = (folder: string) =>
  test.extend<{}, { pageUrl: string }>({
    pageUrl: [
      async ({}, provide) => {
        const server = await servePage(folder);
        await provide(server.url);
        await server.close();
      },
      { scope: 'worker' },
    ],
    baseURL: ({ pageUrl }, provide) => provide(pageUrl),
  });
