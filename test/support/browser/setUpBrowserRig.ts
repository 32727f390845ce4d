import type { TestBackendOptions } from '../testBackend';
import { startBrowserRig } from './browserRig';
import type { BrowserRig } from './browserRig';

/**
 * Runs one rig for a test file; the result is usable in hooks and tests.
 * Pages stay open until the file ends, so tests can share a phone.
 * An error in any page fails the current test.
 */
export function setUpBrowserRig(options?: TestBackendOptions): BrowserRig {
  const rig: Partial<BrowserRig> = {};
  beforeAll(async () => {
    Object.assign(rig, await startBrowserRig(options));
  });
  afterEach(() => rig.assertNoPageErrors?.());
  afterAll(() => rig.close?.());
  return rig as BrowserRig;
}
