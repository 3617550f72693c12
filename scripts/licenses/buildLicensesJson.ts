import type { Bundle } from '../native/buildBundle';
import { listLinkedPackages } from '../native/listLinkedPackages';
import { componentNotices } from './componentNotices';
import { readPackageNotice } from './readPackageNotice';
import { serializeNotices } from './serializeNotices';

export const LICENSES_PATH = 'src/features/settings/licenses.json';

/** The prebuilt file of jszip contains these, so a source map does not list them. */
const JSZIP_EMBEDDED_PACKAGES = ['immediate', 'lie', 'pako', 'setimmediate'];

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Lists the packages that are bundled or linked, and the components that are not from npm. */
export function buildLicensesJson(bundles: Bundle[]): string {
  const bundledDirectories = bundles
    .flatMap(({ modulePaths }) => modulePaths)
    .flatMap((modulePath) => PACKAGE_DIRECTORY.exec(modulePath)?.[0] ?? []);
  const linkedPackages = bundles.flatMap(({ platform }) => listLinkedPackages(platform));
  const packageDirectories = new Set([
    ...bundledDirectories,
    ...[...linkedPackages, ...JSZIP_EMBEDDED_PACKAGES].map((name) => `node_modules/${name}`),
  ]);

  return serializeNotices([
    ...componentNotices,
    ...[...packageDirectories].sort().map(readPackageNotice),
  ]);
}
