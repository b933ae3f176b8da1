import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { correspondentOf, type ThreadSummary } from '../../../../domain';
import { Card, EmptyState, IconCircle, Loading, StatusChip, SyncBadge, Text, useBodyProps } from '../../../components';
import { useColleagueName, useThreads } from '../../../hooks/useMessages';
import { useUser } from '../../../hooks/useSession';
import { useSyncControls } from '../../../hooks/useSync';
import { NotificationOffer } from '../../settings/components/NotificationOffer';
import { SentTime } from './SentTime';

const PREVIEW_LENGTH = 300;

const ThreadCard = memo(function ThreadCard({ latest, hasUnread }: ThreadSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const name = useColleagueName(correspondentOf(latest, user.id));
  const isOwn = latest.fromUserId === user.id;
  const text = latest.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
  return (
    <Card
      shape="tile"
      stripe={hasUnread ? 'blue' : 'grey'}
      testID={hasUnread ? 'unread-thread' : 'thread'}
      onPress={() => navigation.navigate('Thread', { threadId: latest.threadId })}
      className="gap-2"
    >
      <View className="flex-row items-center gap-3">
        <IconCircle icon={hasUnread ? 'mail-unread' : 'mail-open-outline'} tone={hasUnread ? 'blue' : 'grey'} />
        <View className="flex-1">
          <Text weight={hasUnread ? 'bold' : 'medium'} numberOfLines={1}>
            {name}
          </Text>
          <SentTime at={latest.sentAt} />
        </View>
        {hasUnread && <StatusChip tone="blue" label={t('inbox.unread')} />}
      </View>
      <Text
        variant="secondary"
        weight={hasUnread ? 'bold' : 'regular'}
        color={hasUnread ? 'text' : 'muted'}
        numberOfLines={2}
      >
        {isOwn ? t('inbox.fromYou', { text }) : text}
      </Text>
      {isOwn && <SyncBadge resource="messages" id={latest.id} />}
    </Card>
  );
});

export function Threads(): ReactElement {
  const { t } = useTranslation();
  const { threads, isLoading, loadMore } = useThreads();
  const body = useBodyProps({ onRefresh: useSyncControls().syncNow });
  return (
    <>
      <NotificationOffer message={t('inbox.notificationOffer')} className="px-4 pt-4" />
      <FlatList
        {...body}
        testID="threads"
        data={threads}
        keyExtractor={({ latest }) => latest.threadId}
        renderItem={({ item }) => <ThreadCard {...item} />}
        initialNumToRender={6}
        windowSize={7}
        onEndReached={loadMore}
        ListEmptyComponent={
          isLoading ? (
            <Loading />
          ) : (
            <EmptyState icon="mail-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />
          )
        }
      />
    </>
  );
}
