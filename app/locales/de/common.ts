import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Time Tracking Holiday',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  clear: 'Leeren',
  continue: 'Weiter',
  copied: 'In die Zwischenablage kopiert.',
  date: 'Datum',
  delete: 'Löschen',
  discard: 'Verwerfen',
  done: 'Fertig',
  loading: 'Wird geladen',
  nothingFound: 'Nichts gefunden.',
  search: 'Suche',
  notNow: 'Nicht jetzt',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  undo: 'Rückgängig',
  chooseDate: 'Datum wählen',
  shareFailed: 'Das Teilen hat nicht geklappt.',
  unexpected: 'Das hat nicht geklappt. Versuchen Sie es erneut.',
  leave: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben sind noch nicht gespeichert.',
    stay: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    message: 'Alles, was Sie gespeichert haben, ist noch auf diesem Gerät.',
    action: 'Zurück zum Start',
  },
};
