/** Builds both release bundles, compiles them with Hermes and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

import { buildLicensesJson, LICENSES_PATH } from '../licenses/buildLicensesJson';
import { buildBundle, type Bundle } from './buildBundle';
import { PLATFORMS } from './runReactNative';

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const DEVELOPMENT_MODULE = /^(benchmarks|dev|scripts|test)\//;

function compileBytecode({ bundlePath }: Bundle): string {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

const bundles = PLATFORMS.map(buildBundle);

for (const bundle of bundles) {
  const { platform, modulePaths } = bundle;
  assert(modulePaths.includes('src/App.tsx'), `The ${platform} bundle lacks src/App.tsx.`);
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
  assert(developmentPaths.length === 0, `The ${platform} bundle contains ${developmentPaths}.`);

  const megabytes = (statSync(compileBytecode(bundle)).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`);
}

assert(
  readFileSync(LICENSES_PATH, 'utf8') === buildLicensesJson(bundles),
  `${LICENSES_PATH} does not match the packages that ship. Run "npm run licenses".`,
);
