import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import { shippedSources } from './bundle';

interface Notice {
  name: string;
  /** An SPDX id. */
  licence: string;
  text: string;
}

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

// CocoaPods fetches libwebp, so there is no copy of its licence to read here.
const LIBWEBP_LICENCE = `Copyright (c) 2010, Google Inc. All rights reserved.

Redistribution and use in source and binary forms, with or without
modification, are permitted provided that the following conditions are met:

* Redistributions of source code must retain the above copyright notice, this
  list of conditions and the following disclaimer.

* Redistributions in binary form must reproduce the above copyright notice,
  this list of conditions and the following disclaimer in the documentation
  and/or other materials provided with the distribution.

* Neither the name of Google nor the names of its contributors may be used to
  endorse or promote products derived from this software without specific
  prior written permission.

THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS "AS IS" AND
ANY EXPRESS OR IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED
WARRANTIES OF MERCHANTABILITY AND FITNESS FOR A PARTICULAR PURPOSE ARE
DISCLAIMED. IN NO EVENT SHALL THE COPYRIGHT HOLDER OR CONTRIBUTORS BE LIABLE
FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL
DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR
SERVICES; LOSS OF USE, DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER
CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER IN CONTRACT, STRICT LIABILITY,
OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF THE USE
OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.`;

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Published with no licence file, under the same notice as react-native. */
const PART_OF_REACT_NATIVE = /\/(@react-native\/[^/]+|metro-runtime)$/;

/** Where to read a licence's terms for a package that only names it. */
const STANDARD_TERMS: Record<string, string> = {
  ISC: 'node_modules/intl-pluralrules/LICENSE',
  MIT: 'node_modules/react/LICENSE',
};

const read = (file: string) =>
  readFileSync(file, 'utf8')
    .replace(/[^\S\n]+$/gm, '')
    .trim();

function standardText({ name, license, author = '' }: Manifest): string {
  const file = STANDARD_TERMS[license];
  if (!file) {
    throw new Error(`${name} has no licence file, and ${license} no terms.`);
  }
  const holder = typeof author === 'string' ? author : author.name;
  const credit = holder.replace(/ [<(].*/, '') || `the authors of ${name}`;
  return read(file).replace(/^.*?(?=Permission)/s, `Copyright ${credit}\n\n`);
}

function packageNotice(folder: string): Notice {
  const manifest: Manifest = JSON.parse(read(`${folder}/package.json`));
  const file = readdirSync(folder).find(name => /^licen[cs]e/i.test(name));
  return {
    name: manifest.name,
    licence: manifest.license,
    text: file ? read(`${folder}/${file}`) : standardText(manifest),
  };
}

function noticesFor(sources: string[]): Notice[] {
  const folders = new Set([
    // Their native code is linked whether or not the bundle imports them.
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...sources.flatMap(source => source.match(PACKAGE_FOLDER)?.[0] ?? []),
  ]);
  const packages = [...folders]
    .filter(folder => !PART_OF_REACT_NATIVE.test(folder))
    .sort()
    .map(packageNotice);
  return [
    ...new Map(packages.map(notice => [notice.name, notice])).values(),
    {
      name: 'Geist',
      licence: 'OFL-1.1',
      text: read('src/assets/fonts/OFL.txt'),
    },
    { name: 'libwebp', licence: 'BSD-3-Clause', text: LIBWEBP_LICENCE },
  ].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** One line a paragraph, so that a phone can wrap it to its own width. */
const unwrapped = (text: string) =>
  text
    .split(/\n{2,}/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function asJson(notices: Notice[]): string {
  const entries = notices.map(one => ({ ...one, text: unwrapped(one.text) }));
  return `${JSON.stringify(entries, null, 2)}\n`;
}

function asMarkdown(notices: Notice[]): string {
  const sections = notices.map(
    ({ name, licence, text }) =>
      `## ${name} (${licence})\n\n\`\`\`text\n${text}\n\`\`\`\n`,
  );
  return `# Third-party notices

Snugshot ships the npm packages below, the Geist font and, on iOS, libwebp. The
libraries that those packages bring in through Gradle and CocoaPods have their
own notices, which are not repeated here. \`npm run licences\` writes this file.

${sections.join('\n')}`;
}

/** What each file of notices should hold, for bundles made of `sources`. */
export function noticeFiles(sources: string[]) {
  const notices = noticesFor(sources);
  return [
    { file: 'src/legal/licences.json', content: asJson(notices) },
    { file: 'THIRD_PARTY_NOTICES.md', content: asMarkdown(notices) },
  ];
}

async function main() {
  for (const { file, content } of noticeFiles(await shippedSources('build'))) {
    writeFileSync(file, content);
  }
}

if (require.main === module) {
  void main();
}
