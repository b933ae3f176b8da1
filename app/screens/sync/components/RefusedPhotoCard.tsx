import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useRecord } from '../../../hooks/useRecords';
import { faultText } from '../../../locales';
import { useRecordKind } from '../useRecordKind';
import type { RefusedPhoto } from '../useSyncOverview';
import { ProblemCard } from './ProblemCard';
import { RecordVersion } from './RecordVersion';

/** The receipt's own screen holds the ways out, so this only leads there. */
export function RefusedPhotoCard({ photo }: { photo: RefusedPhoto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receipt = useRecord('receipts', photo.id);
  const open = useRecordKind('receipts')?.open;
  return (
    <ProblemCard
      resource="receipts"
      tone="red"
      testID="refused-photo"
      why={t('sync.refusedBecause', { reason: faultText(photo.refusal) })}
    >
      {receipt && <RecordVersion resource="receipts" record={receipt} />}
      {receipt && <Button compact label={t('sync.correct')} onPress={() => open?.(receipt, navigation)} />}
    </ProblemCard>
  );
}
