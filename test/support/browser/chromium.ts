import { chromium } from 'playwright';
import type { Browser, LaunchOptions } from 'playwright';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // Background traffic.
  'AimEnabled',
  'AutofillServerCommunication',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'Translate',
  // Behaviour that Playwright also turns off.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // The address bar's renderer costs as much CPU time as opening a phone.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-gpu',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  // Calls use a generated microphone signal, and their media stays on loopback.
  '--allow-loopback-in-peer-connection',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

export function getLaunchOptions(): LaunchOptions {
  return { args: LAUNCH_ARGUMENTS, executablePath: findChromium() };
}

export function launchChromium(): Promise<Browser> {
  // Playwright's handler would close Chromium but keep this process running.
  return chromium.launch({ ...getLaunchOptions(), handleSIGTERM: false });
}
