import type { deviceFaults as english } from '../../../../domain/faults/device';
import type { FaultTexts } from '../../translation';

export const deviceFaults: FaultTexts<typeof english> = {
  unreachable: 'Der Server ist nicht erreichbar',
  storage_failed:
    'Nicht gespeichert, weil das Telefon es nicht ablegen konnte. Geben Sie Speicher frei und versuchen Sie es erneut.',
  bad_server_address: 'Geben Sie die Adresse Ihres Servers ein, etwa https://time.example.com.',
};
