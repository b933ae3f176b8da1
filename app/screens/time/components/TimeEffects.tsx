import { useEffect, type ReactElement } from 'react';
import { askForEnd, useEndQuestion } from '../../../context/endQuestion';
import { useReminders } from '../../../hooks/time/useReminders';
import { usePinned } from '../../../hooks/useRecords';
import { EndSheet } from './EndSheet';

const close = (): void => askForEnd(null);

/** Keeps the reminders scheduled, and shows the question of a run's real end over whichever screen is open. */
export function TimeEffects(): ReactElement | null {
  useReminders();
  const { question } = useEndQuestion();
  const record = usePinned(question?.resource ?? 'presence').find(({ id }) => id === question?.id);
  // Settling it, here or on another device, unpins the record.
  const isAnswered = question !== null && !record;
  useEffect(() => {
    if (isAnswered) close();
  }, [isAnswered]);
  return record ? <EndSheet key={record.id} record={record} onClose={close} /> : null;
}
