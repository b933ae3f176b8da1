import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Todo } from '../../../../domain';
import {
  Card,
  Checkbox,
  EmptyState,
  Loading,
  SwitchRow,
  SyncBadge,
  Touchable,
  useBodyProps,
} from '../../../components';
import { useAttempt } from '../../../hooks/useAttempt';
import { useSyncControls } from '../../../hooks/useSync';
import { tickTodo, useTodos } from '../../../hooks/useTodos';
import { TodoSummary } from './Summaries';

const TodoCard = memo(function TodoCard({ todo }: { todo: Todo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { id, title, done } = todo;
  const report = done ? {} : { done: t('inbox.todo.ticked'), undoable: true };
  return (
    <Card shape="tile" padded={false} testID="todo" className="flex-row items-start gap-1 py-1.5 pl-2 pr-4">
      <Checkbox
        hideLabel
        testID="todo-done"
        label={title}
        checked={done}
        onChange={(checked) => void attempt(tickTodo(id, checked), report)}
      />
      <Touchable testID="todo-open" onPress={() => navigation.navigate('Todo', { id })} className="flex-1 gap-2 py-2.5">
        <TodoSummary record={todo} />
        <SyncBadge resource="todos" id={id} />
      </Touchable>
    </Card>
  );
});

export function Todos(): ReactElement {
  const { t } = useTranslation();
  const [showsCompleted, setShowsCompleted] = useState(false);
  const { todos, isLoading, loadMore } = useTodos(showsCompleted);
  const body = useBodyProps({ onRefresh: useSyncControls().syncNow });
  return (
    <FlatList
      {...body}
      data={todos}
      renderItem={({ item }) => <TodoCard todo={item} />}
      windowSize={7}
      onEndReached={loadMore}
      ListHeaderComponent={
        <View className="px-1">
          <SwitchRow
            padded={false}
            testID="show-completed"
            title={t('inbox.todo.showCompleted')}
            value={showsCompleted}
            onChange={setShowsCompleted}
          />
        </View>
      }
      ListEmptyComponent={
        isLoading ? (
          <Loading />
        ) : (
          <EmptyState icon="checkbox-outline" title={t('inbox.empty')} hint={t('inbox.todo.emptyHint')} />
        )
      }
    />
  );
}
