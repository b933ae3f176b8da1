import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  pending: 'Sync ausstehend',
  refusedBecause: 'Nicht synchronisiert: {{reason}}',
  firstPull: {
    title: 'Ihre Daten werden geladen',
    message: 'Das geschieht einmal. Danach funktioniert die App auch offline.',
  },
  problem: {
    unreachable: 'Der Server ist nicht erreichbar. Die App versucht es weiter.',
    storage_failed: 'Dieses Gerät konnte Ihre Daten nicht speichern. Geben Sie Speicher frei.',
  },
};
