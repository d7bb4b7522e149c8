import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  ANDROID_MAIN,
  findCaptures,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const USED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BILLING',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

// Gradle downloads these libraries, so their manifests are not in node_modules.
const MAVEN_PERMISSIONS = {
  playBilling: ['BILLING', 'INTERNET', 'ACCESS_NETWORK_STATE'],
  workManager: [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
};

function readPermissions(manifestPath) {
  return findCaptures(readXml(manifestPath), /<uses-permission([^>]*)>/g).map(
    attributes => ({
      name: attributes.match(/android:name="[^"]*\.(\w+)"/)[1],
      isRemoved: attributes.includes('tools:node="remove"'),
    }),
  );
}

function listReleasePermissions() {
  const dependencyManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)));
  const permissions = [
    'android/app/src/release/AndroidManifest.xml',
    `${ANDROID_MAIN}/AndroidManifest.xml`,
    ...dependencyManifests,
  ].flatMap(readPermissions);
  const names = new Set([
    ...permissions.map(({ name }) => name),
    ...Object.values(MAVEN_PERMISSIONS).flat(),
  ]);

  permissions
    .filter(({ isRemoved }) => isRemoved)
    .forEach(({ name }) => names.delete(name));

  return [...names].sort();
}

test('the release build keeps the used permissions and removes every other merged one', () => {
  expect(listReleasePermissions()).toEqual(USED_PERMISSIONS);
});

test('the debug build keeps INTERNET for Metro', () => {
  expect(readPermissions(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContainEqual(
    { name: 'INTERNET', isRemoved: false },
  );
});
