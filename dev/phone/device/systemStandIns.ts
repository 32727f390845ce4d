import type { Clock } from '../../../common/clock';
import type {
  Clipboard,
  PermissionName,
  Permissions,
  UrlOpener,
} from '../../../src/services/device/system';

export interface OffsetClock extends Clock {
  /** How far this clock is ahead of the real time. */
  offsetMs: number;
}

export function createOffsetClock(): OffsetClock {
  const clock: OffsetClock = {
    offsetMs: 0,
    now: () => Date.now() + clock.offsetMs,
  };
  return clock;
}

export function createMemoryClipboard(): Clipboard {
  let clipboardText = '';
  async function writeText(text: string): Promise<void> {
    clipboardText = text;
  }
  return {
    readText: async () => clipboardText,
    writeText,
    writeSecret: writeText,
  };
}

export interface RecordingUrlOpener extends UrlOpener {
  openedUrls: string[];
}

export function createRecordingUrlOpener(): RecordingUrlOpener {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}

export interface SwitchablePermissions extends Permissions {
  deniedNames: Set<PermissionName>;
}

export function createSwitchablePermissions(
  urlOpener: UrlOpener,
): SwitchablePermissions {
  const deniedNames = new Set<PermissionName>();
  const getStatus: Permissions['request'] = async name =>
    deniedNames.has(name) ? 'denied' : 'granted';
  return {
    deniedNames,
    check: getStatus,
    request: getStatus,
    openSettings: () => urlOpener.openUrl('app-settings:'),
  };
}
