/** Copies the version of package.json into the Xcode project. `npm version` runs this. */
import { build, parse, type XCBuildConfiguration } from '@bacons/xcode/json';
import { readFileSync, writeFileSync } from 'node:fs';

import { version } from '../../package.json';

const PROJECT_PATH = 'ios/QuoteROM.xcodeproj/project.pbxproj';

const project = parse(readFileSync(PROJECT_PATH, 'utf8'));
for (const object of Object.values(project.objects ?? {})) {
  const { buildSettings } = object as Partial<XCBuildConfiguration>;
  if (buildSettings?.MARKETING_VERSION) {
    Object.assign(buildSettings, { MARKETING_VERSION: version, CURRENT_PROJECT_VERSION: version });
  }
}
writeFileSync(PROJECT_PATH, build(project));
