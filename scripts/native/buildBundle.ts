import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runReactNative, type Platform } from './runReactNative';

const OUTPUT_DIRECTORY = '.cache/bundles';

export interface Bundle {
  platform: Platform;
  bundlePath: string;
  /** Relative to the project's root, with forward slashes. */
  modulePaths: string[];
}

/** Builds the release bundle as Gradle and Xcode do: unminified, because Hermes compiles it. */
export function buildBundle(platform: Platform): Bundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
  return { platform, bundlePath, modulePaths };
}
