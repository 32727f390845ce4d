import type { BrowserContext, Page } from 'playwright';
import { loadBuiltPages } from '../../../dev/rig/builtPages';
import { startResources } from '../../../dev/rig/resources';
import { startRig } from '../../../dev/rig/startRig';
import type { Rig } from '../../../dev/rig/startRig';
import { createTestEnvironment } from '../testBackend';
import type { TestBackend, TestBackendOptions } from '../testBackend';
import { createBrowserPhone, waitForPhone } from './browserPhone';
import type { BrowserPhone } from './browserPhone';
import { launchChromium } from './chromium';

const STAGE_SIZE = { width: 1360, height: 1200 };

export interface PageOptions {
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  height?: number;
  locale?: string;
  /** `reduce` by default, because animation frames cost CPU time. */
  reducedMotion?: 'reduce' | 'no-preference';
  timezoneId?: string;
  width?: number;
}

export interface BrowserRig extends Rig, TestBackend {
  /** Opens a freshly installed phone, in a Chromium of its own. */
  openPhone(name: string, options?: PageOptions): Promise<BrowserPhone>;
  openStage(options?: PageOptions): Promise<Page>;
  /** Opens the stage with empty phone frames, which costs a fraction of `openStage`. */
  openOutsidePanel(): Promise<Page>;
  closePages(): Promise<void>;
  /** Throws if a page raised or reported an error since the previous call. */
  assertNoPageErrors(): void;
}

/** Starts a rig on a throwaway database. `buildStage` must have run. */
export function startBrowserRig(
  options: TestBackendOptions = {},
): Promise<BrowserRig> {
  return startResources(async track => {
    const environment = track(await createTestEnvironment());
    const rig = track(
      await startRig({ ...environment, ...options, loadPages: loadBuiltPages }),
    );
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    async function closePages(): Promise<void> {
      await Promise.all(contexts.splice(0).map(context => context.close()));
    }
    track({ close: closePages });

    function assertNoPageErrors(): void {
      if (pageErrors.length > 0) {
        throw new Error(`Page errors:\n${pageErrors.splice(0).join('\n')}`);
      }
    }

    async function openPage(
      path: string,
      { width = 375, height = 812, ...contextOptions }: PageOptions = {},
    ): Promise<Page> {
      const context = await launchChromium({
        baseURL: rig.stageUrl,
        locale: 'en-US',
        permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
        reducedMotion: 'reduce',
        viewport: { width, height },
        ...contextOptions,
      });
      contexts.push(context);
      const [page] = context.pages();
      page.on('pageerror', error =>
        pageErrors.push(`${path}: ${error.stack || error.message}`),
      );
      await page.goto(path);
      return page;
    }

    return {
      ...environment,
      ...rig,
      assertNoPageErrors,
      async openPhone(name: string, pageOptions?: PageOptions) {
        const path = `/phone?device=${encodeURIComponent(name)}&systemBars`;
        const page = await openPage(path, pageOptions);
        await waitForPhone(page).finally(assertNoPageErrors);
        return createBrowserPhone(page);
      },
      openStage: (pageOptions?: PageOptions) =>
        openPage('/', { ...STAGE_SIZE, ...pageOptions }),
      async openOutsidePanel() {
        const page = await openPage('about:blank', STAGE_SIZE);
        await page.route(/\/phone\?/, route =>
          route.fulfill({ contentType: 'text/html' }),
        );
        await page.goto('/');
        return page;
      },
      closePages,
    };
  });
}
