import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../modules/imaging/package.json';

export interface GeneratedSpecs {
  /** The abstract class that the Kotlin module extends. */
  javaSpec: string;
  /** The header with the protocol that the Objective-C++ adapter adopts. */
  objcHeader: string;
}

const { name, type, jsSrcsDir, android } = codegenConfig;

function runScript(script: string, ...args: string[]): void {
  execFileSync(process.execPath, [require.resolve(script), ...args]);
}

/** Runs the two codegen steps that a phone build runs, in a folder of its own. */
export function generateSpecs(): GeneratedSpecs {
  const folder = mkdtempSync(path.join(tmpdir(), 'snugshot-codegen-'));
  const schema = path.join(folder, 'schema.json');

  function generate(platform: string, ...file: string[]): string {
    const output = path.join(folder, platform);
    runScript(
      'react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schema}`,
      `--outputDir=${output}`,
      `--libraryName=${name}`,
      `--libraryType=${type}`,
      `--javaPackageName=${android.javaPackageName}`,
    );
    return readFileSync(path.join(output, ...file), 'utf8');
  }

  try {
    runScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      schema,
      path.join(__dirname, '../../modules/imaging', jsSrcsDir),
    );
    return {
      javaSpec: generate(
        'android',
        'java',
        ...android.javaPackageName.split('.'),
        'NativeImagingSpec.java',
      ),
      objcHeader: generate('ios', name, `${name}.h`),
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
