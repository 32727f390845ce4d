import { chromium } from 'playwright';
import type {
  BrowserContext,
  BrowserContextOptions,
  LaunchOptions,
} from 'playwright';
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

/** A test's page closes before eager optimisation and garbage collection repay their CPU time. */
const V8_FLAGS = [
  '--initial-old-space-size=256',
  '--invocation-count-for-maglev=5000',
  '--min-semi-space-size=16',
  '--no-turbofan',
  '--no-wasm-dynamic-tiering',
  '--no-wasm-tier-up',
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

/**
 * Starts Chromium on a temporary profile, with one blank page. Playwright's other
 * contexts are incognito, where each database write crosses to another process.
 */
export function launchChromium(
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext('', {
    args: [...LAUNCH_ARGUMENTS, `--js-flags=${V8_FLAGS.join(' ')}`],
    executablePath: findChromium(),
    // Playwright's handler would close Chromium but keep this process running.
    handleSIGTERM: false,
    ...options,
  });
}
