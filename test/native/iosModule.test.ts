import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { SgNode } from '@ast-grep/napi';
import modulePackage from '../../modules/imaging/package.json';
import { ERROR_CODES } from '../../src/engine/errors';
import { generateSpecs } from './codegen';
import { parseSource } from './syntax';

const ROOT = path.join(__dirname, '../..');
const MODULE = 'modules/imaging';
const PODSPEC = `${MODULE}/SnugshotImaging.podspec`;

/** The Objective-C type that each Swift type is exposed as. */
const BRIDGED_TYPES: Record<string, string> = {
  Void: 'void',
  Double: 'double',
  String: 'NSString *',
  NSNumber: 'NSNumber *',
  '[Double]': 'NSArray *',
  '[[String: Any]]': 'NSArray *',
  '@escaping Resolve': 'RCTPromiseResolveBlock',
  '@escaping Reject': 'RCTPromiseRejectBlock',
};

const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');

const swiftFilesIn = (folder: string) =>
  readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.swift'))
    .map(file => `${folder}/${file}`);

/** The instance methods that Objective-C source declares or defines. */
function objcMethods(source: string) {
  const method = /^- \((.+?)\)(\w[^;{]*)(?:;|\{\n([^]*?)^\})/gm;
  return [...source.matchAll(method)].map(([, returns, head, body = '']) => {
    const parts = [...head.matchAll(/(\w+:)\s*\((.+?)\)(\w+)/g)];
    return {
      selector: parts.map(([, label]) => label).join('') || head.trim(),
      returns,
      types: parts.map(([, , type]) => type),
      names: parts.map(([, , , name]) => name),
      body: body.trim().replace(/\s+/g, ' '),
    };
  });
}

/** The name in a declaration's `@objc(…)`, provided it is public as well. */
function exposedName(declaration: SgNode): string | undefined {
  const modifiers = declaration.children().find(node => node.is('modifiers'));
  return modifiers?.text().match(/@objc\((.+)\)\s+public\b/)?.[1];
}

/** The methods that reach the adapter through the generated Swift header. */
function exposedMethods(file: string) {
  const { tree } = parseSource('swift', read(file));
  return tree.findAll({ rule: { kind: 'class_declaration' } }).flatMap(owner =>
    owner
      .findAll({ rule: { kind: 'function_declaration' } })
      .filter(exposedName)
      .map(method => {
        const parts = method.children();
        const parameters = parts
          .filter(node => node.is('parameter'))
          .map(node => node.text().match(/(\w+): (.+)/) ?? []);
        const result = parts.find(node => node.text() === '->')?.next();
        return {
          owner: exposedName(owner),
          selector: exposedName(method),
          returns: BRIDGED_TYPES[result?.text() ?? 'Void'],
          types: parameters.map(([, , type]) => BRIDGED_TYPES[type]),
          names: parameters.map(([, name]) => name),
        };
      }),
  );
}

const selectorsOf = (methods: { selector?: string }[]) =>
  methods.map(method => method.selector).sort();

const specSource = read(`${MODULE}/specs/NativeImaging.ts`);
const adapterSource = read(`${MODULE}/ios/Bridge/SnugshotImagingModule.mm`);
const forwarders = objcMethods(adapterSource).filter(
  ({ selector }) => !['init', 'getTurboModule:'].includes(selector),
);

describe('the pod', () => {
  it('is autolinked', () => {
    const config = execFileSync(
      process.execPath,
      [require.resolve('react-native/cli.js'), 'config', '--platform', 'ios'],
      { cwd: ROOT, encoding: 'utf8' },
    );

    expect(JSON.parse(config).dependencies[modulePackage.name]).toMatchObject({
      platforms: { ios: { podspecPath: path.join(ROOT, PODSPEC) } },
    });
  });

  it('has the name under which the adapter imports its Swift', () => {
    const [, name] = read(PODSPEC).match(/s\.name += '(\w+)'/) ?? [];

    expect(adapterSource).toContain(`#import <${name}/${name}-Swift.h>`);
    expect(adapterSource).toContain(`#import "${name}-Swift.h"`);
  });
});

describe('the Objective-C++ adapter', () => {
  const { objcHeader } = generateSpecs();
  const [, protocolName, protocolBody] =
    objcHeader.match(/@protocol (\w+)([^]*?)@end/) ?? [];
  const required = objcMethods(protocolBody);

  it('is the class that React Native loads for the spec', () => {
    const { name, ios } = modulePackage.codegenConfig;
    const [[moduleName, className]] = Object.entries(ios.modulesProvider);

    expect(specSource).toContain(`getEnforcing<Spec>('${moduleName}')`);
    expect(adapterSource).toContain(`return @"${moduleName}";`);
    expect(adapterSource).toContain(`#import <${name}/${name}.h>`);
    expect(adapterSource).toContain(
      `@interface ${className} : NSObject <${protocolName},`,
    );
    expect(adapterSource).toContain(`::${protocolName}JSI>(params)`);
  });

  it("has the generated protocol's methods, invalidate, and no others", () => {
    expect(selectorsOf(forwarders)).toEqual(
      selectorsOf([...required, { selector: 'invalidate' }]),
    );
  });

  it.each(required)('declares $selector as generated', method => {
    expect(forwarders).toContainEqual({ ...method, body: expect.any(String) });
  });
});

describe('the Swift behind it', () => {
  const files = swiftFilesIn(`${MODULE}/ios`);
  const exposed = files.flatMap(exposedMethods);

  it.each(forwarders)('receives $selector unchanged', ({ body, ...method }) => {
    const [, receiver] = body.match(/\[(_\w+) /) ?? [];
    const [, owner] =
      adapterSource.match(`${receiver} = \\[(\\w+) new\\];`) ?? [];
    const labels = method.selector.split(':');
    const message =
      method.names.map((name, at) => `${labels[at]}:${name}`).join(' ') ||
      method.selector;
    const verb = method.returns === 'void' ? '' : 'return ';

    expect(body).toBe(`${verb}[${receiver} ${message}];`);
    expect(adapterSource).toContain(`${owner} *${receiver};`);
    expect(exposed).toContainEqual({ ...method, owner });
  });

  it('exposes nothing that the adapter does not call', () => {
    expect(selectorsOf(exposed)).toEqual(selectorsOf(forwarders));
  });

  it('has the error codes that the spec names, all known to the engine', () => {
    const codes = read(`${MODULE}/ios/ImagingError.swift`).match(
      /(?<=case \w+ = ")\w+/g,
    );

    expect(new Set(codes)).toEqual(
      new Set(ERROR_CODES.filter(code => specSource.includes(code))),
    );
  });

  it.each([...files, ...swiftFilesIn('ios/Snugshot')])('%s parses', file => {
    expect(parseSource('swift', read(file)).errors).toEqual([]);
  });
});
