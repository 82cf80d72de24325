/** @jest-environment node */
import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies, devDependencies } from '../../package.json';
import { sourceFile, sourcesUnder } from './sourceFiles';

const MAIN = 'android/app/src/main/AndroidManifest.xml';
const RELEASE = 'android/app/src/release/AndroidManifest.xml';
const RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';
const A_LIBRARY =
  'node_modules/react-native-haptic-feedback/android/src/main/AndroidManifest.xml';

const INTERNET = 'android.permission.INTERNET';
const ALLOWED = [
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE up to API 28',
];
const NO_BACKUP = {
  allowBackup: 'false',
  fullBackupContent: 'false',
  dataExtractionRules: '@xml/data_extraction_rules',
};
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Each file's text by its path. */
type Project = Record<string, string>;
type Attributes = Record<string, string | undefined>;

// Autolinking takes development dependencies too.
const manifests = Object.keys({ ...dependencies, ...devDependencies })
  .map(name => `node_modules/${name}/android/src`)
  .filter(existsSync)
  .concat(
    'node_modules/react-native/ReactAndroid/src',
    'modules/imaging/android/src',
    'android/app/src',
  )
  .flatMap(folder =>
    sourcesUnder(folder, /(?<!debug)\/AndroidManifest\w*\.xml$/),
  );

const PROJECT: Project = Object.fromEntries(
  [...manifests, sourceFile(RULES)].map(({ file, text }) => [file, text]),
);

const parseXml = (text = '') =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(text);

const permissionsIn = (manifest?: string) =>
  Object.entries<Attributes | Attributes[]>(parseXml(manifest).manifest ?? {})
    .filter(([tag]) => tag.startsWith('uses-permission'))
    .flatMap<Attributes>(([, oneOrMany]) => oneOrMany);

function permissionBreaches(project: Project): string[] {
  const removed = permissionsIn(project[RELEASE])
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  // A library from Maven, whose manifest is not here, may ask for the network.
  return [{ name: INTERNET }, ...Object.values(project).flatMap(permissionsIn)]
    .filter(({ name }) => !removed.includes(name))
    .map(({ name, maxSdkVersion }: Attributes) =>
      maxSdkVersion ? `${name} up to API ${maxSdkVersion}` : `${name}`,
    )
    .filter(permission => !ALLOWED.includes(permission));
}

function backupBreaches(project: Project): string[] {
  const application: Attributes = {
    ...parseXml(project[MAIN]).manifest.application,
    ...parseXml(project[RELEASE]).manifest.application,
  };
  const rules = parseXml(project[RULES])['data-extraction-rules'];
  const isExcluded = (route: string, domain: string) =>
    [rules[route]?.exclude ?? []]
      .flat()
      .some((rule: Attributes) => rule.domain === domain && rule.path === '.');

  return [
    ...Object.entries(NO_BACKUP)
      .filter(([setting, value]) => application[setting] !== value)
      .map(([setting]) => setting),
    ...['cloud-backup', 'device-transfer'].filter(
      route => !DOMAINS.every(domain => isExcluded(route, domain)),
    ),
  ];
}

const planted = (file: string, from: string | RegExp, to: string): Project => ({
  ...PROJECT,
  [file]: PROJECT[file]!.replace(from, to),
});

describe('an Android release', () => {
  it('has no network permission, and none outside the short list', () => {
    expect(permissionBreaches(PROJECT)).toEqual([]);
  });

  it.each([
    ['INTERNET', planted(RELEASE, /<uses-permission.*?>/s, '')],
    ['CAMERA', planted(A_LIBRARY, 'VIBRATE', 'CAMERA')],
    ['WRITE_EXTERNAL_STORAGE', planted(MAIN, 'android:maxSdkVersion="28"', '')],
  ])('would be caught with %s', (name, project) => {
    expect(permissionBreaches(project)).toContain(`android.permission.${name}`);
  });

  it('allows no backup and no transfer to another phone', () => {
    expect(backupBreaches(PROJECT)).toEqual([]);
  });

  it.each([
    ['allowBackup', planted(MAIN, 'allowBackup="false"', 'allowBackup="true"')],
    ['dataExtractionRules', planted(MAIN, /android:dataExtractionRules.*/, '')],
    ['cloud-backup', planted(RULES, /<exclude domain="database".*/, '')],
    ['device-transfer', planted(RULES, /<device-transfer>.*-transfer>/s, '')],
  ])('would be caught with a loosened %s', (name, project) => {
    expect(backupBreaches(project)).toEqual([name]);
  });
});
