import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MODULE = path.join(__dirname, '../../modules/imaging/android');
const KOTLIN = path.dirname(require.resolve('kotlin-compiler/package.json'));
const SDK_IMPORT = /^import (android|androidx|com\.facebook)\./m;

const jar = (name: string) => path.join(KOTLIN, 'lib', `${name}.jar`);

const kotlinFilesIn = (folder: string) =>
  readdirSync(path.join(MODULE, folder), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.kt'))
    .map(file => path.join(MODULE, folder, file));

function java(...args: string[]): void {
  const { error, status } = spawnSync('java', args, { stdio: 'inherit' });
  if (error) {
    console.error(`These tests need JDK 17 or later: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}

const sources = kotlinFilesIn('src/main').filter(
  file => !SDK_IMPORT.test(readFileSync(file, 'utf8')),
);
const tests = kotlinFilesIn('jvmTests');
const suites = tests
  .map(file => path.basename(file, '.kt'))
  .filter(name => name.endsWith('Test'));
const libraries = [jar('kotlin-stdlib'), jar('kotlin-test')];

const scratch = mkdtempSync(path.join(tmpdir(), 'snugshot-kotlin-'));
const classes = path.join(scratch, 'classes');
process.on('exit', () => rmSync(scratch, { recursive: true }));

java(
  ...['-jar', jar('kotlin-compiler'), '-no-stdlib', '-Werror'],
  // The app's Kotlin version, and the Java library nearest to Android 7's.
  ...['-language-version', '2.1', '-api-version', '2.1', '-Xjdk-release=8'],
  '-Xsuppress-version-warnings',
  ...['-classpath', libraries.join(path.delimiter), '-d', classes],
  ...sources,
  ...tests,
);

java(
  `-Djava.io.tmpdir=${scratch}`,
  ...['-classpath', [classes, ...libraries].join(path.delimiter)],
  'app.snugshot.imaging.HarnessKt',
  ...suites,
);
