import type { receiptFaults as english } from '../../../../domain/faults/receipts';
import type { FaultTexts } from '../../translation';

export const receiptFaults: FaultTexts<typeof english> = {
  receipt_locked: 'Dieser Beleg ist schon hochgeladen. Ändern Sie ihn im Web.',
  receipt_web_submits: 'Ein Beleg wird im Web eingereicht, nachdem sein Bild hochgeladen ist.',
  image_too_large: 'Ein Bild darf höchstens 20 MB und 50 Megapixel haben.',
  not_an_image: 'Diese Datei ist kein lesbares Bild.',
};
