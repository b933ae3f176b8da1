import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  account: 'Konto',
  display: 'Anzeige',
  language: 'Sprache',
  theme: 'Darstellung',
  system: 'System',
  light: 'Hell',
  dark: 'Dunkel',
  profile: {
    title: 'Profil',
    name: 'Name',
    nameHint: 'Ihr Team und das Büro sehen diesen Namen.',
    setByOffice: 'Von Ihrem Büro festgelegt',
    summary: 'Sprache {{locale}} · Kurzbefehl-Schlüssel endet auf {{keyEnd}}',
  },
  password: {
    title: 'Passwort ändern',
    current: 'Aktuelles Passwort',
    new: 'Neues Passwort',
    hint: 'Mindestens {{min}} Zeichen.',
    show: 'Passwörter anzeigen',
    done: 'Ihr Passwort wurde geändert.',
  },
  push: {
    group: 'Push-Mitteilungen',
    title: 'Nachrichten und Erinnerungen',
    on: 'Bei geschlossener App können sich Nachrichten verspäten.',
    off: 'Mitteilungen aus',
    allow: 'Erlauben',
    allowInSystem: 'In den Systemeinstellungen erlauben',
    allowInBrowser: 'In den Website-Einstellungen des Browsers erlauben',
    test: 'Testmitteilung senden',
    testTitle: 'Testmitteilung',
    testBody: 'Mitteilungen funktionieren auf diesem Gerät.',
  },
};
