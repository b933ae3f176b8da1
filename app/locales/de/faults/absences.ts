import type { absenceFaults as english } from '../../../../domain/faults/absences';
import type { FaultTexts } from '../../translation';

export const absenceFaults: FaultTexts<typeof english> = {
  absence_ends_early: 'Der letzte Tag darf nicht vor dem ersten liegen.',
  absence_too_long: 'Ein Antrag kann höchstens {{years}} Jahre umfassen.',
  absence_no_working_day: 'In diesem Zeitraum liegt kein Arbeitstag.',
  absence_overlap: 'Dieser Zeitraum überschneidet sich mit einem offenen oder genehmigten Antrag.',
  absence_locked: 'Nur ein offener Antrag lässt sich ändern, und über diesen hat das Büro schon entschieden.',
  absence_office_decides: 'Nur das Büro kann einen Antrag genehmigen oder ablehnen.',
};
