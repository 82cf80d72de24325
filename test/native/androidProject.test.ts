/** @jest-environment node */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import app from '../../app.json';

const HOST = 'android/app';
const MODULE = 'modules/imaging/android';

const files = [HOST, MODULE].flatMap(project =>
  readdirSync(`${project}/src`, { recursive: true }).map(
    file => `${project}/src/${file}`,
  ),
);
const xmlFiles = files.filter(file => file.endsWith('.xml'));
const kotlinFiles = files.filter(file => file.endsWith('.kt'));

const read = (file: string) => readFileSync(file, 'utf8');

const matchesIn = (sources: string[], pattern: RegExp) =>
  sources.flatMap(file => [...read(file).matchAll(pattern)]);

const readXml = (file: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(file));

const applicationOf = (project: string) =>
  readXml(`${project}/src/main/AndroidManifest.xml`).manifest.application;

/** The resources that a file defines for every device, such as `color/page`. */
function resourcesOf(file: string): string[] {
  if (/\/res\/values\/.+\.xml$/.test(file)) {
    const values: Record<string, { name: string }[]> = readXml(file).resources;
    return Object.entries(values).flatMap(([type, oneOrMany]) =>
      [oneOrMany].flat().map(({ name }) => `${type}/${name}`),
    );
  }
  const [, type, name] = file.match(/\/res\/(\w+)(?:-\w+dpi)?\/(\w+)\./) ?? [];
  return name ? [`${type}/${name}`] : [];
}

describe('the Android project', () => {
  it.each(xmlFiles)('%s parses', file => {
    expect(XMLValidator.validate(read(file))).toBe(true);
  });

  it('names only resources that exist', () => {
    const defined = new Set(files.flatMap(resourcesOf));
    const named = [
      ...matchesIn(xmlFiles, /[">]@(\w+)\/([\w.]+)/g),
      ...matchesIn(kotlinFiles, /\bR\.(\w+)\.(\w+)/g),
    ].map(([, type, name]) => `${type}/${name}`);

    expect(named).toContain('mipmap/ic_launcher');
    expect(named.filter(resource => !defined.has(resource))).toEqual([]);
  });

  it.each([
    [applicationOf(HOST).name, HOST],
    [applicationOf(HOST).activity.name, HOST],
    [applicationOf(MODULE).provider.name, MODULE],
  ])('has the public class %s that its manifest names', (name, project) => {
    const parts = name.replace(/^\./, 'app.snugshot.').split('.');
    const source = read(`${project}/src/main/java/${parts.join('/')}.kt`);

    expect(source).toContain(`package ${parts.slice(0, -1).join('.')}\n`);
    expect(source).toContain(`\nclass ${parts.at(-1)} `);
  });

  it('names only files that exist in its build script', () => {
    const named = matchesIn(
      [`${HOST}/build.gradle`],
      /\b(?:file|srcDir)\("(.+?)"\)/g,
    ).map(([, file = '']) => path.posix.join(HOST, file));

    expect(named).toContain('src/assets');
    expect(named.filter(file => !existsSync(file))).toEqual([]);
  });

  it('takes its names from app.json', () => {
    const { resources } = readXml(`${HOST}/src/main/res/values/strings.xml`);
    const activity = read(`${HOST}/src/main/java/app/snugshot/MainActivity.kt`);

    expect(resources.string['#text']).toBe(app.displayName);
    expect(activity).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
  });

  it('lends other apps nothing but outputs', () => {
    const { provider } = applicationOf(MODULE);
    const resource = provider['meta-data'].resource.replace('@', '');

    expect(provider.exported).toBe('false');
    expect(readXml(`${MODULE}/src/main/res/${resource}.xml`).paths).toEqual({
      'cache-path': { name: 'outputs', path: 'snugshot/outputs/' },
    });
  });
});
