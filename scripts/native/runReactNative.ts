import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Runs React Native's command line tool and returns its standard output. */
export function runReactNative(commandArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
