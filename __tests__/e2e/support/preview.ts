import { test as base, expect } from '@playwright/test';
import { TEST_CODE_PATH } from '../../../dev/testCode';

const NOTCH_AND_HOME_BAR = { top: 36, bottom: 12 };
const FIRST_BUNDLE_MS = 150_000;

function drive(page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const turnKnobs = (knobs) =>
    page.evaluate((change) => window.preview.world.setState(change), knobs);
  const followLink = (path) => page.evaluate((to) => window.preview.followLink(to), path);

  /** A fresh install. The knobs are those of the page's address. */
  async function install(knobs = {}) {
    const query = new URLSearchParams({ now: '2027-02-02T10:00:00+03:00', ...knobs });
    await page.goto(`/?${query}`, { timeout: FIRST_BUNDLE_MS });
    await page.getByRole('button').first().waitFor({ timeout: FIRST_BUNDLE_MS });
  }

  /** A phone that has allowed everything, as a guest, at the screen of a link. */
  async function open({ path = '', guest = true, ...knobs } = {}) {
    await install({ location: 'granted', notifications: 'granted', ...knobs });
    await page.getByRole('tablist').waitFor();
    if (guest) {
      await followLink(TEST_CODE_PATH);
      await control(/^(Notlar|Notes)$/).waitFor();
    }
    if (path) await followLink(path);
  }

  async function leaveAndReturn({ now = undefined, ...knobs } = {}) {
    await turnKnobs({ active: false });
    await turnKnobs({ ...knobs, ...(now && { clockShiftMs: Date.parse(now) - Date.now() }) });
    await turnKnobs({ active: true });
  }

  return {
    install,
    open,
    followLink,
    turnKnobs,
    leaveAndReturn,
    control,
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
    tap: (name, role = 'button') => control(name, role).last().click(),
    type: (label, text) => control(label, 'textbox').or(control(label, 'searchbox')).fill(text),
  };
}

/** Playwright's `test`, with the app to drive. Anything that the app logs as a fault fails it. */
export const test = base.extend({
  app: async ({ page }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each refused request, which some tests provoke.
      const fromApp = !message.text().startsWith('Failed to load resource');
      if (fromApp && ['warning', 'error'].includes(message.type())) faults.push(message.text());
    });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH_AND_HOME_BAR });

    await run(drive(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
