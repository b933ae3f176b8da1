import { RuleError, toInstant, writesOf, type Draft, type Receipt, type ReceiptFields } from '../../../domain';
import type { ImageBytes } from '../../platform/imageFolder';
import { perform, type ActionContext } from '../actions';
import type { Session } from '../session';

/** What the user sees must not wait for the lane's next round, and a failure here undoes nothing. */
const showImages = ({ uploads }: Session): Promise<void> => uploads.refresh().catch(() => void uploads.run());

/**
 * Stores a photo as it came from the camera, so that it outlives the app, and returns the id for its receipt.
 * It is never uploaded as it is: saving adds the finished image first.
 */
export async function keepScan(session: Session, photo: ImageBytes): Promise<string> {
  const { store, uploads, device } = session;
  const id = device.newId();
  await store.update(() => uploads.unsent.add(id, photo, device.moment().now));
  await showImages(session);
  return id;
}

export async function discardScan(session: Session, id: string): Promise<void> {
  const { store, uploads } = session;
  await store.update(async () => {
    if (!store.view('receipts').find(id)) await uploads.unsent.remove(id);
  });
  await showImages(session);
}

/** The draft with this id, if there is one. Refuses where it can no longer be changed. */
async function changeableDraft(session: Session, { view }: ActionContext, id: string): Promise<Receipt | undefined> {
  const receipt = view('receipts').find(id);
  if (receipt && receipt.state !== 'draft') throw new RuleError('receipt_locked');
  if (await session.uploads.unsent.isOutcomeUnknown(id)) throw new RuleError('receipt_uploading');
  return receipt;
}

/** A new receipt needs all its fields and its finished image; an edit, only what the user changed. */
export type ReceiptInput = { id: string } & (
  | { isNew: true; fields: ReceiptFields; image: ImageBytes }
  | { isNew: false; fields: Partial<ReceiptFields>; image?: ImageBytes }
);

/** The image is on disk before the draft is, so no draft is ever without it. */
export async function saveReceipt(session: Session, input: ReceiptInput): Promise<void> {
  const { id, fields, image } = input;
  await perform(session, async (context) => {
    const { user, moment } = context;
    const unsaved = { id, userId: user.id, createdAt: toInstant(moment.now), state: 'draft', deleted: false } as const;
    const setOnTheWeb = { remoteImageKey: null, projectId: null, note: '' };
    const draft: Draft<Receipt> | undefined =
      (await changeableDraft(session, context, id)) ??
      (input.isNew ? { ...unsaved, ...setOnTheWeb, ...input.fields, imageUri: '' } : undefined);
    if (!draft) throw new RuleError('not_found');
    const imageUri = image ? await session.uploads.unsent.add(id, image, moment.now) : draft.imageUri;
    return writesOf('receipts', [{ ...draft, ...fields, imageUri, deleted: false }]);
  });
  await showImages(session);
}

/** The image goes once the server has confirmed this. */
export async function deleteReceipt(session: Session, id: string): Promise<void> {
  await perform(session, async (context) => {
    const draft = await changeableDraft(session, context, id);
    return writesOf('receipts', draft ? [{ ...draft, deleted: true }] : []);
  });
}

/** Sends a refused image once more. */
export async function retryUpload({ store, uploads }: Session, id: string): Promise<void> {
  await store.update(async () => {
    const name = await uploads.unsent.newestOf(id);
    if (name && !(await uploads.unsent.isOutcomeUnknown(id))) await uploads.unsent.unmark(name);
  });
  await uploads.run();
}
