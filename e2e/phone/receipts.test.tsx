import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { differenceOf, photograph, withExif } from '../support/receiptPhotos';
import { openPhone, startCompany } from './support';
import { camera } from './support/camera';
import { disk } from './support/files';

let company;
let taxi;
beforeAll(async () => {
  [company, taxi] = await Promise.all([startCompany({ now: '2027-03-05T09:00:00+01:00' }), photograph()]);
});
afterAll(() => company.close());

/** As ML Kit reports a receipt: the labels in one block, the amounts in another, and so out of reading order. */
function recognition(words, scale = 1) {
  const part = (text, { left, top, width, height }) => {
    const [x, y, right, bottom] = [left, top, left + width, top + height].map((value) => Math.round(value * scale));
    const cornerPoints = [
      { x, y },
      { x: right, y },
      { x: right, y: bottom },
      { x, y: bottom },
    ];
    return { text, frame: { left: x, top: y, width: right - x, height: bottom - y }, cornerPoints };
  };
  const recognizedLanguages = [{ languageCode: 'en' }];
  const isLabel = ({ frame }) => frame.left === words[0].frame.left;
  const blocks = [words.filter(isLabel), words.filter((word) => !isLabel(word))].map((column) => ({
    ...part(column.map(({ text }) => text).join('\n'), column[0].frame),
    recognizedLanguages,
    lines: column.map(({ text, frame }) => ({
      ...part(text, frame),
      recognizedLanguages,
      elements: [part(text, frame)],
    })),
  }));
  return { text: blocks.map(({ text }) => text).join('\n'), blocks };
}

async function openReceipts({ photo = taxi, granted = true } = {}) {
  if (granted) camera.permission = { status: 'granted', granted: true, canAskAgain: true };
  camera.photo = photo;
  camera.recognize = async ({ width }) => recognition(photo.words, width / photo.width);
  const person = await company.hire();
  const phone = await openPhone(company, { as: person, locale: 'en-US' });
  await phone.press('tab-receipts');
  async function uploaded(count = 1) {
    await waitFor(() => expect(screen.getAllByText('to complete on web')).toHaveLength(count));
    const receipt = (await person.list('receipts')).at(-1);
    return { receipt, image: (await person.api.download(`/receipts/${receipt.id}/image`)).body };
  }
  return {
    ...phone,
    person,
    uploaded,
    async save(count = 1) {
      await screen.findByTestId('receipt-read');
      await phone.press('receipt-save');
      return uploaded(count);
    },
  };
}

const filesLeftBehind = () => [...disk.files.keys()].filter((uri) => !uri.includes('/cache/receipts/'));

/** Keeps ML Kit's answer back until the returned function is called. */
function holdReading() {
  const { recognize } = camera;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  camera.recognize = (size) => released.then(() => recognize(size));
  return release;
}

test('acceptance 8: a scanned "TOTAL 23.40" is suggested, uploaded and then read-only', async () => {
  const phone = await openReceipts();
  await screen.findByText('No receipts — tap Scan.');
  await phone.press('receipt-scan');
  await screen.findByTestId('receipt-read');
  expect(screen.getByTestId('receipt-amount')).toHaveDisplayValue('23.40');
  expect(screen.getByTestId('receipt-date')).toHaveDisplayValue('2027-03-04');

  const { receipt, image } = await phone.save();
  expect(receipt).toMatchObject({ state: 'pending_web', amount: '23.40', date: '2027-03-04' });
  const { width } = await sharp(image).metadata();
  expect(width).toBeGreaterThan(taxi.paper.width);
  expect(width).toBeLessThan(taxi.paper.width * 1.2);
  // Neither the camera's file nor a working copy is left behind.
  await waitFor(() => expect(filesLeftBehind()).toEqual([]));

  await phone.press('receipt-tile');
  await screen.findByText('Finish and submit on the web.');
  for (const field of ['amount', 'currency', 'date', 'title']) {
    expect(await screen.findByTestId(`receipt-${field}`)).toHaveProp('editable', false);
  }
});

test('a refused camera leads to the settings and to the photo library', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  const phone = await openReceipts({ granted: false });
  camera.allows = false;
  await phone.press('receipt-scan');
  await screen.findByText('Use the camera?');
  await phone.press('confirm-yes');
  await phone.press('camera-settings');
  expect(openSettings).toHaveBeenCalled();

  await phone.press('camera-import');
  expect((await phone.save()).receipt.amount).toBe('23.40');
  camera.permission = { status: 'granted', granted: true, canAskAgain: true };
  await phone.foreground();
  await waitFor(() => expect(screen.queryByTestId('camera-refused')).toBeNull());
});

