import { useMemo } from 'react';
import { addDays, shareText, yearsAfter, type EntryDraft, type IsoDate } from '../../../domain';
import { confirm } from '../../context/confirm';
import { pickDate } from '../../context/pickDate';
import { i18n } from '../../locales';
import { copyDay, copyEntry, deleteEntry, type Dated } from '../../services/timeActions';
import type { Action } from '../useAction';
import { useAttempt } from '../useAttempt';
import { useDay } from '../useClock';
import { useFormat } from '../useFormat';
import { useRecords } from '../useRecords';
import { useShare } from '../useShare';
import { useUndoToast } from './useUndoToast';

/** Each asks first, and gives true once it is stored. */
export interface EntryActions {
  copy: (entry: Dated) => Promise<boolean>;
  copyWholeDay: (date: IsoDate) => Promise<boolean>;
  remove: (entry: Dated) => Promise<boolean>;
}

export function useEntryActions(): EntryActions {
  const attempt = useAttempt();
  const offerUndo = useUndoToast();
  const format = useFormat();
  const { today } = useDay();
  return useMemo(() => {
    async function run(action: Action, done: string): Promise<boolean> {
      const performed = await attempt(action);
      if (performed) offerUndo(performed, done);
      return performed !== null;
    }
    async function copyFrom(from: IsoDate, title: string, to: (date: IsoDate) => Action): Promise<boolean> {
      const value = from < today ? today : addDays(from, 1);
      const max = yearsAfter(today, 1);
      const date = await pickDate({
        title,
        value: value > max ? max : value,
        max,
        confirmLabel: i18n.t('time.entry.copyShort'),
      });
      return date !== null && run(to(date), i18n.t('time.entry.copied', { date: format.date(date, 'weekdayShort') }));
    }
    return {
      copy: (entry) => copyFrom(entry.date, i18n.t('time.entry.copy'), (date) => copyEntry(entry, date)),
      copyWholeDay: (from) => copyFrom(from, i18n.t('time.week.copyDay'), (date) => copyDay(from, date)),
      async remove(entry) {
        const question = { title: i18n.t('time.entry.deleteQuestion'), confirmLabel: i18n.t('common.delete') };
        return (
          (await confirm({ ...question, tone: 'red', icon: 'trash-outline' })) &&
          run(deleteEntry(entry), i18n.t('time.entry.deleted'))
        );
      },
    };
  }, [attempt, offerUndo, format, today]);
}

/** Hands an entry's summary to the system's share sheet. */
export function useEntryShare(): (entry: EntryDraft) => Promise<void> {
  const share = useShare();
  const [projects, tasks] = [useRecords('projects'), useRecords('tasks')];
  return (entry) => {
    const project = projects?.find(({ id }) => id === entry.projectId)?.name ?? '';
    const task = tasks?.find(({ id }) => id === entry.taskId)?.name ?? '';
    return share(shareText(entry, { project, task }, Date.now()));
  };
}
