import { readFileSync } from 'node:fs';
import {
  findCaptures,
  listDirectory,
  readProjectFile,
  readXml,
  resolveProjectPath,
  XCODE_PROJECT,
} from './projectFiles';

const infoPlist = readXml('ios/Sorrel/Info.plist');
const privacyManifest = readXml('ios/Sorrel/PrivacyInfo.xcprivacy');

function listBuildPhaseFiles(phase) {
  return findCaptures(
    readProjectFile(XCODE_PROJECT),
    new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'),
  ).sort();
}

describe('privacy manifest', () => {
  test('declares no tracking', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('declares no collected data', () => {
    expect(privacyManifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  test('gives a reason for each API category that the dependencies link', () => {
    const categories = findCaptures(
      privacyManifest,
      /APICategory(\w+)<\/string><key>\w+Reasons<\/key><array><string>/g,
    );

    expect(categories.sort()).toEqual([
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
  });

  test('is copied into the app', () => {
    expect(listBuildPhaseFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
  });
});

describe('Info.plist', () => {
  test('has only the usage description that App Store upload requires', () => {
    expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("lets React Native's StatusBar control the status bar", () => {
    expect(infoPlist).toContain(
      '<key>UIViewControllerBasedStatusBarAppearance</key><false/>',
    );
  });

  test('names a scene delegate that the target compiles', () => {
    const [, className] = infoPlist.match(/PRODUCT_MODULE_NAME\)\.(\w+)/);

    expect(listBuildPhaseFiles('Sources')).toContain(`${className}.swift`);
  });

  test('names a launch storyboard that the target copies', () => {
    const [, name] = infoPlist.match(/StoryboardName<\/key><string>(\w+)/);

    expect(listBuildPhaseFiles('Resources')).toContain(`${name}.storyboard`);
  });
});

test('the target compiles every source file', () => {
  const sourceFiles = listDirectory('ios/Sorrel').filter(name =>
    /\.(swift|m)$/.test(name),
  );

  expect(listBuildPhaseFiles('Sources')).toEqual(sourceFiles.sort());
});

test('the app icon is 1024 pixels square and has no alpha channel', () => {
  const PNG_COLOR_TYPE_RGB = 2;
  const png = readFileSync(
    resolveProjectPath(
      'ios/Sorrel/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
});
