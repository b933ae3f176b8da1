import { useMemo, useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { EntryForm, Task } from '../../../../domain';
import { Field, Text, Touchable } from '../../../components';
import { useWorkChoices, useWorkNames } from '../../../hooks/time/useWork';
import { useRecords } from '../../../hooks/useRecords';
import { joined } from '../timeTexts';
import { FieldButton } from './FieldButton';
import { TaskPicker } from './TaskPicker';
import { WorkSheet } from './WorkSheet';

type Form = UseFormReturn<EntryForm>;

const RECENTS = 8;

function choose({ setValue, getValues, clearErrors }: Form, task: Task): void {
  if (task.id === getValues('taskId')) return;
  const options = { shouldDirty: true };
  setValue('projectId', task.projectId, options);
  setValue('taskId', task.id, options);
  setValue('billable', task.billable, options);
  clearErrors(['projectId', 'taskId']);
}

/** The usual work, one tap each. It stands first, so that it stays in view above the keyboard. */
export function RecentWork({ form }: { form: Form }): ReactElement | null {
  const { t } = useTranslation();
  const choices = useWorkChoices();
  // Saving reorders the recents, which must not happen in front of the user.
  const [recent] = useState(() => choices?.recent.slice(0, RECENTS) ?? []);
  const taskId = useWatch({ control: form.control, name: 'taskId' });
  if (recent.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('time.work.recent')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {recent.map(({ project, task }) => {
        const isChosen = task.id === taskId;
        return (
          <Touchable
            key={task.id}
            role="radio"
            aria-checked={isChosen}
            testID="recent-work"
            onPress={() => choose(form, task)}
            className={`max-w-44 justify-center rounded-xl px-3 py-2 ${isChosen ? 'bg-blue-solid' : 'bg-card'}`}
          >
            <Text variant="label" weight="semibold" color={isChosen ? 'onSolid' : 'text'} numberOfLines={1}>
              {project.name}
            </Text>
            <Text variant="caption" color={isChosen ? 'onSolid' : 'muted'} numberOfLines={1}>
              {task.name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function WorkFields({ form }: { form: Form }): ReactElement {
  const { t } = useTranslation();
  const [projectId, taskId] = useWatch({ control: form.control, name: ['projectId', 'taskId'] });
  const { errors } = useFormState({ control: form.control, name: ['projectId', 'taskId'] });
  const names = useWorkNames({ projectId, taskId });
  const [allTasks, recent] = [useRecords('tasks'), useWorkChoices()?.recent];
  const [isChoosing, setIsChoosing] = useState(false);
  const tasks = useMemo(() => {
    const rank = (task: Task): number =>
      (recent?.findIndex((choice) => choice.task.id === task.id) ?? -1) + 1 || Number.MAX_SAFE_INTEGER;
    return (allTasks ?? [])
      .filter((task) => task.projectId === projectId && (task.active || task.id === taskId))
      .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
  }, [allTasks, recent, projectId, taskId]);

  return (
    <>
      <Field label={t('time.work.project')} error={errors.projectId?.message}>
        <FieldButton
          icon="search"
          testID="entry-project"
          label={t('time.work.project')}
          value={joined(names.project, names.customer)}
          placeholder={t('time.work.chooseProject')}
          onPress={() => setIsChoosing(true)}
        />
      </Field>
      {projectId !== '' && (
        <Field label={t('time.work.task')} error={errors.taskId?.message}>
          <TaskPicker tasks={tasks} taskId={taskId} onPick={(task) => choose(form, task)} />
        </Field>
      )}
      {isChoosing && (
        <WorkSheet
          title={t('time.work.chooseProject')}
          selectedTaskId={taskId}
          onPick={({ task }) => choose(form, task)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