test('a HEIF photo, and a turned one with GPS tags, become upright JPEGs without location', async () => {
  const phone = await openReceipts();
  // The same container as HEIC, with the codec that is free to use.
  camera.photo = {
    bytes: await sharp(taxi.bytes).heif({ compression: 'av1', effort: 0 }).toBuffer(),
    extension: 'heic',
  };
  await phone.press('receipt-import');
  const heif = await phone.save();
  camera.photo = { bytes: await withExif(taxi.bytes, 6) };
  await phone.press('receipt-scan');
  const turned = await phone.save(2);
  expect(await differenceOf(heif.image, turned.image)).toBeLessThan(3);

  const sent = [...disk.files].filter(([uri]) => uri.includes('_full/')).map(([, bytes]) => bytes);
  expect(sent).toHaveLength(2);
  for (const bytes of sent) {
    const { format, exif } = await sharp(bytes).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  }
});

test('text that ML Kit finds outside the crop widens it, also when Save comes first', async () => {
  const faint = { text: 'Paid by card', frame: { left: 1_300, top: 1_500, width: 190, height: 40 } };
  const phone = await openReceipts({ photo: { ...taxi, words: [...taxi.words, faint] } });
  const release = holdReading();
  await phone.press('receipt-scan');
  await screen.findByTestId('receipt-photo');
  await phone.type('receipt-amount', '9.90');
  await phone.type('receipt-date', '4.3.27');
  await phone.press('receipt-save');
  setTimeout(release, 500);
  expect((await sharp((await phone.uploaded()).image).metadata()).width).toBeGreaterThan(1_200);
});

test('a sideways photo is turned upright, though ML Kit reads its lines as they lie', async () => {
  const phone = await openReceipts();
  camera.photo = { bytes: await sharp(taxi.bytes).rotate(270).toBuffer() };
  const sideways = taxi.words.map(({ text, frame: { left, top, width, height } }) => ({
    text,
    frame: { left: top, top: taxi.width - left - width, width: height, height: width },
  }));
  camera.recognize = async ({ width, height }) => recognition(width > height ? sideways : taxi.words);
  await phone.press('receipt-scan');
  const { receipt, image } = await phone.save();
  expect(receipt.amount).toBe('23.40');
  const { width, height } = await sharp(image).metadata();
  expect(height).toBeGreaterThan(width);
});

test('a suggestion waits while the cursor is in its field, and is saved all the same', async () => {
  const phone = await openReceipts();
  const release = holdReading();
  await phone.press('receipt-scan');
  fireEvent(await screen.findByTestId('receipt-date'), 'focus');
  release();
  await screen.findByTestId('receipt-read');
  expect(screen.getByTestId('receipt-date')).toHaveDisplayValue('');
  expect((await phone.save()).receipt.date).toBe('2027-03-04');
});

test('Save while a retaken photo is still opening leaves no second scan behind', async () => {
  const phone = await openReceipts();
  await phone.press('receipt-scan');
  await screen.findByTestId('receipt-read');
  let release;
  camera.decoding = new Promise((resolve) => (release = resolve));
  await phone.press('receipt-retake');
  await waitFor(() => expect(screen.getByTestId('receipt-retake')).toBeDisabled());
  await phone.press('receipt-save');
  release();
  await phone.uploaded();
  await waitFor(() => expect(filesLeftBehind()).toEqual([]));
});

test('the enlarged photo is decoded at its full size', async () => {
  const phone = await openReceipts();
  await phone.press('receipt-scan');
  await phone.press('receipt-photo');
  expect((await screen.findByTestId('receipt-zoom')).findAllByProps({ resizeMethod: 'none' })).not.toHaveLength(0);
});

test('a photo survives the end of the app, at the camera on Android and in the form anywhere', async () => {
  const phone = await openReceipts();
  camera.destroysActivity = Platform.OS === 'android';
  await phone.press('receipt-scan');
  if (camera.destroysActivity) {
    await waitFor(() => expect(camera.pendingResult).not.toBeNull());
    await phone.restart();
  }
  await screen.findByTestId('receipt-read');
  await phone.restart();
  await phone.press('tab-receipts');
  await phone.press('receipts-unsaved-open');
  expect((await phone.save()).receipt.amount).toBe('23.40');
});

test('without ML Kit the form works, and a full disk is shown and loses nothing', async () => {
  const phone = await openReceipts();
  camera.recognize = () => Promise.reject(new Error('Not linked'));
  await phone.press('receipt-scan');
  await screen.findByText('Could not read it. Please type it in.');
  await phone.type('receipt-amount', '23,40');
  disk.isFull = true;
  await phone.press('receipt-save');
  await screen.findByText(/^This was not saved/);
  expect(await phone.person.list('receipts')).toEqual([]);
  disk.isFull = false;
  expect((await phone.save()).receipt).toMatchObject({ amount: '23.40', currency: 'USD', date: null });
});
