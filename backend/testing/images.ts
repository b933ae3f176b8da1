import sharp from 'sharp';

export const blank = (width = 300, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

/** An uploaded receipt, waiting on the web. */
export async function uploadedReceipt(api, id: string, fields = {}) {
  await api.must('post', '/receipts', { id, title: 'Taxi', amount: '23.40', currency: 'EUR', ...fields });
  const { status, body } = await api.upload(id, await blank().jpeg().toBuffer());
  if (status !== 200) throw new Error(`The upload answered ${status}`);
  return body;
}
