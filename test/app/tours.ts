import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import {
  CANYON,
  LAKE_HEIC,
  LOGO,
  SCAN,
  SCREENSHOT,
  SUNSET,
} from '../support/samples';
import type { AppDriver, Picked } from './AppDriver';

interface Tour {
  switches?: string;
  walk(app: AppDriver, stopAt: (state: string) => Promise<void>): Promise<void>;
}

const CUT_OFF: Picked = [
  'half-downloaded.jpg',
  readFileSync(CANYON).subarray(0, 90_000),
];
const LONG_NAME: Picked = [
  `${'Tenancy agreement, signed and witnessed '.repeat(3)}p1.jpg`,
  readFileSync(SCAN),
];

/** Between them these visit every screen and state, for the screenshots and the accessibility checks. */
export const TOURS: Record<string, Tour> = {
  'first launch': {
    async walk(app, stopAt) {
      await stopAt('home-empty');
      await app.tap('History');
      await stopAt('history-empty');
      await app.tap('Back');
      await app.tap('Settings');
      await stopAt('settings');
      await app.tap(/^Privacy/);
      await stopAt('privacy');
      await app.tap('Back');
      await app.tap('Open-source licences');
      await app.page.getByRole('button', { expanded: false }).nth(1).click();
      await stopAt('licences');
      await app.tap('Back');
      await app.tap(/^Language/);
      await app.choose('Français');
      await stopAt('language');
      await app.tap('Retour');
      await stopAt('settings-french');
    },
  },

  convert: {
    switches: 'photos=denied',
    async walk(app, stopAt) {
      await app.tap(/^Convert/);
      await stopAt('picker-denied');
      await app.add([LOGO], 'Files');
      await app.tap('Next');
      await stopAt('convert');
      await app.choose('ICO');
      await app.choose('Transparent');
      await stopAt('convert-ico');
      await app.tap('Convert');
      await app.sees('Converted to ICO');
      await stopAt('result-ico');
      await app.tap('Save to gallery');
      await stopAt('result-denied');
    },
  },

  resize: {
    async walk(app, stopAt) {
      await app.prepare('Resize', [CANYON, LOGO]);
      await app.choose('Instagram story');
      await stopAt('resize');
      await app.tap('Next image');
      await app.choose('Custom');
      await app.field('Width').fill('2400');
      await app.field('Height').fill('9000');
      await stopAt('resize-custom');
      await app.tap('Next image');
      for (const choice of [
        'Web',
        'PWA icons',
        'Contain',
        'PNG',
        'Colour',
        'Cream',
      ]) {
        await app.choose(choice);
      }
      await stopAt('resize-colour');
      await app.choose('Transparent');
      await app.choose('Web');
      await stopAt('resize-contain');
      await app.tap('Resize');
      await app.sees('4 icons ready');
      await stopAt('result-icons');
    },
  },

  compress: {
    async walk(app, stopAt) {
      await app.tap(/^Compress/);
      await stopAt('picker-empty');
      await app.add([SUNSET, CANYON, SCAN, LAKE_HEIC]);
      await stopAt('picker');
      await app.tap('Next');
      await app.choose('Web & Blog');
      await app.sees(/smaller$/);
      await stopAt('compress-web');
      await app.choose('Messaging');
      await app.sees(/^This limit is tight/);
      await stopAt('compress');
      const openGate = await app.gateItemsFrom(2);
      await app.tap('Compress');
      await app.sees('2 of 4 done');
      await stopAt('progress');
      await openGate();
      await app.tap(/^canyon-compress/);
      await stopAt('result');
      await app.save('Save all to gallery', 4);
      await app.sees('4 images saved to gallery');
      await stopAt('result-saved');
      await app.tap(/^scan-compress/);
      await app.tap('Compare');
      await stopAt('compare');
      await app.tap('Zoom in');
      await app.tap('Zoom in');
      await app.page.getByTestId('detail').first().waitFor();
      await stopAt('compare-zoomed');
    },
  },

  trouble: {
    switches: 'heic=off',
    async walk(app, stopAt) {
      await app.tap(/^Compress/);
      await app.add(Array(52).fill(LOGO));
      await stopAt('picker-full');
      await app.tap('Back');
      await app.tap(/^Compress/);
      await app.add([SCREENSHOT, CUT_OFF, LAKE_HEIC, LONG_NAME, LOGO]);
      await app.sees("This device can't read HEIC files.");
      await stopAt('picker-unreadable');
      await app.tap('Next');
      await app.choose('Custom');
      await app.field('Size limit').fill('100');
      await app.sees(/^Still over the target/);
      await stopAt('compress-custom');
      await app.tap('Compress');
      await app.button('Switch to WebP').scrollIntoViewIfNeeded();
      await stopAt('result-partial');
      await app.text('Already optimised').scrollIntoViewIfNeeded();
      await stopAt('result-partial-end');
    },
  },

  history: {
    async walk(app, stopAt) {
      await app.page.clock.setSystemTime(Date.now() - 24 * 3600 * 1000);
      await app.run('Convert', [LOGO]);
      await app.tap('Done');
      await settled(app);
      await app.purgeCache();
      await app.run('Convert', [SCREENSHOT, CUT_OFF]);
      await app.tap('Done');
      await app.page.clock.setSystemTime(Date.now());
      await app.run('Resize', [CANYON]);
      await app.tap('Done');
      await app.run('Compress', [SUNSET, SCAN]);
      await app.tap('Done');
      await stopAt('home');
      await app.tap('History');
      await app.sees('Files gone');
      await stopAt('history');
      await app.drag(app.text('Compress · 2 images'), -110);
      await stopAt('history-swiped');
      await app.tap('Delete Compress · 2 images');
      await stopAt('history-unsaved');
      await app.tap('Cancel');
      await app.text('Files gone').click();
      await app.sees('These files are gone');
      await stopAt('result-gone');
      await app.tap('Done');
      await app.page.evaluate(() => {
        // The error is on purpose, and so is not the console's business.
        console.error = () => {};
        window.services.device.languages = null;
      });
      await app.tap('Settings');
      await app.sees("This screen couldn't be shown");
      await stopAt('crash');
    },
  },
};

/** Waits until the pictures are decoded and nothing moves. */
export async function settled(app: AppDriver) {
  let before: Buffer;
  await expect
    .poll(
      async () => {
        const now = await app.page.screenshot();
        const isStill =
          before?.equals(now) &&
          (await app.page.evaluate(() => window.previewsUnderWay === 0));
        before = now;
        return isStill;
      },
      { intervals: [60] },
    )
    .toBe(true);
}
