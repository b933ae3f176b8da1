import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { absenceDays, type AbsenceDraft, type WorkCalendar } from '../../../../domain';
import { Button, Card, Icon, StatusChip, SyncBadge, Text } from '../../../components';
import { confirm } from '../../../context/confirm';
import { withdrawRequest } from '../../../hooks/useAbsences';
import { useAttempt } from '../../../hooks/useAttempt';
import { useAbsenceWords } from '../useAbsenceWords';

const LOOKS = {
  pending: { tone: 'amber', icon: 'time' },
  approved: { tone: 'green', icon: 'checkmark-circle' },
  declined: { tone: 'red', icon: 'close-circle' },
  withdrawn: { tone: 'grey', icon: 'arrow-undo-circle' },
  refused: { tone: 'red', icon: 'alert-circle' },
} as const;

interface RequestCardProps {
  request: AbsenceDraft;
  /** The server did not accept it, so it has no status at the office. */
  isRefused: boolean;
  calendar: WorkCalendar;
}

export function RequestCard({ request, isRefused, calendar }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useAbsenceWords();
  const attempt = useAttempt();
  const { id, type, status, comment } = request;
  const { tone, icon } = LOOKS[isRefused ? 'refused' : status];

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: t('absences.withdraw.title'),
      message: words.span(request),
      confirmLabel: t('absences.withdraw.action'),
      cancelLabel: t('absences.withdraw.keep'),
      tone: 'red',
      icon: 'arrow-undo-outline',
    });
    if (isSure) await attempt(withdrawRequest(id), { done: t('absences.withdraw.done') });
  }

  return (
    <Card shape="tile" className="gap-2" testID="absence-card">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={24} color={tone} />
        <Text variant="strong" className="flex-1">
          {t(`absences.types.${type}`)}
        </Text>
        {!isRefused && <StatusChip tone={tone} label={t(`absences.status.${status}`)} testID="absence-status" />}
      </View>
      <View className="flex-row gap-3 pl-8">
        <Text variant="secondary" color="body" className="flex-1">
          {words.span(request)}
        </Text>
        <Text variant="label" weight="semibold" color="text" testID="absence-days">
          {words.days(absenceDays(request, calendar))}
        </Text>
      </View>
      {comment ? (
        <Text variant="secondary" numberOfLines={4} className="pl-8">
          {comment}
        </Text>
      ) : null}
      <SyncBadge resource="absences" id={id} />
      {status === 'pending' && (
        <View className="flex-row flex-wrap justify-end gap-2">
          {isRefused && (
            <Button
              compact
              variant="tinted"
              label={t('sync.correct')}
              testID="absence-correct"
              onPress={() => navigation.navigate('AbsenceForm', { id })}
            />
          )}
          <Button
            compact
            variant="tinted"
            tone="grey"
            label={t('absences.withdraw.action')}
            testID="absence-withdraw"
            onPress={withdraw}
          />
        </View>
      )}
    </Card>
  );
}
