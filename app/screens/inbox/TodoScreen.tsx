import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { todoSchema, type Todo } from '../../../domain';
import { Button, Card, DateField, EmptyState, FormTextField, Loading, Screen, SyncBadge } from '../../components';
import { resolverFor } from '../../hooks/formResolver';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import { addTodo, changeTodo } from '../../hooks/useTodos';
import type { ScreenProps } from '../../navigation/feature';

const resolver = resolverFor(todoSchema.pick({ title: true, dueDate: true, note: true }));

function TodoForm({ todo }: { todo: Todo | null }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { title: todo?.title ?? '', dueDate: todo?.dueDate ?? null, note: todo?.note ?? '' },
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const due = useController({ control, name: 'dueDate' });
  const leave = useLeaveGuard(isDirty);

  const save = handleSubmit(async (fields) => {
    // Only what was edited here, so that a change from the web to another field survives.
    const edited = Object.fromEntries(Object.entries(fields).filter(([name]) => Reflect.get(dirtyFields, name)));
    if (await attempt(todo ? changeTodo(todo.id, edited) : addTodo(fields))) leave();
  });

  return (
    <Screen
      title={t(todo ? 'inbox.todo.one' : 'inbox.todo.new')}
      footer={<Button testID="todo-save" label={t('common.save')} busy={isSubmitting} onPress={() => void save()} />}
    >
      {todo && <SyncBadge resource="todos" id={todo.id} />}
      <Card shape="tile" className="gap-4">
        <FormTextField control={control} name="title" testID="todo-title" label={t('inbox.todo.title')} />
        <DateField
          testID="todo-due"
          label={t('inbox.todo.dueDate')}
          value={due.field.value ?? null}
          onChange={due.field.onChange}
          onClear={() => due.field.onChange(null)}
          error={due.fieldState.error?.message}
        />
        <FormTextField multiline control={control} name="note" testID="todo-note" label={t('inbox.todo.note')} />
      </Card>
    </Screen>
  );
}

export function TodoScreen({ route }: ScreenProps<'Todo'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const todo = useRecord('todos', id);
  if (todo || id === undefined) return <TodoForm key={id} todo={todo ?? null} />;
  return (
    <Screen title={t('inbox.todo.one')}>
      {todo === undefined ? <Loading /> : <EmptyState icon="checkbox-outline" title={t('inbox.todo.missing')} />}
    </Screen>
  );
}
