import { Command } from 'commander';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { z } from 'zod';
import { startCompany } from './support/company';
import { ensureChromium } from '../scripts/chromium.mjs';

const FIELDS = ['amount', 'date', 'currency'] as const;
const label = z.string().nullish();
const sampleSchema = z.object({
  file: z.string(),
  locale: z.string(),
  expected: z.object({ amount: label, date: label, currency: label }),
});
type Sample = z.output<typeof sampleSchema>;
type Company = Awaited<ReturnType<typeof startCompany>>;

/** Scans one photo as a new user in a new browser, and reads the form. */
async function scan(browser: Browser, company: Company, path: string, locale: string, crops?: string) {
  const person = await company.hire();
  const page = await browser.newPage({ locale, viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(120_000);
  await page.goto(`${company.url}/app/receipts`);
  await page.getByTestId('sign-in-workspace').fill(person.workspaceId);
  await page.getByTestId('sign-in-email').fill(person.email);
  await page.getByTestId('sign-in-password').fill(person.password);
  await page.getByTestId('sign-in-submit').click();
  await page.getByTestId('tab-receipts').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('receipt-scan').click()]);
  await chooser.setFiles(path);
  const started = performance.now();
  await page.getByTestId('receipt-read').waitFor();
  const seconds = (performance.now() - started) / 1_000;
  const values = await Promise.all(FIELDS.map((field) => page.getByTestId(`receipt-${field}`).inputValue()));

  if (crops) {
    await page.getByTestId('receipt-amount').fill('1');
    const [reply] = await Promise.all([page.waitForResponse(/\/image$/), page.getByTestId('receipt-save').click()]);
    const { body } = await person.api.download(new URL(reply.url()).pathname);
    mkdirSync(crops, { recursive: true });
    writeFileSync(join(crops, basename(path)), body);
  }
  await page.close();
  return { seconds, values };
}

async function score(folder: string, { crops }: { crops?: string }): Promise<void> {
  const lines = readFileSync(join(folder, 'images.jsonl'), 'utf8').trim().split('\n');
  const samples: Sample[] = lines.map((line) => sampleSchema.parse(JSON.parse(line)));
  const browser = await chromium.launch({ executablePath: await ensureChromium() });
  const company = await startCompany();
  const tallies = Object.fromEntries(FIELDS.map((field) => [field, { right: 0, wrong: 0, empty: 0 }]));
  const times: number[] = [];
  try {
    for (const { file, locale, expected } of samples) {
      const { seconds, values } = await scan(browser, company, join(folder, file), locale, crops);
      const misses = FIELDS.flatMap((field, index) => {
        if (!expected[field]) return [];
        const verdict = values[index] === expected[field] ? 'right' : values[index] ? 'wrong' : 'empty';
        tallies[field][verdict] += 1;
        return verdict === 'right' ? [] : [`${field} ${values[index] || 'empty'}, not ${expected[field]}`];
      });
      times.push(seconds);
      console.log(`${file.padEnd(28)} ${seconds.toFixed(1).padStart(5)} s  ${misses.join('; ') || 'right'}`);
    }
  } finally {
    company.close();
    await browser.close();
  }
  console.table(tallies);
  console.log(`Median from photo to filled form: ${times.sort((a, b) => a - b)[times.length >> 1].toFixed(1)} s`);
}

void new Command('score:photos')
  .description('Scans photos in the browser build, and compares the form with their labels.')
  .argument('<folder>', 'holds the photos and images.jsonl: {file, locale, expected: {amount, date, currency}} a line')
  .option('--crops <folder>', 'also save each receipt, and write the image that the server then holds')
  .action(score)
  .parseAsync();
