import type {
  AppStateMonitor,
  Permissions,
  UrlOpener,
} from '../../../src/services/device/system';
import { createSwitchableAppState } from '../switches';
import { watchSwitch } from './switchStore';
import type { SwitchStore } from './switchStore';
import type { SystemDialogs } from './systemDialogs';

export function createBrowserAppState(switches: SwitchStore): AppStateMonitor {
  const appState = createSwitchableAppState();
  watchSwitch(switches, 'appState', value =>
    appState.setForeground(value === 'foreground'),
  );
  return appState;
}

export function createBrowserPermissions(
  switches: SwitchStore,
  dialogs: SystemDialogs,
): Permissions {
  return {
    check: async name => switches.getState()[name],
    async request(name) {
      const currentStatus = switches.getState()[name];
      if (currentStatus !== 'undetermined') {
        return currentStatus;
      }
      const button = await dialogs.showDialog({
        title: `Allow Selvary to use your ${name}?`,
        buttons: ["Don't allow", 'Allow'],
      });
      const status = button === 'Allow' ? 'granted' : 'denied';
      switches.setState({ [name]: status });
      return status;
    },
    async openSettings() {
      await dialogs.showDialog({
        title: 'System settings',
        message: 'Change permissions with the switches under this phone.',
        buttons: ['OK'],
      });
    },
  };
}

/** Shows the URL instead of opening it, so that no request leaves loopback. */
export function createBrowserUrlOpener(dialogs: SystemDialogs): UrlOpener {
  return {
    async openUrl(url) {
      await dialogs.showDialog({
        title: 'Opened in another app',
        message: url,
        buttons: ['OK'],
      });
    },
  };
}
