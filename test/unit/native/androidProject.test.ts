import { DOMParser } from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/i18n/languages';
import { colors } from '@/theme/colors';

import { name as appName } from '../../../app.json';
import { dependencies } from '../../../package.json';

const SOURCE = 'android/app/src';
const RESOURCES = `${SOURCE}/main/res`;
const MANIFEST = `${SOURCE}/main/AndroidManifest.xml`;

/** ML Kit's Maven artifacts declare these. npm does not install their manifests. */
const ML_KIT_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

const buildScript = readFileSync('android/app/build.gradle', 'utf8');
const resourcePaths = readdirSync(RESOURCES, { recursive: true, encoding: 'utf8' }).filter(
  (resourcePath) => path.extname(resourcePath),
);

function findElements(filePath: string, tagName: string): Element[] {
  const document = new DOMParser().parseFromString(readFileSync(filePath, 'utf8'), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function getAttribute(filePath: string, tagName: string, attributeName: string) {
  return findElements(filePath, tagName)[0]?.getAttribute(attributeName);
}

function getValue(fileName: string, tagName: string, name: string) {
  return findElements(`${RESOURCES}/values/${fileName}`, tagName).find(
    (element) => element.getAttribute('name') === name,
  )?.textContent;
}

/** Applies the manifests from the lowest priority to the highest, as the manifest merger does. */
function mergePermissions(buildType: 'debug' | 'release'): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = [...libraryManifests, MANIFEST, `${SOURCE}/${buildType}/AndroidManifest.xml`];

  const permissions = new Set(ML_KIT_PERMISSIONS);
  for (const element of manifests.flatMap((file) => findElements(file, 'uses-permission'))) {
    const name = String(element.getAttribute('android:name')).replace('android.permission.', '');
    if (element.getAttribute('tools:node') === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

describe('manifest', () => {
  test('a release build has exactly the camera and network state permissions', () => {
    expect(mergePermissions('release')).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA']);
  });

  test('a debug build can reach Metro', () => {
    expect(mergePermissions('debug')).toContain('INTERNET');
  });

  test("removes ML Kit's telemetry service", () => {
    expect(getAttribute(MANIFEST, 'service', 'android:name')).toBe(
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    );
    expect(getAttribute(MANIFEST, 'service', 'tools:node')).toBe('remove');
  });

  test('does not require a camera', () => {
    const optionalFeatures = findElements(MANIFEST, 'uses-feature')
      .filter((element) => element.getAttribute('android:required') === 'false')
      .map((element) => element.getAttribute('android:name'));

    expect(optionalFeatures).toEqual(
      expect.arrayContaining(['android.hardware.camera', 'android.hardware.camera.autofocus']),
    );
  });

  test('locks the activity to portrait', () => {
    expect(getAttribute(MANIFEST, 'activity', 'android:screenOrientation')).toBe('portrait');
  });

  test.each(['application', 'activity'])('names an existing class for the %s', (tagName) => {
    const className = getAttribute(MANIFEST, tagName, 'android:name')?.slice(1);

    expect(readFileSync(`${SOURCE}/main/java/app/quoterom/${className}.kt`, 'utf8')).toContain(
      `class ${className} `,
    );
  });
});

test('the activity starts the component that index.js registers', () => {
  expect(readFileSync(`${SOURCE}/main/java/app/quoterom/MainActivity.kt`, 'utf8')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

describe('backup', () => {
  const rulesPath = `${RESOURCES}/xml/data_extraction_rules.xml`;

  function listDomains(filePath: string, parentName: string, tagName: string) {
    return findElements(filePath, tagName)
      .filter((element) => element.parentNode?.nodeName === parentName)
      .map((element) => element.getAttribute('domain'));
  }

  test('the manifest names both sets of rules', () => {
    expect(getAttribute(MANIFEST, 'application', 'android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
    expect(getAttribute(MANIFEST, 'application', 'android:fullBackupContent')).toBe(
      '@xml/backup_rules',
    );
  });

  test.each([
    ['12 and later', rulesPath, 'cloud-backup'],
    ['8', `${RESOURCES}/xml/backup_rules.xml`, 'full-backup-content'],
  ])('Android %s puts nothing in a cloud backup', (_version, filePath, parentName) => {
    expect(listDomains(filePath, parentName, 'exclude')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test('Android 12 and later transfers the library and the settings to a new device', () => {
    expect(listDomains(rulesPath, 'device-transfer', 'include')).toEqual(['file', 'database']);
  });

  test('Android 9 to 11 includes files only in a device transfer', () => {
    const flags = findElements(`${RESOURCES}/xml-v28/backup_rules.xml`, 'include').map((element) =>
      element.getAttribute('requireFlags'),
    );

    expect(flags).toEqual(['deviceToDeviceTransfer', 'deviceToDeviceTransfer']);
  });
});

describe('resources', () => {
  test('every reference resolves', () => {
    const xmlPaths = resourcePaths
      .filter((file) => file.endsWith('.xml'))
      .map((file) => `${RESOURCES}/${file}`);
    const fileResources = resourcePaths.map(
      (file) => `@${path.dirname(file).split('-')[0]}/${path.parse(file).name}`,
    );
    const valueResources = ['color', 'string', 'style'].flatMap((type) =>
      findElements(`${RESOURCES}/values/${type}s.xml`, type).map(
        (element) => `@${type}/${element.getAttribute('name')}`,
      ),
    );
    const references = [MANIFEST, ...xmlPaths].flatMap(
      (file) => readFileSync(file, 'utf8').match(/@[a-z]+\/\w+/g) ?? [],
    );

    expect(references).toContain('@mipmap/ic_launcher');
    expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
  });

  test("declares the app's languages", () => {
    const locales = findElements(`${RESOURCES}/xml/locales_config.xml`, 'locale').map((element) =>
      element.getAttribute('android:name'),
    );

    expect(locales.sort()).toEqual([...LANGUAGES].sort());
  });

  test.each(['background', 'accent'] as const)("uses the theme's %s color", (name) => {
    expect(getValue('colors.xml', 'color', name)).toBe(colors[name]);
  });

  test.each([
    ['android:windowBackground', '@color/background'],
    ['bootSplashBackground', '@color/background'],
    ['colorAccent', '@color/accent'],
  ])('sets %s to %s', (name, expected) => {
    expect(getValue('styles.xml', 'item', name)).toBe(expected);
  });

  test('the icon has a monochrome layer', () => {
    expect(findElements(`${RESOURCES}/mipmap-anydpi/ic_launcher.xml`, 'monochrome')).toHaveLength(
      1,
    );
  });
});

describe('build script', () => {
  test('packages the directory that holds the fonts', () => {
    const [, assetsDirectory = ''] = /assets\.srcDir\("(.+)"\)/.exec(buildScript) ?? [];

    expect(path.join('android/app', assetsDirectory, 'fonts')).toBe(path.join('assets/fonts'));
  });

  test('reads the version from package.json', () => {
    expect(buildScript).toContain(
      'appVersion = new JsonSlurper().parse(file("../../package.json"))',
    );
    expect(buildScript).toContain('versionName appVersion');
  });

  test('never signs with the debug key', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test.each(['storePassword', 'keyAlias', 'keyPassword'])(
    'reads %s from the environment',
    (name) => {
      expect(buildScript).toContain(`${name} System.getenv(`);
    },
  );
});
