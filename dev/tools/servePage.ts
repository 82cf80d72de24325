import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT = path.join(__dirname, '../..');

/**
 * Builds the page in a project folder and serves it on a free loopback port.
 * Unlike the dev server, a build never reloads the page under a running tool.
 */
export async function servePage(folder: string) {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'snugshot-page-'));
  const config = {
    configFile: path.join(PROJECT, 'vite.config.mts'),
    root: path.join(PROJECT, folder),
    logLevel: 'error' as const,
    build: { outDir, minify: false },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
