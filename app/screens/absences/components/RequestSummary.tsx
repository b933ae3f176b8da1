import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AbsenceDraft } from '../../../../domain';
import { Text } from '../../../components';
import { useAbsenceWords } from '../useAbsenceWords';

/** For the Sync screen, where a request and its withdrawal must be told apart. */
export function RequestSummary({ record }: { record: AbsenceDraft }): ReactElement {
  const { t } = useTranslation();
  const words = useAbsenceWords();
  return (
    <View>
      <Text weight="medium">{`${t(`absences.types.${record.type}`)} · ${t(`absences.status.${record.status}`)}`}</Text>
      <Text variant="secondary">{words.span(record)}</Text>
      {record.comment ? (
        <Text variant="secondary" numberOfLines={2}>
          {record.comment}
        </Text>
      ) : null}
    </View>
  );
}
