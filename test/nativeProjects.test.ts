import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {dependencies} from '../package.json';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const findMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, match]) => match);

// Libraries that arrive as compiled archives, such as notifee's core, are merged only by Gradle.
it("requests only the listed Android permissions, including the libraries' own", () => {
  const manifests = [
    'android/app/src/main/AndroidManifest.xml',
    ...Object.keys(dependencies).map(
      name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
  ]
    .filter(existsSync)
    .map(readText)
    .join('');
  const declared = findMatches(manifests, /<uses-permission\s[^>]*\.(\w+)"/g);
  const removed = findMatches(manifests, /\.(\w+)" tools:node="remove"/g);

  expect(new Set(declared.filter(name => !removed.includes(name)))).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ]),
  );
});

it.each(['en', 'nl'])('has every iOS usage text in %s', language => {
  const findUsageKeys = (filePath: string) =>
    findMatches(readText(filePath), /(NS\w+UsageDescription)/g).sort();

  expect(
    findUsageKeys(`ios/Nabij/${language}.lproj/InfoPlist.strings`),
  ).toEqual(findUsageKeys('ios/Nabij/Info.plist'));
});

it.each([
  ['NABIJ_SERVER_URL', 'http://nabij.example.nl'],
  ['NABIJ_SERVER_URL', ''],
  ['NABIJ_PRIVACY_URL', 'http://nabij.example.nl/privacy'],
])('fails an iOS release build with %s=%j', (name, value) => {
  const {status, stderr} = spawnSync('ios/scripts/enforce-https.sh', {
    encoding: 'utf8',
    env: {
      CONFIGURATION: 'Release',
      NABIJ_SERVER_URL: 'https://nabij.example.nl',
      NABIJ_PRIVACY_URL: 'https://nabij.example.nl/privacy',
      [name]: value,
    },
  });

  expect(status).toBe(1);
  expect(stderr).toContain(`${name}=${value} must start with https://`);
});
