import type { Locator } from 'playwright';
import type { BrowserPhone } from './browserPhone';

// These steps use the screens, as a person would.

/** Presses until `result` appears: on a busy page, a timed release can overtake the long-press timer. */
export async function longPress(
  target: Locator,
  result: Locator,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await result.waitFor();
  await mouse.up();
}

export async function tapStart(phone: BrowserPhone): Promise<void> {
  await phone.tap('Start');
  await phone.waitForText('Create your first persona');
}

/** Starts and ends on the persona list. Resolves with the number as it is displayed. */
export async function addPersonaWithNumber(
  phone: BrowserPhone,
  name: string,
  countryName = 'United States',
): Promise<string> {
  await phone.tap(/^(Create your first persona|Add persona)$/);
  await phone.fillField('Name', name);
  await phone.tap('Save');
  await phone.tap(countryName, 'radio');
  const offer = phone.getByRole('button', /^\+\d/).first();
  const displayedNumber = await offer.getByText(/^\+\d/).innerText();
  await offer.click();
  await phone.getByRole('button', 'Add persona').waitFor();
  return displayedNumber;
}

/** Goes from the persona list to the persona's hub. */
export async function openPersona(
  phone: BrowserPhone,
  name: string,
): Promise<void> {
  await phone.page.getByRole('button', { name }).click();
}

/** Goes from the hub's Messages tab to a conversation with `recipient`. */
export async function startConversation(
  phone: BrowserPhone,
  recipient: string,
): Promise<void> {
  await phone.tap('New conversation');
  await phone.fillField('Phone number', recipient);
  await phone.tap('Continue');
}

export async function sendText(
  phone: BrowserPhone,
  text: string,
): Promise<void> {
  await phone.fillField('Message', text);
  await phone.tap('Send');
}
