import type { shortcutFaults as english } from '../../../../domain/faults/shortcuts';
import type { FaultTexts } from '../../translation';

export const shortcutFaults: FaultTexts<typeof english> = {
  unknown_shortcut: 'Die App kennt diesen Kurzbefehl nicht. Kopieren Sie den Link erneut unter Mehr, Kurzbefehle.',
  shortcut_without_project:
    'Dieser Kurzbefehl nennt kein Projekt. Kopieren Sie den Link erneut unter Mehr, Kurzbefehle.',
  shortcut_signed_out: 'Der Kurzbefehl wurde nicht ausgeführt, weil Sie nicht angemeldet sind.',
  shortcut_too_early: 'Der Kurzbefehl wurde nicht ausgeführt, weil Ihre Daten noch geladen werden.',
  shortcut_repeated: 'Dieser Kurzbefehl lief gerade erst und wurde deshalb nicht wiederholt.',
};
