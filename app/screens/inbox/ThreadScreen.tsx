import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { correspondentOf, type Message } from '../../../domain';
import { EmptyState, Loading, Screen, SyncBadge, Text, useBodyProps } from '../../components';
import { useColleagueName, useReading, useThread } from '../../hooks/useMessages';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/feature';
import { ReplyBox } from './components/ReplyBox';
import { SentTime } from './components/SentTime';

const Bubble = memo(function Bubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const isOwn = message.fromUserId === useUser().id;
  const sender = useColleagueName(message.fromUserId);
  const side = isOwn ? 'self-end rounded-br bg-blue-tint' : 'self-start rounded-bl bg-card';
  return (
    <View testID="message" className={`max-w-[85%] gap-1 rounded-2xl px-3.5 py-2.5 ${side}`}>
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="caption" weight="semibold" color="body" className="shrink">
          {isOwn ? t('inbox.you') : sender}
        </Text>
        <SentTime at={message.sentAt} />
      </View>
      <Text selectable>{message.body}</Text>
      {isOwn && <SyncBadge resource="messages" id={message.id} />}
    </View>
  );
});

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const user = useUser();
  const { messages, isLoading } = useThread(threadId);
  const [latest] = messages;
  const name = useColleagueName(latest && correspondentOf(latest, user.id));
  const body = useBodyProps({ gap: 8 });
  useReading(threadId, messages);

  if (!latest) {
    return (
      <Screen title={t('inbox.messages')}>
        {isLoading ? <Loading /> : <EmptyState icon="mail-outline" title={t('inbox.threadMissing')} />}
      </Screen>
    );
  }
  return (
    <Screen title={name} scroll={false} footer={<ReplyBox key={threadId} latest={latest} />}>
      <FlatList
        {...body}
        inverted
        windowSize={7}
        data={messages}
        renderItem={({ item }) => <Bubble message={item} />}
      />
    </Screen>
  );
}
