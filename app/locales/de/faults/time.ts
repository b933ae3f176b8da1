import type { timeFaults as english } from '../../../../domain/faults/time';
import type { FaultTexts } from '../../translation';

export const timeFaults: FaultTexts<typeof english> = {
  project_required: 'Wählen Sie ein Projekt.',
  task_required: 'Wählen Sie eine Tätigkeit.',
  unknown_project: 'Dieses Projekt gibt es nicht.',
  unknown_task: 'Diese Tätigkeit gehört nicht zum Projekt.',
  duration_required: 'Geben Sie eine Dauer ein, etwa 1:30.',
  duration_unreadable: 'Das ist keine Dauer. Möglich sind 1:30, 1,5 oder 90m.',
  duration_minutes_too_high: 'Minuten und Sekunden gehen bis 59, wie in 1:45.',
  duration_bare_too_long: 'Eine Zahl allein meint Stunden, höchstens 24. Für Minuten tippen Sie 45m.',
  duration_not_positive: 'Die Dauer muss größer als 0 sein.',
  duration_too_long: 'Ein Eintrag kann höchstens 24 Stunden umfassen.',
  day_too_long: 'Ein Tag hat höchstens 24 Stunden. An diesem Tag sind noch {{free}} frei.',
  time_required: 'Geben Sie eine Uhrzeit ein, etwa 9:30.',
  time_unreadable: 'Das ist keine Uhrzeit. Möglich sind 9:30 oder 930.',
  time_skipped: 'Diese Uhrzeit gibt es an diesem Tag wegen der Zeitumstellung nicht.',
  start_in_future: 'Der Beginn kann nicht in der Zukunft liegen.',
  start_before_last_stop: 'Dieser Eintrag enthält schon die Zeit bis {{time}}.',
  end_in_future: 'Das Ende kann nicht in der Zukunft liegen.',
  run_too_long: 'Das Ende darf höchstens {{days}} Tage nach dem Beginn liegen.',
  end_before_start: 'Das Ende muss nach dem Beginn liegen.',
  date_too_far: 'Das Datum darf höchstens ein Jahr in der Zukunft liegen.',
  already_clocked_in: 'Sie sind bereits eingestempelt.',
  not_clocked_in: 'Sie sind nicht eingestempelt.',
  no_timer_running: 'Es läuft kein Timer.',
  changed_meanwhile: 'Das hat sich inzwischen geändert, deshalb wurde nichts getan.',
};
