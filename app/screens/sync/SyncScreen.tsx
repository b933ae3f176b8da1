import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, Screen, Text, useBodyProps } from '../../components';
import { useSyncControls } from '../../hooks/useSync';
import { ConflictCard } from './components/ConflictCard';
import { RefusedCard } from './components/RefusedCard';
import { RefusedPhotoCard } from './components/RefusedPhotoCard';
import { SyncStatus } from './components/SyncStatus';
import { useSyncOverview } from './useSyncOverview';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { refused, refusedPhotos, conflicts } = useSyncOverview();
  const { syncNow } = useSyncControls();
  const body = useBodyProps({ onRefresh: syncNow, gap: 16 });
  // Only a round that the user asked for shows on the button, which would else flicker every half minute.
  const [isAsked, setIsAsked] = useState(false);

  const cards = [
    ...refused.map((change) => <RefusedCard key={`${change.resource}/${change.record.id}`} change={change} />),
    ...refusedPhotos.map((photo) => <RefusedPhotoCard key={photo.name} photo={photo} />),
    ...conflicts.map((conflict) => <ConflictCard key={conflict.id} conflict={conflict} />),
  ];

  async function askToSync(): Promise<void> {
    setIsAsked(true);
    await syncNow();
    setIsAsked(false);
  }

  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      footer={<Button icon="sync" label={t('sync.now')} busy={isAsked} onPress={askToSync} />}
    >
      <FlatList
        {...body}
        data={cards}
        renderItem={({ item }) => item}
        ListHeaderComponent={SyncStatus}
        ListFooterComponent={
          <Text variant="secondary" className="px-4 text-center">
            {t('sync.explanation')}
          </Text>
        }
      />
    </Screen>
  );
}
