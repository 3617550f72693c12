import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/i18n/languages';
import { colors } from '@/theme/colors';

import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
  knownRegions?: string[];
  buildSettings?: Record<string, string | number>;
}

const APP = 'ios/QuoteROM';
const USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const info = plist.parse(readText(`${APP}/Info.plist`));
const privacyManifest = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
const project = parse(readText('ios/QuoteROM.xcodeproj/project.pbxproj'));
const objectsById = project.objects as unknown as Record<string, ProjectObject>;
const objects = Object.values(objectsById);
const fontNames = readdirSync('assets/fonts');

function findObject(isa: string) {
  return objects.find((object) => object.isa === isa);
}

function listPhaseFileNames(phaseIsa: string) {
  return findObject(phaseIsa)?.files?.map((id) => {
    const file = objectsById[objectsById[id]?.fileRef ?? ''];
    return file?.name ?? file?.path;
  });
}

/** Returns the distinct values of a build setting over all configurations. */
function listSettingValues(name: string) {
  return [...new Set(objects.flatMap(({ buildSettings }) => buildSettings?.[name] ?? []))];
}

function readUsageTexts(language: string): Record<string, string> {
  const lines = readText(`${APP}/${language}.lproj/InfoPlist.strings`).trim().split('\n');
  return Object.fromEntries(
    lines.map((line) => /^"(\w+)" = "([^"]+)";$/.exec(line)?.slice(1) ?? []),
  );
}

describe('Xcode project', () => {
  test('every id that an object refers to exists', () => {
    const ids = objects.flatMap(({ files = [], children = [], fileRef = [] }) =>
      [files, children, fileRef].flat(),
    );

    expect(Object.keys(objectsById)).toEqual(expect.arrayContaining(ids));
  });

  test('every referenced file exists, except those that CocoaPods generates', () => {
    const missingPaths = objects
      .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
      .map((file) => path.join('ios', file.path ?? ''))
      .filter((filePath) => !filePath.endsWith('.xcconfig') && !existsSync(filePath));

    expect(missingPaths).toEqual([]);
  });

  test('compiles every source file', () => {
    const sourceNames = readdirSync(APP).filter((name) => /\.(swift|mm?)$/.test(name));

    expect(listPhaseFileNames('PBXSourcesBuildPhase')?.sort()).toEqual(sourceNames.sort());
  });

  test('copies every resource', () => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')?.sort()).toEqual(
      [
        ...fontNames,
        `${info.UILaunchStoryboardName}.storyboard`,
        'Colors.xcassets',
        'Images.xcassets',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ].sort(),
    );
  });

  test('links the frameworks of the Vision module', () => {
    expect(listPhaseFileNames('PBXFrameworksBuildPhase')).toEqual(
      expect.arrayContaining(['ImageIO.framework', 'Vision.framework']),
    );
  });

  test.each(['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'])('%s matches package.json', (name) => {
    expect(listSettingValues(name)).toEqual([version]);
  });

  test('has the deployment target of the Podfile', () => {
    const [, podfileTarget] = /^deployment_target = '(.+)'$/m.exec(readText('ios/Podfile')) ?? [];

    expect(listSettingValues('IPHONEOS_DEPLOYMENT_TARGET').map(Number)).toEqual([
      Number(podfileTarget),
    ]);
  });
});

describe('Info.plist', () => {
  test('describes exactly the camera and photo permissions', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
  });

  test('registers every font', () => {
    expect(info.UIAppFonts).toEqual(fontNames);
  });

  test('is dark and, on an iPhone, portrait', () => {
    expect(info.UIUserInterfaceStyle).toBe('Dark');
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test("keeps the library and the settings in the owner's device backup", () => {
    expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('names a scene delegate that starts the registered component', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readText(`${APP}/${className}.swift`)).toContain(`withModuleName: "${appName}"`);
  });
});

describe('languages', () => {
  test("Info.plist and the project declare the app's languages", () => {
    const expected = new Set<string>(LANGUAGES);
    const variants = findObject('PBXVariantGroup')?.children?.map((id) => objectsById[id]?.name);

    expect(new Set(info.CFBundleLocalizations)).toEqual(expected);
    expect(new Set(variants)).toEqual(expected);
    expect(new Set(findObject('PBXProject')?.knownRegions)).toEqual(new Set([...expected, 'Base']));
  });

  test.each(USAGE_KEYS)('each language has its own text for %s', (key) => {
    const texts = LANGUAGES.flatMap((language) => readUsageTexts(language)[key] ?? []);

    expect(new Set(texts).size).toBe(LANGUAGES.length);
  });
});

describe('privacy manifest', () => {
  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('gives a reason for reading the free disk space', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
    });
  });
});

describe('asset catalogs', () => {
  test('every listed image exists', () => {
    const imagePaths = readdirSync(`${APP}/Images.xcassets`)
      .filter((name) => name.endsWith('set'))
      .flatMap((name) => {
        const directory = `${APP}/Images.xcassets/${name}`;
        const { images } = JSON.parse(readText(`${directory}/Contents.json`));
        return images.map(({ filename }: { filename: string }) => `${directory}/${filename}`);
      });

    expect(imagePaths).not.toHaveLength(0);
    expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });

  test('the icon is 1024 pixels square and has no alpha channel', () => {
    const png = readFileSync(`${APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };

    // PNG color type 2 is RGB.
    expect(header).toEqual({ width: 1024, height: 1024, colorType: 2 });
  });

  test.each([
    ['AccentColor', colors.accent],
    ['WindowBackground', colors.background],
  ])("%s is the theme's color", (name, expected) => {
    const colorSet = JSON.parse(readText(`${APP}/Colors.xcassets/${name}.colorset/Contents.json`));
    const { red, green, blue } = colorSet.colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(expected);
  });
});
