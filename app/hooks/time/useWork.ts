import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  monthOf,
  recentTaskIds,
  workChoices,
  type TimeEntry,
  type Work,
  type WorkChoice,
} from '../../../domain';
import { useDay } from '../useClock';
import { useRecord, useRecords } from '../useRecords';

export interface WorkNames {
  project: string;
  customer: string;
  task: string;
}

/** Empty while they load. An archived project keeps its name. */
export function useWorkNames({ projectId, taskId }: Pick<Work, 'projectId' | 'taskId'>): WorkNames {
  const { t } = useTranslation();
  const project = useRecord('projects', projectId || undefined);
  const task = useRecord('tasks', taskId || undefined);
  return {
    project: project?.name ?? (project === null && projectId ? t('time.work.unknownProject') : ''),
    customer: project?.customerName ?? '',
    task: task?.name ?? '',
  };
}

/** The entries of this month and the one before, which is all that Today ever loads. */
function useLatestEntries(): TimeEntry[] | undefined {
  const month = monthOf(useDay().today);
  return useRecords('time-entries', [monthOf(addDays(`${month}-01`, -1)), month]);
}

/** Every project and task pair that can be picked, and those used lately, the latest first. */
export function useWorkChoices(): { all: WorkChoice[]; recent: WorkChoice[] } | undefined {
  const { today } = useDay();
  const [projects, tasks, entries] = [useRecords('projects'), useRecords('tasks'), useLatestEntries()];
  const byTask = useMemo(
    () => projects && tasks && new Map(workChoices(projects, tasks).map((choice) => [choice.task.id, choice])),
    [projects, tasks],
  );
  const all = useMemo(() => byTask && [...byTask.values()], [byTask]);
  return useMemo(
    () => all && entries && { all, recent: recentTaskIds(entries, today).flatMap((id) => byTask?.get(id) ?? []) },
    [all, byTask, entries, today],
  );
}
