import { runReactNative, type Platform } from './runReactNative';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

/** Names the packages whose native code Gradle or CocoaPods links. */
export function listLinkedPackages(platform: Platform): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  return Object.entries(config.dependencies)
    .filter(([, { platforms }]) => platforms[platform])
    .map(([name]) => name);
}
