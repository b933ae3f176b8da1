import type { timeFaults as english } from '../../../../domain/faults/time';
import type { FaultTexts } from '../../translation';

export const timeFaults: FaultTexts<typeof english> = {
  project_required: 'Wählen Sie ein Projekt.',
  task_required: 'Wählen Sie eine Tätigkeit.',
  unknown_project: 'Dieses Projekt gibt es nicht.',
  unknown_task: 'Diese Tätigkeit gehört nicht zum Projekt.',
  duration_not_positive: 'Die Dauer muss größer als 0 sein.',
  duration_too_long: 'Ein Eintrag kann höchstens 24 Stunden umfassen.',
  day_too_long: 'Ein Tag hat höchstens 24 Stunden. An diesem Tag sind noch {{free}} frei.',
  end_before_start: 'Das Ende muss nach dem Beginn liegen.',
  date_too_far: 'Das Datum darf höchstens ein Jahr in der Zukunft liegen.',
  already_clocked_in: 'Sie sind bereits eingestempelt.',
  not_clocked_in: 'Sie sind nicht eingestempelt.',
  no_timer_running: 'Es läuft kein Timer.',
};
