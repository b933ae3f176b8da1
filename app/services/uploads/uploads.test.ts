import sharp from 'sharp';
import { offline, reconnect, shown, startRig } from '../testing/rig';
import { overHttp } from '../testing/testPhone';
import { deleteReceipt, keepScan, retryUpload, saveReceipt } from './receiptActions';

const jpeg = async (width) =>
  new Uint8Array(
    await sharp({ create: { width, height: 40, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer(),
  );
const [original, finished, retaken] = await Promise.all([90, 30, 20].map(jpeg));
const fields = { title: 'Taxi', date: '2027-03-01', amount: '23.40', currency: 'EUR' };

const isUpload = ({ method, url }) => method === 'post' && url.endsWith('/image');
const answer = (status, data) => async (config) => ({ status, data, config, headers: {}, statusText: '' });
/** Sends uploads another way, and counts them. */
function divertUploads(phone, way) {
  const upload = vi.fn(way);
  phone.network = (request) => (isUpload(request) ? upload(request) : overHttp(request));
  return upload;
}

async function scan(phone, image = finished) {
  const id = await keepScan(phone.session, original);
  await saveReceipt(phone.session, { id, isNew: true, fields, image });
  return id;
}
const edit = (phone, id, image?) => saveReceipt(phone.session, { id, isNew: false, fields: { title: 'Cab' }, image });
const unsent = (phone) => phone.session.uploads.state.getState().images;
const keptFiles = (phone) => [...phone.images.keys()].filter((path) => path.startsWith('kept/'));
const imageOn = async ({ api }, id) => new Uint8Array((await api.download(`/receipts/${id}/image`)).body);

test('the finished image is uploaded, never the original, and is then a copy that works offline', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  const id = await scan(phone);
  await phone.session.flush();
  expect(await imageOn(rig.user, id)).toEqual(finished);
  expect(await shown(phone, 'receipts')).toMatchObject([{ id, state: 'pending_web', ...fields }]);
  expect(keptFiles(phone)).toEqual([]);
  await expect(edit(phone, id)).rejects.toMatchObject({ code: 'receipt_locked' });

  phone.network = offline;
  await phone.restart();
  expect(phone.images.get(await phone.session.uploads.uploaded.uriOf(id, 'thumb'))).toEqual(finished);
});

test('after a lost reply the draft is locked, also after a restart, until the repeat is answered', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  divertUploads(phone, (request) => ((phone.network = offline), overHttp(request).then(offline)));
  const id = await scan(phone);
  await phone.session.flush();
  await phone.restart();
  await expect(edit(phone, id)).rejects.toMatchObject({ code: 'receipt_uploading' });
  await expect(deleteReceipt(phone.session, id)).rejects.toMatchObject({ code: 'receipt_uploading' });
  expect(phone.session.unsyncedCount()).toBe(1);

  await reconnect(phone);
  expect(await shown(phone, 'receipts')).toMatchObject([{ state: 'pending_web', title: 'Taxi' }]);
  expect(phone.session.unsyncedCount()).toBe(0);
});

test.each([
  [413, '<html>Too large</html>', 'image_refused_size'],
  [415, JSON.stringify({ code: 'not_an_image', message: 'No image' }), 'not_an_image'],
])('a %d is flagged, kept and not retried until the user acts', async (status, body, code) => {
  const rig = await startRig();
  const phone = await rig.phone();
  const upload = divertUploads(phone, answer(status, body));
  const id = await scan(phone);
  await phone.session.flush();
  await phone.restart();
  await phone.session.flush();
  expect(upload).toHaveBeenCalledTimes(1);
  expect(unsent(phone)).toMatchObject([{ id, status: 'refused', refusal: { code } }]);

  await retryUpload(phone.session, id);
  expect(upload).toHaveBeenCalledTimes(2);
  phone.network = overHttp;
  await edit(phone, id, retaken);
  await phone.session.flush();
  expect(await imageOn(rig.user, id)).toEqual(retaken);
});

test('a portal’s 200 proves nothing, and an image that always fails holds up no other', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  phone.network = offline;
  const [first, second] = [await scan(phone), await scan(phone)];
  divertUploads(phone, (request) => (request.url.includes(first) ? answer(200, '<html>') : overHttp)(request));
  await phone.session.flush();
  expect(unsent(phone)).toMatchObject([{ id: first, status: 'unknown' }]);
  expect(await imageOn(rig.user, second)).toEqual(finished);
});

