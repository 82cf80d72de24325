import { execFile } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_MEGABYTES = 3.5;

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = promisify(execFile);

/**
 * Bundles as Gradle and Xcode do for a release. `sources` is every file that
 * went in, relative to the project.
 */
export async function bundleRelease(
  platform: Platform,
  folder: string,
  entry = 'index.js',
) {
  const file = path.join(folder, `${platform}.bundle`);
  await run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    '--dev=false',
    '--minify=false',
  ]);
  const map: { sources: string[] } = JSON.parse(
    await readFile(`${file}.map`, 'utf8'),
  );
  const sources = map.sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  return { file, sources };
}

/** Every file in either phone's release bundle. */
export async function shippedSources(folder: string): Promise<string[]> {
  const bundles = await Promise.all(
    PLATFORMS.map(platform => bundleRelease(platform, folder)),
  );
  return [...new Set(bundles.flatMap(({ sources }) => sources))];
}

async function compileRelease(platform: Platform) {
  const { file } = await bundleRelease(platform, 'build');
  const bytecode = `build/${platform}.hbc`;
  await run(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, file],
  );

  const megabytes = (await stat(bytecode)).size / 2 ** 20;
  console.log(`${bytecode}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_MEGABYTES) {
    console.error(`${bytecode} is over its budget of ${MAX_MEGABYTES} MB.`);
    process.exitCode = 1;
  }
}

if (require.main === module) {
  void Promise.all(PLATFORMS.map(compileRelease));
}
