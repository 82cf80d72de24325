/** @jest-environment node */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleRelease, shippedSources } from '../../scripts/bundle';
import { noticeFiles } from '../../scripts/licences';

const COLD_METRO_MS = 600_000;

const folder = mkdtempSync(path.join(tmpdir(), 'snugshot-bundles-'));
let shipped: string[];

beforeAll(async () => {
  shipped = await shippedSources(folder);
}, COLD_METRO_MS);

afterAll(() => rmSync(folder, { recursive: true }));

const toolingIn = (sources: string[]) =>
  sources.filter(file =>
    /^(dev|test|bench|scripts|src\/.*__tests__)\//.test(file),
  );

describe('the release bundles', () => {
  it('hold the app and none of its tooling', () => {
    expect(shipped).toContain('src/App.tsx');
    expect(toolingIn(shipped)).toEqual([]);
  });

  it('would be caught with an entry that imports tooling', async () => {
    const entry = 'dev/phone-check/index.js';
    const { sources } = await bundleRelease('android', folder, entry);

    expect(toolingIn(sources)).toEqual(
      expect.arrayContaining([entry, 'test/contract/contract.ts']),
    );
  });

  it('have the notices that `npm run licences` writes', () => {
    const stale = noticeFiles(shipped)
      .filter(({ file, content }) => readFileSync(file, 'utf8') !== content)
      .map(({ file }) => file);

    expect(stale).toEqual([]);
  });
});
