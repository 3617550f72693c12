/** Writes the third-party notices that the licenses screen shows. */
import { writeFileSync } from 'node:fs';

import { buildBundle } from '../native/buildBundle';
import { PLATFORMS } from '../native/runReactNative';
import { buildLicensesJson, LICENSES_PATH } from './buildLicensesJson';

writeFileSync(LICENSES_PATH, buildLicensesJson(PLATFORMS.map(buildBundle)));
