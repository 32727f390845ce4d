import type { Locator } from 'playwright';
import type { BrowserPhone } from '../browser/browserPhone';
import { assignAddress, createPersona } from '../browser/clientSteps';
import { openPersona } from '../browser/screenSteps';

/** Goes from the persona list to the Email tab of a new persona. */
export async function openNewMailbox(
  phone: BrowserPhone,
  name: string,
  expiresAt: number | null = null,
): Promise<{ id: string; address: string }> {
  const { id } = await createPersona(phone, name);
  const address = await assignAddress(phone, id, { expiresAt });
  await openPersona(phone, name);
  await phone.tap(/Email/, 'tab');
  return { id, address };
}

export async function swipeLeft(
  { page }: BrowserPhone,
  row: Locator,
): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
