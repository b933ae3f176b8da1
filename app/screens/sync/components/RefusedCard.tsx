import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLockedOut } from '../../../../domain';
import { Button } from '../../../components';
import { confirm } from '../../../context/confirm';
import { toastError } from '../../../context/toast';
import { useSyncControls } from '../../../hooks/useSync';
import { faultText } from '../../../locales';
import { useRecordKind } from '../useRecordKind';
import type { RefusedChange } from '../useSyncOverview';
import { ProblemCard } from './ProblemCard';
import { RecordVersion } from './RecordVersion';

export function RefusedCard({ change }: { change: RefusedChange }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discard, retry } = useSyncControls();
  const { resource, record, refusal } = change;
  const open = useRecordKind(resource)?.open;
  const canStillSync = !isLockedOut(refusal);

  async function askToDiscard(): Promise<void> {
    const message = t(change.baseVersion === null ? 'sync.discard.new' : 'sync.discard.edit');
    const question = { title: t('sync.discard.title'), message, confirmLabel: t('common.discard') };
    if (await confirm({ ...question, tone: 'red', icon: 'trash-outline' })) await discard(change).catch(toastError);
  }

  return (
    <ProblemCard
      resource={resource}
      tone="red"
      testID="refused-change"
      why={t('sync.refusedBecause', { reason: faultText(refusal) })}
    >
      <RecordVersion resource={resource} record={record} />
      <View className="flex-row flex-wrap gap-2">
        {canStillSync && open && !record.deleted && (
          <Button compact className="grow" label={t('sync.correct')} onPress={() => open(record, navigation)} />
        )}
        {canStillSync && (
          <Button
            compact
            className="grow"
            variant="tinted"
            label={t('common.retry')}
            onPress={() => retry(change).catch(toastError)}
          />
        )}
        <Button
          compact
          className="grow"
          variant="tinted"
          tone="red"
          label={t('common.discard')}
          onPress={askToDiscard}
        />
      </View>
    </ProblemCard>
  );
}
