import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { correspondentOf, dateAt, type Message, type Todo } from '../../../../domain';
import { Text } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useColleagueName } from '../../../hooks/useMessages';
import { useUser } from '../../../hooks/useSession';

export function MessageSummary({ record }: { record: Message }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const name = useColleagueName(correspondentOf(record, user.id));
  return (
    <View className="gap-0.5">
      <Text weight="medium">
        {t(record.fromUserId === user.id ? 'inbox.messageTo' : 'inbox.messageFrom', { name })}
      </Text>
      <Text variant="secondary" numberOfLines={3}>
        {record.body}
      </Text>
    </View>
  );
}

function TodoDate({ todo: { done, completedAt, dueDate } }: { todo: Todo }): ReactElement | null {
  const { t } = useTranslation();
  const { today, zone } = useDay();
  const format = useFormat();
  const day = done ? completedAt && dateAt({ now: Date.parse(completedAt), zone }) : dueDate;
  if (!day) return null;
  const openState = day < today ? 'overdue' : 'due';
  const state = done ? 'completed' : openState;
  return (
    <Text variant="label" color={({ completed: 'green', overdue: 'red', due: 'muted' } as const)[state]}>
      {t(`inbox.todo.${state}`, { date: format.date(day) })}
    </Text>
  );
}

export function TodoSummary({ record }: { record: Todo }): ReactElement {
  return (
    <View className="gap-0.5">
      <Text weight="medium" color={record.done ? 'muted' : 'text'} className={record.done ? 'line-through' : ''}>
        {record.title}
      </Text>
      {record.note ? (
        <Text variant="secondary" numberOfLines={2}>
          {record.note}
        </Text>
      ) : null}
      <TodoDate todo={record} />
    </View>
  );
}
