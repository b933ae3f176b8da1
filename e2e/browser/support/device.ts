import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { afterAll, expect, inject, onTestFinished } from 'vitest';
import { startNetwork } from '../../support/network';

const AXE_SOURCE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
// Chromium logs each failed request, and tests make requests fail on purpose.
const EXPECTED_LOG = /^Failed to load resource/;

let launching;
afterAll(async () => (await launching)?.close());

/**
 * Opens the app on a phone-sized browser with storage and a network of its own. Call it inside a test, which then
 * fails on any page error. With `as`, it signs that person in. Its clock starts at the company's.
 */
export async function openDevice(company, options = {}) {
  const { as, zone = 'Europe/Berlin', locale = 'en-GB', dark = false, width = 390, height = 844 } = options;
  launching ??= chromium.launch({ executablePath: inject('chromiumPath') });
  const network = await startNetwork(company.url);
  const context = await (
    await launching
  ).newContext({
    baseURL: network.url,
    viewport: { width, height },
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    hasTouch: true,
    timezoneId: zone,
    locale,
    colorScheme: dark ? 'dark' : 'light',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(20_000);
  await context.clock.install({ time: company.now() });

  const errors = [];
  context.on('weberror', (event) => errors.push(event.error().stack));
  context.on('console', (log) => log.type() === 'error' && !EXPECTED_LOG.test(log.text()) && errors.push(log.text()));
  onTestFinished(async () => {
    await context.close();
    network.close();
    expect(errors).toEqual([]);
  });

  const page = await context.newPage();
  const device = {
    page,
    context,
    network,
    /** The visible element with this test id. Screens under the current one stay in the page. */
    byId: (id) => page.getByTestId(id).filter({ visible: true }),
    byText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
    open: (path) => page.goto(`/app/${path}`),
    /** Only what the app has stored survives. It works offline too. */
    async restart() {
      await page.evaluate('navigator.serviceWorker.ready');
      await page.reload();
    },
    async setOffline(offline) {
      // Before the app hears of it, the way must be open.
      network.offline = offline;
      await context.setOffline(offline);
    },
    /** Lets time pass on this device and on the server. */
    async passTime(ms) {
      await company.passTime(ms);
      await context.clock.fastForward(ms);
    },
    /** As after a return from another app, which also syncs. */
    foreground: () => page.evaluate("document.dispatchEvent(new Event('visibilitychange'))"),
    async submitSignIn({ workspaceId, email, password }) {
      await page.getByTestId('sign-in-workspace').fill(workspaceId);
      await page.getByTestId('sign-in-email').fill(email);
      await page.getByTestId('sign-in-password').fill(password);
      await page.getByTestId('sign-in-submit').click();
    },
    async signIn(person) {
      await device.submitSignIn(person);
      await page.getByTestId('tab-more').waitFor();
    },
    /** What axe finds against WCAG 2.2 AA on the current screen. */
    async accessFaults() {
      await settle(page);
      await page.evaluate(AXE_SOURCE);
      const { violations } = await page.evaluate(
        "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })",
      );
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    },
    /** Saves a picture if SCREENSHOTS names a folder. */
    async screenshot(name, options = {}) {
      if (!process.env.SCREENSHOTS) return;
      await settle(page);
      await page.screenshot({ ...options, path: `${process.env.SCREENSHOTS}/${name}${dark ? '-dark' : ''}.png` });
    },
  };

  await device.open('');
  if (as) await device.signIn(as);
  return device;
}

/** Waits until no sheet, dialog or toast is still fading in. */
const settle = (page) =>
  page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=entrance]')].every((part) => part.style.opacity === '1'),
  );
