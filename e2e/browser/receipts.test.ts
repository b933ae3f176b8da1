import sharp from 'sharp';
import { differenceOf, photograph, TAXI_ROWS, withExif } from '../support/receiptPhotos';
import { startCompany } from './support';
import { openReceiptsTab } from './support/receipts';

const company = await startCompany({ now: '2027-03-05T09:00:00+01:00' });
afterAll(company.close);
const taxi = await photograph({ tilt: 5 });
const UPLOAD = /^POST \/receipts\/.*\/image/;

const openReceipts = (options = {}) => openReceiptsTab(company, taxi.bytes, options);

test('acceptance 8: a scanned "TOTAL 23.40" is suggested, uploaded and then read-only', async () => {
  const app = await openReceipts();
  await app.byText('No receipts — tap Scan.').waitFor();
  expect(app.network.requests.filter((line) => line.includes('/ocr/'))).toEqual([]);
  await app.screenshot('receipts-empty');

  await app.scan();
  await app.whenRead();
  expect([await app.valueOf('amount'), await app.valueOf('date')]).toEqual(['23.40', '2027-03-04']);
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot('receipt-form');
  await app.byId('receipt-save').click();

  const { receipt } = await app.uploaded();
  expect(receipt).toMatchObject({ amount: '23.40', date: '2027-03-04', title: expect.stringMatching(/city taxi/i) });
  await app.byText('to complete on web').waitFor();
  await app.byId('receipt-saved').waitFor({ state: 'hidden' });
  expect(await app.accessFaults()).toEqual([]);
  await app.byId('receipt-tile').click();
  for (const field of ['amount', 'currency', 'date', 'title']) {
    expect(await app.byId(`receipt-${field}`).isEditable()).toBe(false);
  }
  expect(await app.byId('receipt-delete').or(app.byId('receipt-save')).count()).toBe(0);
  expect(await app.accessFaults()).toEqual([]);
  const [web] = await Promise.all([app.context.waitForEvent('request', /web/), app.byId('receipt-web-link').click()]);
  expect(new URL(web.url()).pathname).toBe(`/web/receipts/${receipt.id}`);

  await company.office.api.must('post', `/office/receipts/${receipt.id}/submit`, {});
  await app.foreground();
  await app.byText('submitted').first().waitFor();
});

test('Save during the reading waits for it, and the next scan follows at once', async () => {
  const app = await openReceipts();
  await app.scan();
  await app.byId('receipt-save').click();
  expect((await app.uploaded()).receipt.amount).toBe('23.40');

  await app.scan();
  await app.whenRead();
  await app.byId('receipt-duplicate').waitFor();
  await app.byId('receipt-offer').first().click();
  await app.byId('receipt-duplicate').waitFor({ state: 'hidden' });
  const offered = await app.valueOf('amount');
  const rows = TAXI_ROWS.filter(([label]) => label !== 'Date');
  await app.choose('receipt-save-next', (await photograph({ rows })).bytes);
  expect((await app.uploaded(2)).receipt.amount).toBe(offered);

  await app.byId('receipt-saved').waitFor({ state: 'hidden' });
  await app.whenRead();
  expect([await app.valueOf('amount'), await app.valueOf('date')]).toEqual(['23.40', '']);
});

test('a suggestion never replaces typed text, and a field that cannot be read says why', async () => {
  const app = await openReceipts({ locale: 'de-DE' });
  await app.scan();
  await app.byId('receipt-amount').fill('19,90');
  await app.byId('receipt-date').fill('31.2.');
  await app.whenRead();
  expect([await app.valueOf('amount'), await app.valueOf('date')]).toEqual(['19,90', '31.2.']);
  await app.byId('receipt-save').click();
  await app.byText('Das ist kein Datum. Schreiben Sie es wie 2027-03-05.').waitFor();
  await app.typeAndSave('23,40');
  expect((await app.uploaded()).receipt).toMatchObject({ amount: '23.40', currency: 'EUR', date: '2027-03-04' });
});

test('when reading fails the form still works, and asks before it locks an empty amount', async () => {
  const app = await openReceipts();
  app.network.refuse(/traineddata/, 503, {});
  await app.scan();
  await app.byText('Could not read it. Please type it in.').waitFor();
  await app.byId('receipt-save').click();
  await app.byId('confirm-no').click();
  expect(await app.person.list('receipts')).toEqual([]);
  await app.byId('receipt-save').click();
  await app.byId('confirm-yes').click();
  expect((await app.uploaded()).receipt).toMatchObject({ amount: null, currency: 'GBP' });
});

test('scanned offline, killed before and after saving, and online again: uploaded once', async () => {
  const app = await openReceipts();
  await app.page.evaluate('navigator.serviceWorker.ready');
  await app.setOffline(true);
  await app.scan();
  await app.byId('receipt-photo').waitFor();
  await app.open('receipts');
  await app.byId('receipts-unsaved-open').click();
  await app.typeAndSave();
  await app.restart();
  await app.byId('receipt-thumbnail').waitFor();
  await app.byId('pending-sync').waitFor();

  await app.byId('receipt-tile').click();
  await app.typeAndSave('12.50');
  await app.setOffline(false);
  expect((await app.uploaded()).receipt.amount).toBe('12.50');
  await app.byText('to complete on web').waitFor();
  expect(app.network.requests.filter((line) => UPLOAD.test(line))).toHaveLength(1);

  const other = await openReceipts({ as: app.person });
  await other.byId('receipt-thumbnail').waitFor();
  await other.setOffline(true);
  await other.restart();
  await other.byId('receipt-thumbnail').waitFor();
});

