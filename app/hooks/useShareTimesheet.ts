import { useTranslation } from 'react-i18next';
import { timesheetRows, toCsv, type TimesheetWords } from '../../domain';
import { toast } from '../context/toast';
import { shareCsvFile } from '../platform/shareFile';
import { dayOffText } from './useDayTargets';
import { useFormat } from './useFormat';
import type { MonthDays } from './useMonthDays';
import { useRecords } from './useRecords';

/** Shares a month as a CSV file. Undefined while there is nothing complete to share. */
export function useShareTimesheet(sheet: MonthDays | undefined): (() => Promise<void>) | undefined {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const projects = useRecords('projects');
  const tasks = useRecords('tasks');
  if (!sheet || !projects || !tasks || sheet.days.every((day) => day.isLater)) return undefined;

  const words: TimesheetWords = {
    heading: (column) => t(`balance.timesheet.columns.${column}`),
    total: t('balance.timesheet.total'),
    note: (day) => dayOffText(day.due),
    work({ projectId, taskId, billable }) {
      const project = projects.find(({ id }) => id === projectId);
      return {
        customer: project?.customerName ?? '',
        project: project?.name ?? '',
        task: tasks.find(({ id }) => id === taskId)?.name ?? '',
        billable: t(billable ? 'balance.timesheet.yes' : 'balance.timesheet.no'),
      };
    },
  };

  return async () => {
    const { month, days, entries, presentOn } = sheet;
    const text = toCsv(timesheetRows(days, entries, presentOn, words), locale);
    await shareCsvFile(t('balance.timesheet.fileName', { month }), text).catch(() =>
      toast({ message: t('common.shareFailed'), tone: 'red' }),
    );
  };
}
