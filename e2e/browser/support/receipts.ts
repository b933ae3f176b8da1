import { expect } from 'vitest';
import { openDevice } from './device';

/** A signed-in device on the Receipts tab, whose camera gives `photo` unless a scan names another. */
export async function openReceiptsTab(company, photo, options = {}) {
  const person = options.as ?? (await company.hire());
  const device = await openDevice(company, { ...options, as: person });
  await device.byId('tab-receipts').click();
  const choose = async (button, buffer, mimeType = 'image/jpeg') => {
    const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.byId(button).click()]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType, buffer });
  };
  const uploaded = async (count = 1) => {
    const waiting = async () => (await person.list('receipts')).filter(({ state }) => state === 'pending_web');
    await expect.poll(waiting).toHaveLength(count);
    const receipt = (await waiting()).at(-1);
    return { receipt, image: (await person.api.download(`/receipts/${receipt.id}/image`)).body };
  };
  return {
    ...device,
    person,
    choose,
    uploaded,
    scan: (buffer = photo) => choose('receipt-scan', buffer),
    valueOf: (field) => device.byId(`receipt-${field}`).inputValue(),
    whenRead: () => device.byId('receipt-read').waitFor({ timeout: 90_000 }),
    /** With both typed, saving does not wait for the reading. */
    async typeAndSave(amount = '9.90') {
      await device.byId('receipt-amount').fill(amount);
      await device.byId('receipt-date').fill('4.3.27');
      await device.byId('receipt-save').click();
      await device.byId('receipt-save').waitFor({ state: 'hidden' });
    },
  };
}
