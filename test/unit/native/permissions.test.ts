import { check, requestMultiple } from 'react-native-permissions';
import { nativePermissions } from '../../../src/services/native/permissions';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the library status %s to %s', async (libraryStatus, expected) => {
  check.mockResolvedValue(libraryStatus);

  expect(await nativePermissions.check('microphone')).toBe(expected);
});

test('accepts approximate location', async () => {
  requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await nativePermissions.request('location')).toBe('granted');
});
