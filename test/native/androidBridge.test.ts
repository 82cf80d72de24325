/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { SgNode } from '@ast-grep/napi';
import { codegenConfig } from '../../modules/imaging/package.json';
import { ERROR_CODES } from '../../src/engine/errors';
import { generateSpecs } from './codegen';
import { parseSource } from './syntax';

const HOST = 'android/app/src/main/java';
const MODULE = 'modules/imaging/android/src/main/java/app/snugshot/imaging';
const KOTLIN_TYPES: Record<string, string> = { double: 'Double', void: 'Unit' };

const kotlinFiles = [HOST, MODULE].flatMap(folder =>
  readdirSync(folder, { recursive: true })
    .map(file => `${folder}/${file}`)
    .filter(file => file.endsWith('.kt')),
);

const read = (file: string) => readFileSync(file, 'utf8');
const parseKotlin = (file: string) => parseSource('kotlin', read(file));

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const child = (node: SgNode, ...kinds: string[]) =>
  node.children().find(each => kinds.some(kind => each.kind() === kind));

/** The abstract methods, spelled as Kotlin would. */
function generatedSignatures(javaSpec: string): string[] {
  const inKotlin = (type: string) => KOTLIN_TYPES[type] ?? type;
  return [...javaSpec.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)].map(
    ([, result = '', name, javaParameters = '']) => {
      const parameters = javaParameters.replace(
        /(\w+) (\w+)/g,
        (_, type, parameter) => `${parameter}: ${inKotlin(type)}`,
      );
      return `${name}(${parameters}): ${inKotlin(result)}`;
    },
  );
}

function overriddenSignatures(tree: SgNode): string[] {
  return tree
    .findAll({ rule: { kind: 'function_declaration', regex: '^override ' } })
    .map(method => {
      const name = child(method, 'simple_identifier')?.text();
      const parameters = method
        .findAll({ rule: { kind: 'parameter' } })
        .map(parameter => parameter.text());
      const result = child(method, 'user_type', 'nullable_type')?.text();
      return `${name}(${parameters.join(', ')}): ${result ?? 'Unit'}`;
    });
}

/** What another package can import from the file. */
function exportedNames(file: string): string[] {
  const [packageName] = captures(read(file), /^package (.+)/gm);
  return parseKotlin(file)
    .tree.children()
    .filter(node => !child(node, 'modifiers')?.text().includes('private'))
    .map(node => child(node, 'variable_declaration') ?? node)
    .flatMap(node => child(node, 'type_identifier', 'simple_identifier') ?? [])
    .map(name => `${packageName}.${name.text()}`);
}

describe('the Kotlin sources', () => {
  it.each(kotlinFiles)('%s parses', file => {
    expect(parseKotlin(file).errors).toEqual([]);
  });

  it('import from one another only what is declared', () => {
    const declared = new Set<unknown>(kotlinFiles.flatMap(exportedNames));
    const imported = kotlinFiles.flatMap(file =>
      captures(read(file), /^import (app\.snugshot\..+)/gm),
    );

    expect(imported).not.toEqual([]);
    expect(imported.filter(name => !declared.has(name))).toEqual([]);
  });
});

describe('the Android module', () => {
  it('overrides exactly the methods that codegen generates', () => {
    const lifecycle = ['initialize(): Unit', 'invalidate(): Unit'];
    const generated = generatedSignatures(generateSpecs().javaSpec);
    const { tree } = parseKotlin(`${MODULE}/ImagingModule.kt`);

    expect(overriddenSignatures(tree).sort()).toEqual(
      [...generated, ...lifecycle].sort(),
    );
  });

  it('is autolinked', () => {
    const config = execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config', '--platform=android'],
      { encoding: 'utf8' },
    );
    const { platforms } = JSON.parse(config).dependencies['snugshot-imaging'];

    expect(platforms.android).toMatchObject({
      sourceDir: path.resolve('modules/imaging/android'),
      packageImportPath: 'import app.snugshot.imaging.ImagingPackage;',
      packageInstance: 'new ImagingPackage()',
      libraryName: codegenConfig.name,
    });
  });

  it('rejects only with codes that TypeScript knows', () => {
    const declared = parseKotlin(`${MODULE}/calls/ErrorCode.kt`)
      .tree.findAll({ rule: { kind: 'enum_entry' } })
      .map(entry => entry.text());
    const used = kotlinFiles.flatMap(file =>
      captures(read(file), /\bErrorCode\.(\w+)/g),
    );

    expect(new Set(used)).toEqual(new Set(declared));
    expect(ERROR_CODES).toEqual(expect.arrayContaining(declared));
  });

  it("sweeps by the prefix that the photo picker's copies have", () => {
    const picker = read(
      'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    );
    const [prefix] = captures(picker, /fileNamePrefix = (".+");/g);

    expect(read(`${MODULE}/files/PickedCopies.kt`)).toContain(
      `PHOTO_COPY_PREFIX = ${prefix}`,
    );
  });
});
