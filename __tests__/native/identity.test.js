import { name as moduleName } from '../../app.json';
import { version } from '../../package.json';
import { APP_VERSION } from '../../src/constants/app';
import { PALETTES } from '../../src/constants/tokens';
import {
  ANDROID_MAIN,
  findCaptures,
  readProjectFile,
  readXml,
  XCODE_PROJECT,
} from './projectFiles';

const APPLICATION_ID = 'app.sorrel.tasks';
const MAIN_ACTIVITY = `${ANDROID_MAIN}/java/app/sorrel/tasks/MainActivity.kt`;

const buildScript = readProjectFile('android/app/build.gradle');
const xcodeProject = readProjectFile(XCODE_PROJECT);

test('both platforms use one application id', () => {
  const ids = [
    ...findCaptures(buildScript, /(?:namespace|applicationId) = "(.+)"/g),
    ...findCaptures(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g),
  ];

  expect(ids).toEqual(Array(4).fill(APPLICATION_ID));
});

test('the app and both platforms use the version in package.json', () => {
  expect(APP_VERSION).toBe(version);
  expect(buildScript).toContain('versionName = packageJson.version');
  expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('both platforms use one build number', () => {
  const [, versionCode] = buildScript.match(/versionCode = (\d+)/);

  expect(
    findCaptures(xcodeProject, /CURRENT_PROJECT_VERSION = (.+);/g),
  ).toEqual([versionCode, versionCode]);
});

test('both platforms start the module that app.json names', () => {
  expect(readProjectFile(MAIN_ACTIVITY)).toContain(
    `getMainComponentName(): String = "${moduleName}"`,
  );
  expect(readProjectFile('ios/Sorrel/SceneDelegate.swift')).toContain(
    `withModuleName: "${moduleName}"`,
  );
});

test.each([
  'android/settings.gradle',
  'android/app/build.gradle',
  `${ANDROID_MAIN}/res/values/strings.xml`,
  MAIN_ACTIVITY,
  'ios/Podfile',
  'ios/Sorrel/Info.plist',
  'ios/Sorrel.xcodeproj/xcshareddata/xcschemes/Sorrel.xcscheme',
  XCODE_PROJECT,
])('%s has no template name', relativePath => {
  expect(readProjectFile(relativePath)).not.toMatch(
    /hello ?(world|app)|reactjs\.native|LaunchScreen/i,
  );
});

describe('native colors match the design tokens', () => {
  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('Android in the %s theme', (theme, directory) => {
    const colors = readXml(`${ANDROID_MAIN}/res/${directory}/colors.xml`);

    for (const role of ['background', 'card', 'primary']) {
      expect(colors).toContain(`name="${role}">${PALETTES[theme][role]}<`);
    }
  });

  test.each([
    ['Background', 'background'],
    ['AccentColor', 'primary'],
  ])('the iOS color set %s', (colorSetName, role) => {
    const { colors } = JSON.parse(
      readProjectFile(
        `ios/Sorrel/Images.xcassets/${colorSetName}.colorset/Contents.json`,
      ),
    );
    const hexColors = colors.map(({ color }) => {
      const { red, green, blue } = color.components;

      return `#${red}${green}${blue}`.replace(/0x/g, '');
    });

    expect(hexColors).toEqual([PALETTES.light[role], PALETTES.dark[role]]);
  });
});