test('an upload that gets 413 is flagged and kept, and a tighter crop sends it again', async () => {
  const app = await openReceipts();
  app.network.refuse(UPLOAD, 413, 'Request Entity Too Large', 1);
  await app.scan();
  await app.typeAndSave();
  await app.byId('upload-refused-chip').waitFor();
  await app.restart();
  await app.byId('receipts-refused-open').click();
  await app.byId('upload-refused').waitFor();
  expect(app.network.requests.filter((line) => UPLOAD.test(line))).toEqual([]);

  await app.byId('receipt-crop').click();
  expect(await app.accessFaults()).toEqual([]);
  const [top, bottom] = [await app.byId('crop-top').boundingBox(), await app.byId('crop-bottom').boundingBox()];
  await app.byId('crop-bottom').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(bottom.x + 22, (top.y + bottom.y) / 2 + 22, { steps: 3 });
  await app.page.mouse.up();
  await app.byId('crop-done').click();
  await app.byId('receipt-save').click();
  const { receipt, image } = await app.uploaded();
  const { width, height } = await sharp(image).metadata();
  expect(height / width).toBeCloseTo(taxi.paper.height / taxi.paper.width / 2, 1);
  expect(receipt.amount).toBe('9.90');
});

test('a file that is no image is named as such, and a retake and a turn put it right', async () => {
  const app = await openReceipts();
  await app.choose('receipt-import', Buffer.from('%PDF-1.7'), 'application/pdf');
  await app.byText('This file is not an image that can be read.').waitFor();
  await app.scan(Buffer.from('not a photo'));
  await app.page.getByText(/cannot be opened as a photo/).waitFor();
  expect(await app.byId('receipt-save').isDisabled()).toBe(true);
  // Without a date, the app does not turn it by itself.
  const undated = await photograph({ rows: TAXI_ROWS.filter(([label]) => label !== 'Date') });
  await app.choose('receipt-retake', await sharp(undated.bytes).rotate(270).toBuffer());
  await app.byId('receipt-photo').waitFor();
  await app.byId('receipt-rotate').click();
  await expect.poll(() => app.valueOf('amount'), { timeout: 90_000 }).toBe('23.40');
  await app.byId('receipt-save').click();
  await app.uploaded();
  await app.byText('to complete on web').waitFor();
  expect(await app.byId('receipts-unsaved').count()).toBe(0);
});

test('a photo that lies on its side is turned upright and read', async () => {
  const app = await openReceipts();
  await app.scan(await sharp(taxi.bytes).rotate(90).toBuffer());
  await app.whenRead();
  expect([await app.valueOf('amount'), await app.valueOf('date')]).toEqual(['23.40', '2027-03-04']);
});

test('EXIF orientations 1 to 8 with GPS tags give the same upright JPEG without location', async () => {
  const app = await openReceipts();
  app.network.refuse(/\/ocr\//, 503, {});
  const small = await sharp(taxi.bytes).resize(750).toBuffer();
  let upright;
  for (let orientation = 1; orientation <= 8; orientation++) {
    await app.scan(await withExif(small, orientation));
    await app.typeAndSave();
    const { image } = await app.uploaded(orientation);
    expect(await sharp(image).metadata()).not.toHaveProperty('exif');
    expect(await differenceOf(image, (upright ??= image))).toBeLessThan(3);
  }
});

test('a 15 MB capture of 4000×3000 with the total at its right edge is shrunk, and keeps the total', async () => {
  const app = await openReceipts();
  const photo = await photograph({ width: 4000, height: 3000, left: 3100, top: 900, grain: 10 });
  expect(photo.bytes.length).toBeGreaterThan(15_000_000);
  await app.scan(photo.bytes);
  await app.byId('receipt-save').click();
  const { receipt, image } = await app.uploaded();
  expect(receipt.amount).toBe('23.40');
  expect(image.length).toBeLessThan(600_000);
  expect((await sharp(image).metadata()).width).toBeLessThan(1_400);

  await app.scan(image);
  await app.whenRead();
  expect(await app.valueOf('amount')).toBe('23.40');
});

test('the grid loads older months as it scrolls, filters by state, and says where a photo is', async () => {
  const person = await company.hire();
  const ids = Array.from({ length: 120 }, (_, index) => `${person.id}-${index}`);
  for (const [index, id] of ids.entries()) {
    const createdAt = new Date(company.now() - (index + 1) * 3 * 86_400_000).toISOString();
    await person.api.must('post', '/receipts', {
      id,
      title: `Paper ${index}`,
      amount: '1.10',
      currency: 'EUR',
      createdAt,
    });
  }
  await person.api.upload(ids.at(-1), taxi.bytes);
  const app = await openReceipts({ as: person });
  await app.byText('Photo is on another device').first().waitFor();
  expect(await app.byId('receipts-waiting').textContent()).toBe('1');
  expect(await app.byId('receipt-tile').count()).toBeLessThan(60);

  const scrolledToEnd = async () => {
    await app.byId('receipt-grid').evaluate((grid) => (grid.scrollTop += 1_500));
    return app.byText('Paper 119').count();
  };
  await expect.poll(scrolledToEnd, { timeout: 60_000 }).toBe(1);
  await app.byId('receipt-filter-pending_web').click();
  await expect.poll(() => app.byId('receipt-tile').count()).toBe(1);
  await app.byId('receipt-filter-submitted').click();
  await app.byText('No receipts in this state.').waitFor();

  await app.byId('receipt-filter-draft').click();
  await app.byText('Paper 0').click();
  await app.byId('receipt-delete').click();
  await app.byId('confirm-yes').click();
  await expect
    .poll(async () => (await person.list('receipts')).filter(({ deleted }) => deleted))
    .toMatchObject([{ id: ids[0] }]);
});