test('a stalled upload delays no other write, and is given up and repeated', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  const upload = divertUploads(
    phone,
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await scan(phone);
  await vi.waitUntil(() => upload.mock.calls.length > 0, 10_000);
  await scan(phone);
  await phone.session.sync.run();
  expect(await rig.user.api.list('receipts')).toHaveLength(2);

  phone.network = overHttp;
  phone.timers.find(({ ms }) => ms === 45_000).task();
  await phone.session.flush();
  expect(unsent(phone)).toEqual([]);
});

test('an expired token is refreshed for the upload', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  divertUploads(phone, overHttp).mockImplementationOnce((request) => (rig.at('20:00'), overHttp(request)));
  await scan(phone);
  const token = phone.disk.secrets.get('tth.accessToken');
  await phone.session.flush();
  expect(phone.disk.secrets.get('tth.accessToken')).not.toBe(token);
  expect(await shown(phone, 'receipts')).toMatchObject([{ state: 'pending_web' }]);
});

test('a draft that is being edited waits, and one scanned elsewhere is never sent from here', async () => {
  const rig = await startRig();
  const [phone, other] = [await rig.phone(), await rig.phone()];
  const upload = divertUploads(other, overHttp);
  phone.network = offline;
  const id = await scan(phone);
  const release = phone.session.uploads.hold(id);
  await reconnect(phone);
  await other.session.flush();
  await edit(other, id);
  await other.session.flush();
  expect(await rig.user.api.list('receipts')).toMatchObject([{ state: 'draft', title: 'Cab' }]);

  release();
  await phone.session.flush();
  expect(await imageOn(rig.user, id)).toEqual(finished);
  expect(upload).not.toHaveBeenCalled();
});

test.each(['is killed', 'finds the disk full'])(
  'whichever write the app %s at, the photo is not lost',
  async (mishap) => {
    const rig = await startRig();
    for (let writesLeft = 0, struck = true; struck; writesLeft++) {
      const user = await rig.workspace.addUser();
      const phone = await rig.phone(user);
      const id = await keepScan(phone.session, original);
      const { session } = phone;
      let count = 0;
      struck = false;
      phone.beforeWrite = () => {
        if (count++ < writesLeft) return;
        struck = true;
        if (mishap === 'is killed') phone.kill();
        throw new Error(mishap);
      };
      const save = (to) => saveReceipt(to, { id, isNew: true, fields, image: finished });
      const isSaved = await save(session).then(
        () => true,
        () => false,
      );
      await session.flush();

      phone.beforeWrite = () => {};
      await phone.restart();
      if (!isSaved) {
        expect(unsent(phone)).toMatchObject([{ id, status: 'unsaved' }]);
        await save(phone.session);
      }
      await phone.session.flush();
      expect(await user.api.list('receipts')).toMatchObject([{ id, state: 'pending_web' }]);
      expect(await imageOn(user, id)).toEqual(finished);
      expect(keptFiles(phone)).toEqual([]);
    }
  },
);

test('losing the stored copies of the records loses no image', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  divertUploads(phone, offline);
  const id = await scan(phone);
  await phone.session.flush();
  phone.disk.cache.clear();
  phone.network = offline;
  await phone.restart();
  await phone.session.flush();
  expect(unsent(phone).map(({ status }) => status)).toEqual(['waiting']);
  await reconnect(phone);
  expect(await imageOn(rig.user, id)).toEqual(finished);
});

test('a deleted draft takes its image along, and sign-out counts and wipes the rest', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  phone.network = offline;
  await deleteReceipt(phone.session, await scan(phone));
  await reconnect(phone);
  expect(phone.images.size).toBe(0);

  await scan(phone);
  await phone.session.flush();
  phone.network = offline;
  await scan(phone);
  await keepScan(phone.session, original);
  expect(await phone.sessions.prepareSignOut()).toBe(2);
  await phone.sessions.signOut();
  expect(phone.images.size).toBe(0);
});

test('copies of the server’s images are bounded', async () => {
  const phone = await (await startRig()).phone();
  for (let index = 0; index < 25; index++) await phone.session.uploads.uploaded.keep(`r${index}`, 'full', finished);
  expect(phone.images.size).toBe(20);
  expect([...phone.images.keys()].at(-1)).toContain('.r24.');
});
