/** Runs autolinking and codegen for both platforms. Neither needs a platform SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { codegenConfig, dependencies } from '../../package.json';
import { listLinkedPackages } from './listLinkedPackages';
import type { Platform } from './runReactNative';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';

const nativePackages = Object.keys(dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    ['build.gradle', 'build.gradle.kts'].some((buildFile) =>
      existsSync(`node_modules/${name}/android/${buildFile}`),
    ),
);

function checkAutolinking(platform: Platform, expectedPackages: string[]) {
  assert.deepEqual(listLinkedPackages(platform).sort(), [...expectedPackages].sort());
  console.log(`${platform}: ${expectedPackages.length} packages linked`);
}

/** Returns the paths of the generated files. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = `.cache/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  console.log(`${platform}: ${generatedPaths.length} files generated`);
  return generatedPaths;
}

function readGeneratedFile(generatedPaths: string[], name: string): string {
  const filePath = generatedPaths.find((generatedPath) => path.basename(generatedPath) === name);
  assert(filePath, `Codegen did not generate ${name}.`);
  return readFileSync(filePath, 'utf8');
}

function checkAndroidCodegen() {
  const generatedPaths = runCodegen('android');
  const header = readGeneratedFile(generatedPaths, `${codegenConfig.name}.h`);
  assert.doesNotMatch(header, /Vision/, 'The iOS module has Android bindings.');
}

function checkIosCodegen() {
  const generatedPaths = runCodegen('ios');
  const providers = readGeneratedFile(generatedPaths, 'RCTModuleProviders.mm');
  assert.match(providers, /@"VisionTextRecognizer": @"VisionTextRecognizer"/);

  const header = readGeneratedFile(generatedPaths, `${codegenConfig.name}.h`);
  const source = readFileSync('ios/QuoteROM/VisionTextRecognizer.mm', 'utf8');
  const [, protocolName, protocolBody] = /@protocol (\w+) <.*?>(.*?)@end/s.exec(header) ?? [];
  assert(protocolBody, 'Codegen generated no protocol for the Vision module.');
  const signatures = protocolBody.split(';').map((signature) => signature.trim());
  for (const expectedCode of [`<${protocolName}>`, `::${protocolName}JSI>`, ...signatures]) {
    assert(source.includes(expectedCode), `VisionTextRecognizer.mm lacks ${expectedCode}`);
  }
}

checkAutolinking('android', nativePackages);
checkAutolinking(
  'ios',
  nativePackages.filter((name) => name !== ML_KIT_PACKAGE),
);
checkAndroidCodegen();
checkIosCodegen();
