import { expect } from 'vitest';

export const textOf = (device, id) => expect.poll(() => device.byId(id).allInnerTexts());
export const countOf = (device, id) => expect.poll(() => device.byId(id).count());

export async function startTimerOn(device, project) {
  await device.byId('start-timer').click();
  await device.byId('work-choice').filter({ hasText: project }).click();
  await device.byId('running-timer').filter({ hasText: project }).waitFor();
}

export async function addEntry(device, project, duration) {
  await device.byId('add-entry').click();
  await device.byId('entry-seconds').fill(duration);
  await device.byId('entry-project').click();
  await device.byId('work-choice').filter({ hasText: project }).click();
  await device.byId('entry-save').click();
}

export async function pickDate(device, date) {
  await device.byId('date-picker').fill(date);
  await device.byId('date-picker-done').click();
}

/** Drags a row sideways, as a thumb would. */
export async function swipe({ page }, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
