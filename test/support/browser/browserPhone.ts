import type { Locator, Page } from 'playwright';
import type { StagePhone } from '../../../dev/stage/types';
import type { Switches } from '../../../dev/standIns/browser/switchStore';

type Role = Parameters<Page['getByRole']>[0];

/** A string must match in full. */
type TextMatch = string | RegExp;

/** Locators match only visible elements, since covered screens stay in the DOM. */
export interface BrowserPhone {
  page: Page;
  getByLabel(label: TextMatch): Locator;
  getByRole(role: Role, name?: TextMatch): Locator;
  getByText(text: TextMatch): Locator;
  tap(name: TextMatch, role?: Role): Promise<void>;
  fillField(label: TextMatch, value: string): Promise<void>;
  waitForText(text: TextMatch): Promise<void>;
  /** Runs `action` in the page. It can read `argument`, but no variable of the test. */
  evaluate<Result, Argument = undefined>(
    action: (phone: StagePhone, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  setSwitches(values: Partial<Switches>): Promise<void>;
  /** Restarts the app, keeping its stored data. */
  reload(): Promise<void>;
}

export async function waitForPhone(page: Page): Promise<void> {
  await page.waitForFunction(() => window.selvary !== undefined);
}

export function createBrowserPhone(page: Page): BrowserPhone {
  const visible = { visible: true };
  const phone: BrowserPhone = {
    page,
    getByLabel: label =>
      page.getByLabel(label, { exact: true }).filter(visible),
    getByRole: (role, name) => page.getByRole(role, { name, exact: true }),
    getByText: text => page.getByText(text, { exact: true }).filter(visible),
    tap: (name, role = 'button') => phone.getByRole(role, name).click(),
    fillField: (label, value) => phone.getByRole('textbox', label).fill(value),
    waitForText: text => phone.getByText(text).first().waitFor(),
    evaluate: (action, argument) =>
      page.evaluate(`(${action})(window.selvary, ${JSON.stringify(argument)})`),
    async setSwitches(values) {
      await phone.evaluate(
        ({ device }, state) => device.switches.setState(state),
        values,
      );
    },
    async reload() {
      await page.reload();
      await waitForPhone(page);
    },
  };
  return phone;
}
