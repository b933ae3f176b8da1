import type { shortcuts as english } from '../en/shortcuts';
import type { Translation } from '../translation';

export const shortcuts: Translation<typeof english> = {
  title: 'Kurzbefehle',
  intro:
    'Jede Aktion ist ein Link, den eine Automation oder ein NFC-Tag öffnen kann, auch offline. „Testen“ führt sie wirklich aus; das lässt sich rückgängig machen.',
  notificationOffer: 'Erhalten Sie zu jedem Kurzbefehl eine Bestätigung als Mitteilung.',
  actions: {
    'toggle-clock': 'Ein- oder ausstempeln',
    'clock-in': 'Einstempeln',
    'clock-out': 'Ausstempeln',
    'start-timer': 'Timer für ein Projekt starten',
    'stop-timer': 'Timer stoppen',
  },
  startTimerFor: 'Timer für {{project}} starten',
  project: 'Projekt',
  chooseProject: 'Projekt wählen',
  taskHint: 'Der Timer nimmt die Aufgabe, die Sie dort zuletzt verwendet haben.',
  copy: 'Link kopieren',
  test: 'Testen',
  ask: {
    message: 'Ein Link ohne Ihren Schlüssel möchte das tun. Führen Sie ihn nur aus, wenn Sie das wollten.',
    run: 'Ausführen',
  },
  done: {
    clockedIn: 'Eingestempelt um {{time}}.',
    clockedOut: 'Ausgestempelt um {{time}}.',
    tooShort: 'In derselben Minute ausgestempelt, daher wurde nichts erfasst.',
    timerStarted: 'Timer gestartet: {{work}}',
    timerStopped: 'Timer nach {{duration}} gestoppt.',
    checkEnd: 'Beendet. Prüfen Sie unter „Heute“ das tatsächliche Ende.',
  },
  guide: {
    title: 'Mit einem NFC-Tag stempeln',
    ios: {
      first: 'Kopieren Sie oben den Link von „Ein- oder ausstempeln“.',
      second: 'Öffnen Sie in Apples App „Kurzbefehle“ den Bereich „Automation“, tippen Sie auf + und wählen Sie „NFC“.',
      third:
        'Tippen Sie auf „Scannen“, halten Sie das iPhone mit der Oberkante an den Tag und benennen Sie ihn. Wählen Sie „Sofort ausführen“ und „Weiter“.',
      fourth:
        'Erstellen Sie einen neuen Kurzbefehl mit der Aktion „URLs öffnen“, setzen Sie den Link ein und tippen Sie auf „Fertig“.',
      fifth: 'Halten Sie das entsperrte iPhone an den Tag, um einzustempeln, und später noch einmal, um auszustempeln.',
      note: 'Nötig ist ein iPhone XS oder neuer. Auf den Tag wird nichts geschrieben, das Team kann ihn also teilen. RFID-Ausweise mit 125 kHz können Telefone nicht lesen.',
    },
    android: {
      first: 'Kopieren Sie oben den Link von „Ein- oder ausstempeln“.',
      second: 'Schalten Sie NFC in den Systemeinstellungen ein und installieren Sie eine App, die NFC-Tags beschreibt.',
      third: 'Legen Sie dort einen Datensatz vom Typ URL oder URI an und fügen Sie den Link ein.',
      fourth: 'Tippen Sie auf „Schreiben“ und halten Sie die Rückseite des Telefons an einen leeren Tag.',
      fifth:
        'Halten Sie das entsperrte Telefon an den Tag, um einzustempeln, und später noch einmal, um auszustempeln.',
      note: 'Einen Tag kann jeder auslesen. Für einen gemeinsamen kürzen Sie den Link vor „?key=“; er fragt dann einmal nach. RFID-Ausweise mit 125 kHz können Telefone nicht lesen.',
    },
  },
  key: {
    title: 'Ihr Schlüssel',
    explanation:
      'Kopierte Links enthalten Ihren persönlichen Schlüssel und laufen deshalb sofort. Jeder andere Link fragt erst nach. Setzen Sie den Schlüssel zurück, wenn jemand einen Ihrer Links hat.',
    reset: 'Schlüssel zurücksetzen',
    question: 'Schlüssel zurücksetzen?',
    effect: 'Ihre bisherigen Links und Tags fragen dann erst nach, bis Sie sie ersetzen.',
    confirm: 'Zurücksetzen',
    done: 'Sie haben einen neuen Schlüssel. Kopieren Sie Ihre Links erneut.',
  },
};
