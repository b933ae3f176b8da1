import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { versionToTake } from '../../../../domain';
import { Button } from '../../../components';
import { toastError } from '../../../context/toast';
import { useRecord } from '../../../hooks/useRecords';
import { useSyncControls, type Conflict } from '../../../hooks/useSync';
import { ProblemCard } from './ProblemCard';
import { RecordVersion } from './RecordVersion';

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const { takeOther, dismiss } = useSyncControls();
  const { resource, outcome, other } = conflict;
  const current = useRecord(resource, other.id);
  const ifTaken = { ...other, ...(current && versionToTake(resource, other, current)) };
  return (
    <ProblemCard resource={resource} tone="amber" testID="conflict" why={t(`sync.conflict.${outcome}.why`)}>
      {current && <RecordVersion resource={resource} record={current} caption={t('sync.conflict.current')} />}
      <RecordVersion resource={resource} record={ifTaken} caption={t(`sync.conflict.${outcome}.other`)} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          variant="tinted"
          tone="grey"
          label={t('sync.conflict.keep')}
          onPress={() => dismiss(conflict).catch(toastError)}
        />
        <Button
          compact
          className="grow"
          variant="tinted"
          label={t(`sync.conflict.${outcome}.take`)}
          onPress={() => takeOther(conflict).catch(toastError)}
        />
      </View>
    </ProblemCard>
  );
}
