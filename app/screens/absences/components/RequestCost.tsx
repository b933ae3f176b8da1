import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { previewAbsence, type AbsenceDraft, type AbsenceSpan, type HolidayBook } from '../../../../domain';
import { Banner, Card, Text } from '../../../components';
import { useDay } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { faultText } from '../../../locales';
import { useAbsenceWords } from '../useAbsenceWords';

interface RequestCostProps {
  request: AbsenceSpan & Pick<AbsenceDraft, 'id' | 'type'>;
  book: HolidayBook;
  /** False until the user has chosen dates, so that a new form does not open with a complaint. */
  showsFault: boolean;
}

/** What the dates in the form would cost, or why they cannot be requested. */
export function RequestCost({ request, book, showsFault }: RequestCostProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useAbsenceWords();
  const preview = previewAbsence(request, useDay().today, book);
  if ('fault' in preview) {
    if (!showsFault) return null;
    const message = [faultText(preview.fault), preview.overlap && words.span(preview.overlap)]
      .filter(Boolean)
      .join('\n');
    return <Banner tone="red" testID="absence-fault" message={message} />;
  }
  const { days, holidays, costs } = preview;
  return (
    <>
      <Card shape="tile" stripe="violet" className="gap-1" aria-live="polite">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="strong" className="shrink">
            {t('absences.form.cost')}
          </Text>
          <Text variant="title" color="violet" testID="absence-cost">
            {words.days(days)}
          </Text>
        </View>
        {costs.map(({ year, availableAfter }) => (
          <View key={year} className="flex-row justify-between gap-3">
            <Text variant="secondary" className="shrink">
              {t('absences.form.leaves', { year })}
            </Text>
            <Text variant="label">{words.days(availableAfter)}</Text>
          </View>
        ))}
        {request.type === 'other' && <Text variant="secondary">{t('absences.form.noAccount')}</Text>}
        {holidays.length > 0 && (
          <Text variant="caption" numberOfLines={3}>
            {t('absences.form.notCounted', {
              names: holidays
                .map(
                  ({ name, date, halfDay }) =>
                    `${halfDay ? t('balance.halfDay', { name }) : name}, ${format.date(date, 'short')}`,
                )
                .join(' · '),
            })}
          </Text>
        )}
      </Card>
      {costs.map(
        ({ year, availableAfter }) =>
          availableAfter < 0 && (
            <Banner
              key={year}
              tone="amber"
              testID="absence-overdraft"
              message={t('absences.form.overdraft', { year, days: words.days(-availableAfter) })}
            />
          ),
      )}
    </>
  );
}
