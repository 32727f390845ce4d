import { readFileSync } from 'node:fs';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const readText = path => readFileSync(path, 'utf8');
const findAll = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, value]) => value);

const infoPlist = readText('ios/Selvary/Info.plist');
const androidManifest = readText('android/app/src/main/AndroidManifest.xml');
const androidPermissions = findAll(
  androidManifest,
  /<uses-permission android:name="([\w.]+)" \/>/g,
);
const iosHandlers = /setup_permissions\(%w\[(.+)\]\)/
  .exec(readText('ios/Podfile'))[1]
  .split(' ');
const permissionNames = findAll(
  /type PermissionName =[^;]+/.exec(
    readText('src/services/device/system.ts'),
  )[0],
  /'(\w+)'/g,
);

/** Requests every PermissionName, and returns what the adapter passed to the library. */
async function listRequestedPermissions(platform) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  const {
    nativePermissions,
  } = require('../../../src/services/native/permissions');
  await Promise.all(permissionNames.map(nativePermissions.request));
  return require('react-native-permissions').requestMultiple.mock.calls.flat(2);
}

/** `ios.permission.PHOTO_LIBRARY` has the handler `PhotoLibrary`. */
const getHandlerName = permission =>
  permission
    .replace('ios.permission.', '')
    .toLowerCase()
    .replace(/(?:^|_)(\w)/g, (_match, letter) => letter.toUpperCase());

test('the Android manifest declares every permission that the app requests', async () => {
  const requestedPermissions = await listRequestedPermissions('android');

  expect(requestedPermissions).toContain('android.permission.CAMERA');
  expect(androidPermissions).toEqual(
    expect.arrayContaining([
      ...requestedPermissions,
      'android.permission.POST_NOTIFICATIONS',
    ]),
  );
});

test('the Android manifest declares the permission of each foreground service type', () => {
  const expectedPermissions = /foregroundServiceType="(.+?)"/
    .exec(androidManifest)[1]
    .split('|')
    .map(type => type.replace(/[A-Z]/g, '_$&').toUpperCase())
    .map(type => `android.permission.FOREGROUND_SERVICE_${type}`);

  expect(androidPermissions).toEqual(
    expect.arrayContaining(expectedPermissions),
  );
});

test('the Podfile has the handlers of exactly the permissions that the app requests', async () => {
  const requestedPermissions = await listRequestedPermissions('ios');

  expect(new Set(iosHandlers)).toEqual(
    new Set([...requestedPermissions.map(getHandlerName), 'Notifications']),
  );
});

test.each([
  ...iosHandlers.filter(handler => handler !== 'Notifications'),
  // The app lock and the share sheet's Save Image prompt without a handler.
  'FaceID',
  'PhotoLibraryAdd',
  // Never shown. The geolocation library links the API, and its guide requires the string.
  'LocationAlwaysAndWhenInUse',
])('iOS has an English and a French purpose string for %s', name => {
  const key = `NS${name}UsageDescription`;
  const { en, fr } = JSON.parse(readText('ios/Selvary/InfoPlist.xcstrings'))
    .strings[key].localizations;

  expect(infoPlist).toContain(
    `<key>${key}</key>\n\t<string>${en.stringUnit.value}</string>`,
  );
  expect(fr.stringUnit.value).toMatch(/^Selvary /);
});
