import { useUnreadCount } from '../../hooks/useMessages';
import { useNotifying } from '../../hooks/usePush';
import type { Feature } from '../../navigation/feature';
import { MessageSummary, TodoSummary } from './components/Summaries';
import { InboxScreen } from './InboxScreen';
import { NewMessageScreen } from './NewMessageScreen';
import { ThreadScreen } from './ThreadScreen';
import { TodoScreen } from './TodoScreen';

declare module '../../navigation/feature' {
  interface StackParams {
    NewMessage: undefined;
    Todo: { id?: string } | undefined;
  }
}

function Notifying(): null {
  useNotifying();
  return null;
}

export const inbox: Feature = {
  tab: {
    name: 'Inbox',
    path: 'inbox',
    label: 'inbox.title',
    icon: 'mail-outline',
    activeIcon: 'mail',
    component: InboxScreen,
    useCount: useUnreadCount,
  },
  screens: {
    Thread: { path: 'inbox/threads/:threadId', component: ThreadScreen },
    NewMessage: { path: 'inbox/new-message', component: NewMessageScreen },
    Todo: { path: 'inbox/todo/:id?', component: TodoScreen },
  },
  records: {
    // A sent message cannot be corrected, only sent again or discarded.
    messages: { Summary: MessageSummary },
    todos: { Summary: TodoSummary, open: ({ id }, navigation) => navigation.navigate('Todo', { id }) },
  },
  Effects: Notifying,
};
