import {
  ANDROID_MAIN,
  findCaptures,
  readProjectFile,
  readXml,
} from './projectFiles';

const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);

describe('backup', () => {
  function readRules(section) {
    const rules = readXml(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);

    return rules.match(new RegExp(`<${section}>(.*)</${section}>`))[1];
  }

  test('the manifest disables backup and names the extraction rules', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test('cloud backup excludes every storage domain', () => {
    const rules = readRules('cloud-backup');

    expect(rules).not.toContain('<include');
    expect(findCaptures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]),
    );
  });

  test('device transfer includes only the MMKV directory', () => {
    expect(readRules('device-transfer')).toBe(
      '<include domain="file" path="mmkv" />',
    );
  });
});

describe('release signing', () => {
  const buildScript = readProjectFile('android/app/build.gradle');
  const signingScript = readProjectFile('android/app/signing.gradle');

  test('the only signing configuration in use is the release one', () => {
    expect(buildScript).toContain('apply from: "signing.gradle"');
    expect(
      findCaptures(buildScript + signingScript, /signingConfigs\.(\w+)/g),
    ).toEqual(['release']);
  });

  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    '%s comes from the environment without a default',
    property => {
      expect(signingScript).toMatch(
        new RegExp(`${property} = (file\\()?System.getenv\\("\\w+"\\)+$`, 'm'),
      );
    },
  );
});

test('resource shrinking keeps the notification icon', () => {
  expect(readXml(`${ANDROID_MAIN}/res/drawable/ic_notification.xml`)).toContain(
    '<vector',
  );
  expect(readXml(`${ANDROID_MAIN}/res/raw/sorrel_keep.xml`)).toContain(
    'tools:keep="@drawable/ic_notification"',
  );
});

test('a change of time zone starts the task that JavaScript registers', () => {
  const readTaskName = path =>
    findCaptures(readProjectFile(path), /TASK_NAME = ['"](\w+)/g)[0];

  expect(manifest).toMatch(
    /<receiver[^>]*\.TimeZoneReceiver.*TIMEZONE_CHANGED/s,
  );
  expect(
    readTaskName(`${ANDROID_MAIN}/java/app/sorrel/tasks/TimeZoneReceiver.kt`),
  ).toBe(readTaskName('src/adapters/notificationEvents.js'));
});

test('the manifest leaves Back handling to ReactActivity', () => {
  expect(manifest).not.toContain('enableOnBackInvokedCallback');
});
