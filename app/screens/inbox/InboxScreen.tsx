import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Segments } from '../../components';
import { useUnreadCount } from '../../hooks/useMessages';
import { Threads } from './components/Threads';
import { Todos } from './components/Todos';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<'messages' | 'todos'>('messages');
  const options = [
    { value: 'messages', label: t('inbox.messages'), count: useUnreadCount(), testID: 'inbox-messages' },
    { value: 'todos', label: t('inbox.todos'), testID: 'inbox-todos' },
  ] as const;
  const showsMessages = segment === 'messages';

  return (
    <Screen
      title={t('inbox.title')}
      scroll={false}
      tabs={<Segments label={t('inbox.title')} options={options} value={segment} onChange={setSegment} />}
      footer={
        <Button
          testID="inbox-add"
          icon={showsMessages ? 'create-outline' : 'add'}
          label={t(showsMessages ? 'inbox.newMessage' : 'inbox.todo.add')}
          onPress={() => navigation.navigate(showsMessages ? 'NewMessage' : 'Todo')}
        />
      }
    >
      {showsMessages ? <Threads /> : <Todos />}
    </Screen>
  );
}
