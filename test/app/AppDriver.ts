import type { Locator, Page } from '@playwright/test';
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { testServing } from '../support/servedPage';

/** A file's path, or a name and its bytes. */
export type Picked = string | [name: string, bytes: Buffer];

/** Uses the app in the browser as a person would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open(switches = '') {
    await this.page.goto(`/?${switches}`);
    await this.sees('Snugshot');
  }

  button = (name: string | RegExp) =>
    this.page.getByRole('button', { name, exact: true });
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });
  field = (name: string) => this.page.getByRole('textbox', { name });

  tap = (name: string | RegExp) => this.button(name).last().click();
  choose = (name: string) =>
    this.page
      .getByRole('radio', { name: new RegExp(`^${name}\\b`) })
      .first()
      .click();
  sees = (text: string | RegExp) =>
    expect(this.text(text).first()).toBeVisible();

  async add(files: Picked[], source = 'Photos') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(new RegExp(`^${source}`));
    await (
      await chooser
    ).setFiles(
      files
        .map(file =>
          typeof file === 'string'
            ? [path.basename(file), readFileSync(file)]
            : file,
        )
        .map(([name, buffer]) => ({
          name,
          buffer,
          mimeType: 'application/octet-stream',
        })),
    );
  }

  /** From Home to the tool's own screen. */
  async prepare(tool: string, files: Picked[]) {
    await this.page.getByRole('button', { name: tool }).first().click();
    await this.add(files);
    await this.tap('Next');
  }

  /** From Home to Result, choosing these options on the way. */
  async run(tool: string, files: Picked[], ...choices: string[]) {
    await this.prepare(tool, files);
    for (const choice of choices) {
      await this.choose(choice);
    }
    await this.tap(tool);
    await this.button('Done').waitFor();
  }

  /** Taps a button and returns the files that the browser was handed. */
  async save(button: string, count = 1) {
    const downloads = [];
    const collect = download => downloads.push(download);
    this.page.on('download', collect);
    await this.tap(button);
    await expect.poll(() => downloads.length).toBe(count);
    this.page.off('download', collect);
    return Promise.all(
      downloads.map(async download => ({
        name: download.suggestedFilename(),
        path: await download.path(),
        bytes: readFileSync(await download.path()),
      })),
    );
  }

  async drag(target: Locator, right: number, down = 0) {
    const box = await target.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + right, y + down, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Holds back a Compress job's items from this place on. Returns what lets them go. */
  async gateItemsFrom(place: number) {
    await this.page.evaluate(first => {
      const { engine } = window.services;
      const { compress } = engine;
      const opened = new Promise(resolve => (window.openGate = resolve));
      window.gated = [];
      engine.compress = (source, options) => {
        if (
          !source.startsWith('jobs/') ||
          Number(source.split('/').pop()) < first
        ) {
          return compress(source, options);
        }
        window.gated.push(opened.then(() => compress(source, options)));
        return window.gated.at(-1);
      };
    }, place);
    return () =>
      this.page.evaluate(async () => {
        window.openGate();
        await Promise.all(window.gated);
      });
  }

  cachedFiles = (folder = '') =>
    this.page.evaluate(
      async within =>
        (await window.services.files.list(within)).map(file => file.path),
      folder,
    );

  purgeCache = () => this.page.evaluate(() => window.services.files.remove(''));

  stored = (key: string) =>
    this.page.evaluate(name => JSON.parse(localStorage.getItem(name)), key);
}

/** Gives each test the app, and fails it on any error in the console. */
export const test = testServing('dev/browser').extend<{ app: AppDriver }>({
  async app({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await page.addInitScript(() => {
      window.previewsUnderWay = 0;
      window.adjustServices = services => {
        window.services = services;
        const { previewDecode } = services.engine;
        services.engine.previewDecode = (...args) => {
          window.previewsUnderWay++;
          return previewDecode(...args).finally(
            () => window.previewsUnderWay--,
          );
        };
      };
    });
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});
