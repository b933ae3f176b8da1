import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  pending: 'Sync ausstehend',
  refusedBecause: 'Nicht synchronisiert: {{reason}}',
  title: 'Synchronisierung',
  now: 'Jetzt synchronisieren',
  explanation: 'Alles wird zuerst auf diesem Gerät gespeichert und gesendet, sobald der Server erreichbar ist.',
  upToDate: 'Alles ist synchronisiert',
  nothingWaiting: 'Nichts wartet auf das Senden',
  lastSynced: 'Zuletzt synchronisiert: {{when}}',
  offline: 'Offline. Sie können weiterarbeiten.',
  offlineWaiting_one: 'Offline. {{count}} Änderung wird später gesendet.',
  offlineWaiting_other: 'Offline. {{count}} Änderungen werden später gesendet.',
  waiting_one: '{{count}} Änderung wartet auf das Senden',
  waiting_other: '{{count}} Änderungen warten auf das Senden',
  toDecide_one: '{{count}} Änderung braucht Ihre Entscheidung',
  toDecide_other: '{{count}} Änderungen brauchen Ihre Entscheidung',
  correct: 'Korrigieren',
  deleted: 'Gelöscht',
  clock: {
    title: 'Die Uhr dieses Geräts scheint falsch zu gehen',
    message:
      'Sie weicht um {{minutes}} Min. vom Server ab, daher können erfasste Zeiten falsch sein. Stellen Sie Datum und Uhrzeit auf automatisch.',
  },
  discard: {
    title: 'Diese Änderung verwerfen?',
    new: 'Es gibt sie nur auf diesem Gerät, und sie geht verloren.',
    edit: 'Danach gilt wieder die Fassung auf dem Server.',
  },
  conflict: {
    current: 'Aktuelle Fassung',
    keep: 'Aktuelle behalten',
    lost: {
      why: 'Eine spätere Änderung von anderswo hat Ihre ersetzt.',
      other: 'Ihre Fassung',
      take: 'Meine übernehmen',
    },
    replaced: { why: 'Ihre Änderung hat eine andere ersetzt.', other: 'Ersetzte Fassung', take: 'Ersetzte übernehmen' },
  },
  kinds: {
    'time-entries': 'Zeiteintrag',
    presence: 'Arbeitszeit',
    absences: 'Abwesenheitsantrag',
    receipts: 'Beleg',
    messages: 'Nachricht',
    todos: 'Aufgabe',
    me: 'Profil',
    other: 'Datensatz',
  },
  firstPull: {
    title: 'Ihre Daten werden geladen',
    message: 'Das geschieht einmal. Danach funktioniert die App auch offline.',
  },
  problem: {
    unreachable: 'Der Server ist nicht erreichbar. Die App versucht es weiter.',
    storage_failed: 'Dieses Gerät konnte Ihre Daten nicht speichern. Geben Sie Speicher frei.',
  },
};
