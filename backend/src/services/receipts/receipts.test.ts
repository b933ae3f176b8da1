import sharp from 'sharp';
import { blank, uploadedReceipt } from '../../../testing/images';
import { at, refusal, setScene, times } from '../../../testing/scene';
import { newId } from '../../../testing/testServer';

const scene = setScene();
const draft = (fields = {}) => scene.api.must('post', '/receipts', { id: newId(), currency: 'EUR', ...fields });
const imageOf = async (id, query = '') => (await scene.api.download(`/receipts/${id}/image${query}`)).body;
const finish = (id, move, body) => scene.office.post(`/office/receipts/${id}/${move}`, body);

test('uploads at once and repeats store one image, and a clean JPEG is kept as it is', async () => {
  const { id } = await draft();
  const photo = await blank(1_200, 1_600).jpeg().toBuffer();
  const replies = await Promise.all(times(5, () => scene.api.upload(id, photo)));
  replies.push(await scene.api.upload(id, await blank().png().toBuffer()));
  const [stored] = await scene.api.list('receipts');
  expect(stored).toMatchObject({ state: 'pending_web', remoteImageKey: expect.any(String) });
  expect(replies.map(({ body }) => body)).toEqual(times(6, () => stored));
  expect(await imageOf(id)).toEqual(photo);
  expect(await sharp(await imageOf(id, '?size=thumb')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 480,
    height: 640,
  });
});

// Where the stored picture's top left corner belongs once it is upright, as [right, bottom].
const CORNERS = { 1: [0, 0], 2: [1, 0], 3: [1, 1], 4: [0, 1], 5: [0, 0], 6: [1, 0], 7: [1, 1], 8: [0, 1] };

test.each(Object.entries(CORNERS))(
  'EXIF orientation %s comes back upright, without location',
  async (orientation, [right, bottom]) => {
    const mark = { create: { width: 20, height: 20, channels: 3, background: 'black' } };
    const photo = await blank(60, 100)
      .composite([{ input: mark, left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
      .withMetadata({ orientation: Number(orientation) })
      .jpeg()
      .toBuffer();
    const { id } = await draft();
    await scene.api.upload(id, photo);
    const stored = sharp(await imageOf(id));
    const { width, height, exif } = await stored.metadata();
    expect([width, height, exif]).toEqual(orientation > 4 ? [100, 60, undefined] : [60, 100, undefined]);
    const pixels = await stored.greyscale().raw().toBuffer();
    expect(pixels[(bottom ? height - 5 : 5) * width + (right ? width - 5 : 5)]).toBeLessThan(50);
  },
);

test.each(['png', 'webp'])('a %s becomes a JPEG', async (format) => {
  const { id } = await draft();
  await scene.api.upload(id, await blank().toFormat(format).toBuffer());
  expect(await sharp(await imageOf(id)).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
});

test('what is no whole photo is refused, and the receipt stays a draft', async () => {
  const receipt = await draft();
  const noise = { width: 400, height: 400, channels: 3, noise: { type: 'gaussian' } };
  const photo = await sharp({ create: noise }).jpeg().toBuffer();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of [
    Buffer.from('text'),
    Buffer.alloc(0),
    Buffer.from(drawing),
    photo.subarray(0, photo.length / 2),
  ]) {
    expect(await scene.api.upload(receipt.id, file)).toMatchObject(refusal(415, 'not_an_image'));
  }
  expect(await scene.api.upload(receipt.id, photo, 'file')).toMatchObject(refusal(400, 'malformed', 'image'));
  expect(await scene.api.post(`/receipts/${receipt.id}/image`, { image: 'x' })).toMatchObject(
    refusal(415, 'unsupported_type'),
  );
  expect(await scene.api.upload((await draft({ deleted: true })).id, photo)).toMatchObject(refusal(404, 'not_found'));
  expect(await scene.api.list('receipts')).toContainEqual(receipt);
});

test('only the owner uploads, and only the owner and the office see the image', async () => {
  const { id } = await uploadedReceipt(scene.api, newId());
  const path = `/receipts/${id}/image`;
  expect(await scene.office.download(path)).toMatchObject({ status: 200, headers: { 'content-type': 'image/jpeg' } });
  expect((await scene.server.api.get(path)).status).toBe(401);
  for (const { api } of [await scene.workspace.addUser(), (await scene.server.createWorkspace()).office]) {
    for (const query of ['', '?size=thumb']) expect((await api.get(path + query)).status).toBe(404);
  }
  expect((await scene.office.upload((await draft()).id, await imageOf(id))).status).toBe(404);
});

test("the app sets none of the server's fields, and nothing after the upload", async () => {
  const post = (fields) => scene.api.post('/receipts', { id: newId(), currency: 'EUR', ...fields });
  expect(await draft({ remoteImageKey: 'x', projectId: 'x', note: 'x' })).toMatchObject({
    remoteImageKey: null,
    projectId: null,
    note: '',
  });
  for (const state of ['pending_web', 'submitted'])
    expect(await post({ state })).toMatchObject(refusal(409, 'receipt_web_submits'));
  const uploaded = await uploadedReceipt(scene.api, newId(), { changeId: 'saved' });
  for (const changes of [
    { title: 'New' },
    { deleted: true },
    { state: 'submitted' },
    { state: 'draft', updatedAt: at('01:00') },
  ]) {
    expect(await post({ ...uploaded, ...changes })).toMatchObject(refusal(409, 'receipt_locked'));
  }
  for (const repeat of [uploaded, { id: uploaded.id, changeId: 'saved' }])
    expect((await post(repeat)).body).toEqual(uploaded);
});

test('the office corrects, then submits or discards, a waiting receipt', async () => {
  expect(await finish((await draft()).id, 'submit')).toMatchObject(refusal(409, 'receipt_not_waiting'));
  const { id } = await uploadedReceipt(scene.api, newId());
  expect(await finish(id, 'save', { projectId: 'none' })).toMatchObject(refusal(422, 'unknown_project'));
  const { body: saved } = await finish(id, 'save', { projectId: scene.work.projectId, note: 'Airport' });
  expect(await scene.office.must('get', '/office/receipts')).toEqual({ items: [saved] });
  const { body: submitted } = await finish(id, 'submit', { amount: '24.00' });
  expect(submitted).toMatchObject({ state: 'submitted', title: 'Taxi', amount: '24.00', note: 'Airport' });
  expect((await finish(id, 'submit')).body).toEqual(submitted);
  for (const [move, body] of [['discard'], ['submit', { amount: '1.00' }]])
    expect((await finish(id, move, body)).status).toBe(409);
  expect(await scene.api.list('receipts')).toContainEqual(submitted);
  expect((await finish((await uploadedReceipt(scene.api, newId())).id, 'discard')).body.deleted).toBe(true);
  expect(await scene.office.must('get', '/office/receipts')).toEqual({ items: [] });
});
