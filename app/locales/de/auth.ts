import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  subtitle: 'Melden Sie sich mit Ihrem Firmenkonto an.',
  workspace: 'Arbeitsbereich-ID',
  email: 'E-Mail',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  server: 'Serveradresse',
  serverHint: 'Ihr Büro kennt sie, zum Beispiel time.example.com.',
  changeServer: 'Server ändern',
  signIn: 'Anmelden',
  required: 'Füllen Sie dieses Feld aus.',
  expired: {
    title: 'Ihre Sitzung ist abgelaufen',
    message:
      'Melden Sie sich erneut an. Was noch nicht synchronisiert ist, bleibt auf diesem Gerät und wird dann gesendet.',
  },
  unreadable: {
    title: 'Ihre Daten ließen sich nicht öffnen',
    message:
      'Nichts wurde geändert. Entsperren Sie das Telefon, prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    synced: 'Alles ist synchronisiert. Ihre Daten werden von diesem Gerät entfernt und bleiben auf dem Server.',
    unsynced_one: '{{count}} Änderung hat den Server nicht erreicht. Wenn Sie sich jetzt abmelden, geht sie verloren.',
    unsynced_other:
      '{{count}} Änderungen haben den Server nicht erreicht. Wenn Sie sich jetzt abmelden, gehen sie verloren.',
    discard: 'Verwerfen und abmelden',
  },
};
