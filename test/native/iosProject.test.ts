import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';
import app from '../../app.json';

const FONTS = '../src/assets/fonts';
const ASSETS = 'Snugshot/Images.xcassets';
const LANGUAGES = ['en', 'es', 'fr'];

/** The fields of the project's objects that are read here. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  knownRegions?: string[];
  buildSettings?: Record<string, unknown>;
}

// Paths are relative to ios/, as the project's own are.
const locate = (file: string) => path.join(__dirname, '../../ios', file);
const text = (file: string) => readFileSync(locate(file), 'utf8');
const entriesOf = (folder: string, pattern: RegExp) =>
  readdirSync(locate(folder))
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);
const captures = (source: string, pattern: RegExp) =>
  [...source.matchAll(pattern)].map(([, captured]) => captured);

const projectSource = text('Snugshot.xcodeproj/project.pbxproj');
const objects = parseProject(projectSource).objects as Record<
  string,
  ProjectObject
>;
const objectsOf = (isa: string) =>
  Object.values(objects).filter(object => object.isa === isa);

function pathsUnder(id: string): string[] {
  const { fileRef, children, path: file = '' } = objects[id];
  return fileRef
    ? pathsUnder(fileRef)
    : (children?.flatMap(pathsUnder) ?? [file]);
}

const builtIn = (phase: string) =>
  objectsOf(phase)
    .flatMap(({ files = [] }) => files.flatMap(pathsUnder))
    .sort();

const info = plist.parse(text('Snugshot/Info.plist'));
const fonts = entriesOf(FONTS, /\.ttf$/);
const stringsFile = (language: string) =>
  `Snugshot/${language}.lproj/InfoPlist.strings`;
const SCHEME = 'Snugshot.xcodeproj/xcshareddata/xcschemes/Snugshot.xcscheme';
const LAUNCH_SCREEN = `Snugshot/${info.UILaunchStoryboardName}.storyboard`;

it.each([
  'ExportOptions.plist',
  'Snugshot/Info.plist',
  'Snugshot/PrivacyInfo.xcprivacy',
  LAUNCH_SCREEN,
  SCHEME,
])('%s is well-formed', file => {
  expect(XMLValidator.validate(text(file))).toBe(true);
});

describe('the Xcode project', () => {
  it('defines every object that it or its scheme refers to', () => {
    const ids = captures(projectSource + text(SCHEME), /\b([0-9A-F]{24})\b/g);

    expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
  });

  it("compiles exactly the app's Swift files", () => {
    expect(builtIn('PBXSourcesBuildPhase')).toEqual(
      entriesOf('Snugshot', /\.swift$/).sort(),
    );
  });

  it('bundles every resource, and none that is missing', () => {
    const bundled = builtIn('PBXResourcesBuildPhase');

    expect(bundled).toEqual(
      [
        ASSETS,
        LAUNCH_SCREEN,
        'Snugshot/PrivacyInfo.xcprivacy',
        ...fonts,
        ...LANGUAGES.map(stringsFile),
      ].sort(),
    );
    expect(bundled.filter(file => !existsSync(locate(file)))).toEqual([]);
  });

  it.each(['Debug', 'Release'])("gives %s the app's identity", name => {
    const configuration = objectsOf('XCBuildConfiguration').find(
      object => object.name === name && object.buildSettings?.PRODUCT_NAME,
    );

    expect(configuration?.buildSettings).toMatchObject({
      ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
      DEVELOPMENT_TEAM: '$(SNUGSHOT_APPLE_TEAM)',
      INFOPLIST_FILE: 'Snugshot/Info.plist',
      MARKETING_VERSION: app.version,
      PRODUCT_BUNDLE_IDENTIFIER: 'app.snugshot',
      PRODUCT_NAME: app.name,
    });
  });
});

describe('Info.plist', () => {
  it('names the app and its fonts', () => {
    expect(info.CFBundleDisplayName).toBe(app.displayName);
    expect(new Set(info.UIAppFonts)).toEqual(
      new Set(fonts.map(font => path.basename(font))),
    );
  });

  it('names a scene delegate that starts the app', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, className] = scene.UISceneDelegateClassName.split(
      '$(PRODUCT_MODULE_NAME).',
    );
    const source = text(`Snugshot/${className}.swift`);

    expect(source).toContain(`class ${className}:`);
    expect(source).toContain(`withModuleName: "${app.name}"`);
  });

  it.each(LANGUAGES)('has every permission text in %s', language => {
    const strings = text(stringsFile(language));

    expect(captures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
    expect(objectsOf('PBXProject')[0].knownRegions).toContain(language);
  });
});

it('declares no tracking and no collected data in the privacy manifest', () => {
  expect(plist.parse(text('Snugshot/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it("patches the collected photos out of the photo picker's privacy manifest", () => {
  const manifest =
    '../node_modules/react-native-image-picker/ios/PrivacyInfo.xcprivacy';

  expect(plist.parse(text(manifest)).NSPrivacyCollectedDataTypes).toEqual([]);
});

describe('the asset catalogue', () => {
  const sets = entriesOf(ASSETS, /set$/);

  it.each(sets)('%s lists exactly its own pictures', set => {
    const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
      text(`${set}/Contents.json`),
    );

    expect(
      images.flatMap(({ filename }) => (filename ? `${set}/${filename}` : [])),
    ).toEqual(entriesOf(set, /\.png$/).sort());
  });

  it('holds the icon and what the launch screen and the root view ask for', () => {
    const users = text(LAUNCH_SCREEN) + text('Snugshot/SceneDelegate.swift');
    const pictures = captures(users, / image="(\w+)"/g);
    const colours = captures(
      users,
      /(?:<color .*name=|UIColor\(named: )"(\w+)"/g,
    );

    expect(new Set(sets.map(set => path.basename(set)))).toEqual(
      new Set([
        'AppIcon.appiconset',
        ...pictures.map(name => `${name}.imageset`),
        ...colours.map(name => `${name}.colorset`),
      ]),
    );
  });

  it('has an icon that the App Store takes', async () => {
    const icon = sharp(locate(`${ASSETS}/AppIcon.appiconset/AppIcon.png`));

    expect(await icon.metadata()).toMatchObject({
      format: 'png',
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
