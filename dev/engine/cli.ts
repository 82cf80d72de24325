import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { chromiumOptions } from '../tools/chromium';
import { servePage } from '../tools/servePage';
import { runEngine } from './runEngine';

const Calls = v.array(
  v.object({
    id: v.union([v.string(), v.number()]),
    op: v.picklist(['probe', 'convert', 'resize', 'compress']),
    file: v.string(),
    options: v.optional(v.looseObject({}), {}),
  }),
);

async function main([callsFile, outDir]: string[]) {
  if (!callsFile || !outDir) {
    throw new Error('Usage: npm run engine -- CALLS.json OUT_DIR');
  }
  const calls = v.parse(Calls, JSON.parse(await readFile(callsFile, 'utf8')));
  await mkdir(outDir, { recursive: true });
  const server = await servePage('dev/engine');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await page.goto(server.url);

  const results = [];
  for (const [index, { id, op, file: source, options }] of calls.entries()) {
    if (!existsSync(source)) {
      results.push({ id, ms: 0, error: 'SOURCE_MISSING' });
      continue;
    }
    const { answer, ms, file } = await runEngine(page, op, source, options);
    const name = `${index}.${answer.format}`;
    await (file && writeFile(path.join(outDir, name), file));
    results.push({ id, ms, ...answer, file: file && name });
  }
  await writeFile(
    path.join(outDir, 'results.json'),
    JSON.stringify(results, null, 2),
  );
  await browser.close();
  await server.close();
}

void main(process.argv.slice(2));
