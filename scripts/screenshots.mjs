// Draws the README's pictures from the demo workspace in the browser build.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { ensureChromium } from './chromium.mjs';

const PHONE = { width: 390, height: 844 };
const GAP = 16;
const TIMER_MS = 42 * 60_000;
const SCREENS = [
  ['today', 'running-timer'],
  ['week', 'entry'],
  ['balance', 'balance-difference'],
  ['absences', 'absence-card'],
  ['receipts', 'receipt-thumbnail'],
];

async function signInAndStartWork(page) {
  await page.goto('/app/');
  await page.getByTestId('sign-in-workspace').fill('demo');
  await page.getByTestId('sign-in-email').fill('employee@demo.example');
  await page.getByTestId('sign-in-password').fill('demo-password');
  await page.getByTestId('sign-in-submit').click();
  await page.getByTestId('clock-button').click();
  await page.getByTestId('add-entry').click();
  await page.getByTestId('entry-seconds').fill('2:15');
  await page.getByTestId('entry-save').click();
  await page.getByTestId('quick-start').nth(1).click();
  await page.getByTestId('running-timer').waitFor();
  await page.clock.fastForward(TIMER_MS);
}

async function photograph(page, colorScheme) {
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  const shots = [];
  for (const [path, landmark] of SCREENS) {
    await page.goto(`/app/${path}`);
    await page.getByTestId(landmark).filter({ visible: true }).first().waitFor();
    await page.waitForLoadState('networkidle');
    shots.push(await page.screenshot());
  }
  const width = shots.length * (PHONE.width + GAP) - GAP;
  await sharp({ create: { width, height: PHONE.height, channels: 4, background: '#0000' } })
    .composite(shots.map((input, index) => ({ input, top: 0, left: index * (PHONE.width + GAP) })))
    .png({ palette: true })
    .toFile(`docs/images/${colorScheme}.png`);
}

const data = mkdtempSync(join(tmpdir(), 'tth-screenshots-'));
const browser = await chromium.launch({ executablePath: await ensureChromium() });
const server = spawn(process.execPath, ['dist/tth.mjs', 'serve', '--demo', '--port', '0', '--data', data], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, DATABASE_URL: '' },
});
try {
  const [baseURL] = /http\S+/.exec(await once(server.stdout, 'data'));
  const page = await browser.newPage({ baseURL, viewport: PHONE, locale: 'en-GB' });
  // The clock starts in the past, so that it agrees with the server's once the timer has run.
  await page.clock.install({ time: Date.now() - TIMER_MS });
  await signInAndStartWork(page);
  mkdirSync('docs/images', { recursive: true });
  for (const colorScheme of ['light', 'dark']) await photograph(page, colorScheme);
} finally {
  await browser.close();
  server.kill();
  await once(server, 'exit');
  rmSync(data, { recursive: true });
}
