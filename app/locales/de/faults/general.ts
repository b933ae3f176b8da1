import type { generalFaults as english } from '../../../../domain/faults/general';
import type { FaultTexts } from '../../translation';

export const generalFaults: FaultTexts<typeof english> = {
  malformed: 'Ungültige Angabe: {{reason}}',
  too_long: 'Hier sind höchstens {{max}} Zeichen möglich.',
  wrong_credentials: 'Arbeitsbereich, E-Mail oder Passwort ist falsch.',
  unauthorized: 'Ihre Sitzung ist abgelaufen. Melden Sie sich erneut an.',
  forbidden: 'Das kann nur das Büro.',
  not_found: 'Diesen Datensatz gibt es nicht.',
  already_exists: 'Das gibt es bereits.',
  last_office_user: 'Ein Arbeitsbereich braucht mindestens einen aktiven Büro-Zugang.',
  absence_not_pending: 'Dieser Antrag ist nicht mehr offen.',
  absence_not_decided: 'Dieser Antrag wurde zurückgezogen. Es gibt keine Entscheidung zurückzunehmen.',
  body_too_large: 'Die Anfrage ist zu groß.',
  unsupported_type: 'Der Server nimmt diese Art von Inhalt nicht an.',
  wrong_password: 'Das aktuelle Passwort ist falsch.',
  password_too_short: 'Ein Passwort braucht mindestens {{min}} Zeichen.',
  password_too_long: 'Ein Passwort darf höchstens {{max}} Byte lang sein.',
  unknown_recipient: 'Diese Person gehört nicht zu Ihrem Arbeitsbereich.',
  unknown_region: 'Für dieses Land oder diese Region sind keine Feiertage bekannt.',
  message_locked: 'Eine gesendete Nachricht lässt sich nicht mehr ändern.',
  too_many_attempts: 'Zu viele Fehlversuche. Versuchen Sie es in {{minutes}} Min. erneut.',
  server_error: 'Der Server konnte das nicht ausführen. Versuchen Sie es später erneut.',
};
