import { readdirSync, readFileSync } from 'node:fs';
import type { NapiConfig } from '@ast-grep/napi';
import { Lang, parse } from '@ast-grep/napi';

export interface SourceFile {
  file: string;
  text: string;
}

export const sourceFile = (file: string): SourceFile => ({
  file,
  text: readFileSync(file, 'utf8'),
});

export const sourcesUnder = (folder: string, ending: RegExp) =>
  readdirSync(folder, { recursive: true })
    .map(file => `${folder}/${file}`)
    .filter(file => ending.test(file) && !file.includes('__tests__'))
    .map(sourceFile);

/** All of our own JavaScript and TypeScript that ships. */
export const appScripts = () => [
  sourceFile('index.js'),
  ...sourcesUnder('src', /\.[jt]sx?$/),
  ...sourcesUnder('modules/imaging/specs', /\.ts$/),
];

/** The code that matches a syntax rule, so never a comment. */
export const codeMatching = (
  { file, text }: SourceFile,
  rule: NapiConfig['rule'],
) =>
  parse(file.endsWith('.ts') ? Lang.TypeScript : Lang.Tsx, text)
    .root()
    .findAll({ rule })
    .map(node => node.text());

/** Whatever `find` finds, each with the name of its file. */
export const findings = (
  sources: SourceFile[],
  find: (source: SourceFile) => string[],
) => sources.flatMap(one => find(one).map(found => `${one.file}: ${found}`));
