// Takes the pictures in docs/images from the demo account.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FrameLocator, Locator, Page } from 'playwright';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { buildStage } from '../dev/rig/builtPages';
import { PROJECT_DIRECTORY } from '../dev/rig/paths';
import { startBrowserRig } from '../test/support/browser/browserRig';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'docs/images');
const OUTPUT_WIDTH = 1600;
const PHONE_GAP = 48;
const STEP_TIMEOUT_MS = 180_000;
/** Long enough for pictures to be decrypted and transitions to end. */
const RENDER_DELAY_MS = 2000;
const HIDDEN_TRAY_STYLE = '.notification-tray { display: none !important }';
const PHONE_CUTOUT_STYLE =
  'html, body { background: none !important; color-scheme: light } .phone-frame { box-shadow: inset 0 0 0 2px #4a4757 !important }';

interface StageColumn {
  column: Locator;
  app: FrameLocator;
}

async function loadDemoAccount(page: Page, name: string): Promise<StageColumn> {
  const column = page.getByRole('region', { name });
  const button = column.getByRole('button', { name: 'Load demo account' });
  await button.click();
  await column.getByText('Loading demo account').waitFor();
  await button.waitFor();
  const [errorText] = await column.getByRole('alert').allInnerTexts();
  if (errorText) {
    throw new Error(`${name} did not load the demo account: ${errorText}`);
  }
  return { column, app: column.locator('iframe').contentFrame() };
}

async function capturePhone({ column }: StageColumn): Promise<Buffer> {
  await column.page().waitForTimeout(RENDER_DELAY_MS);
  return column.locator('.phone-frame').screenshot({
    omitBackground: true,
    style: PHONE_CUTOUT_STYLE + HIDDEN_TRAY_STYLE,
  });
}

async function tapButtons(
  { app }: StageColumn,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await app.getByRole('button', { name }).first().click();
  }
}

async function captureAppScreens(phone: StageColumn): Promise<Buffer[]> {
  const selectTab = (name: string): Promise<void> =>
    phone.app.getByRole('tab', { name }).click();

  const personas = await capturePhone(phone);
  await tapButtons(phone, 'Dating', 'Coffee date');
  const conversation = await capturePhone(phone);
  await tapButtons(phone, 'Back', 'Back', 'Cycling club', 'Sunday ride');
  await phone.column.page().emulateMedia({ colorScheme: 'dark' });
  const group = await capturePhone(phone);
  await phone.column.page().emulateMedia({ colorScheme: 'light' });
  await tapButtons(phone, 'Back', 'Back', 'Selling');
  const messages = await capturePhone(phone);
  await selectTab('Email');
  const mailbox = await capturePhone(phone);
  await selectTab('Messages');
  return [personas, conversation, messages, group, mailbox];
}

async function saveImage(image: Sharp, fileName: string): Promise<void> {
  await sharp(await image.png().toBuffer())
    .resize({ width: OUTPUT_WIDTH })
    .png({ palette: true, effort: 10 })
    .toFile(join(OUTPUT_DIRECTORY, fileName));
}

async function takeScreenshots(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await buildStage();
  const rig = await startBrowserRig();
  try {
    const page = await rig.openStage({ deviceScaleFactor: 1.2, height: 1040 });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const phone = await loadDemoAccount(page, 'Phone A');

    const screens = await captureAppScreens(phone);
    const row = {
      across: screens.length,
      shim: PHONE_GAP,
      background: '#0000',
    };
    await saveImage(sharp(screens, { join: row }), 'app.png');

    await tapButtons(phone, 'Bike buyer');
    await page.evaluate('window.scrollTo(0, 0)');
    await page.waitForTimeout(RENDER_DELAY_MS);
    await saveImage(
      sharp(await page.screenshot({ style: HIDDEN_TRAY_STYLE })),
      'stage.png',
    );
  } finally {
    await rig.close();
  }
}

void takeScreenshots();
