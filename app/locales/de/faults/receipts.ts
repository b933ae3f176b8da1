import type { receiptFaults as english } from '../../../../domain/faults/receipts';
import type { FaultTexts } from '../../translation';

export const receiptFaults: FaultTexts<typeof english> = {
  receipt_locked: 'Dieser Beleg ist schon hochgeladen. Ändern Sie ihn im Web.',
  receipt_deletion_locked: 'Dieser Beleg wurde gelöscht, und mit ihm sein Foto.',
  receipt_web_submits: 'Ein Beleg wird im Web eingereicht, nachdem sein Bild hochgeladen ist.',
  receipt_uploading: 'Dieser Beleg wird gerade hochgeladen und lässt sich jetzt nicht ändern.',
  date_unreadable: 'Das ist kein Datum. Schreiben Sie es wie {{example}}.',
  image_refused_size: 'Der Server nimmt ein Bild dieser Größe nicht an.',
  receipt_not_waiting: 'Dieser Beleg wartet nicht auf den Abschluss.',
  image_too_large: 'Ein Bild darf höchstens 20 MB und 50 Megapixel haben.',
  not_an_image: 'Diese Datei ist kein lesbares Bild.',
};
