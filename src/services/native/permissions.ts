import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionStatus,
  Permissions,
} from '../device/system';

type PermissionTable = Record<
  Exclude<PermissionName, 'notifications'>,
  Permission[]
>;

const { ANDROID, IOS } = PERMISSIONS;

const IOS_PERMISSIONS: PermissionTable = {
  camera: [IOS.CAMERA],
  contacts: [IOS.CONTACTS],
  location: [IOS.LOCATION_WHEN_IN_USE],
  microphone: [IOS.MICROPHONE],
  photos: [IOS.PHOTO_LIBRARY],
};

const ANDROID_PERMISSIONS: PermissionTable = {
  camera: [ANDROID.CAMERA],
  // The system's form writes the contact, and the library reads it back.
  contacts: [ANDROID.READ_CONTACTS],
  // Android 12 requires both in one request, and the user may grant only coarse.
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  microphone: [ANDROID.RECORD_AUDIO],
  // The system photo picker needs no permission.
  photos: [],
};

const SYSTEM_PERMISSIONS =
  Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;

function reduceStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (
    statuses.length === 0 ||
    statuses.includes(RESULTS.GRANTED) ||
    statuses.includes(RESULTS.LIMITED)
  ) {
    return 'granted';
  }
  // The library's DENIED means that the prompt can still be shown.
  return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
}

async function checkStatuses(name: PermissionName): Promise<SystemStatus[]> {
  if (name === 'notifications') {
    return [(await checkNotifications()).status];
  }
  return Promise.all(
    SYSTEM_PERMISSIONS[name].map(permission => check(permission)),
  );
}

async function requestStatuses(name: PermissionName): Promise<SystemStatus[]> {
  if (name === 'notifications') {
    return [(await requestNotifications(['alert', 'badge', 'sound'])).status];
  }
  return Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name]));
}

export const nativePermissions: Permissions = {
  check: async name => reduceStatuses(await checkStatuses(name)),
  async request(name) {
    const status = reduceStatuses(await requestStatuses(name));
    return status === 'granted' ? 'granted' : 'denied';
  },
  openSettings: () => openSettings(),
};
