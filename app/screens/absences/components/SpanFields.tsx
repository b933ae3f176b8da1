import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AbsenceSpan, IsoDate } from '../../../../domain';
import { Checkbox, DateField } from '../../../components';

const ROW = 'flex-row items-end gap-3';
const HALF_DAY = 'min-h-12 w-2/5 justify-center';

export function SpanFields({
  span,
  onChange,
}: {
  span: AbsenceSpan;
  onChange: (span: AbsenceSpan) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { startDate, endDate, halfDayStart, halfDayEnd } = span;
  const isOneDay = startDate === endDate;
  const moveStart = (date: IsoDate): void =>
    onChange({ ...span, startDate: date, endDate: isOneDay || date > endDate ? date : endDate });
  return (
    <>
      <View className={ROW}>
        <DateField
          label={t('absences.form.start')}
          testID="absence-start"
          className="flex-1"
          value={startDate}
          onChange={moveStart}
        />
        <View className={HALF_DAY}>
          <Checkbox
            label={t('absences.form.halfDay')}
            testID="absence-half-start"
            checked={halfDayStart || (isOneDay && halfDayEnd)}
            onChange={(checked) => onChange({ ...span, halfDayStart: checked, halfDayEnd: !isOneDay && halfDayEnd })}
          />
        </View>
      </View>
      <View className={ROW}>
        <DateField
          label={t('absences.form.end')}
          testID="absence-end"
          className="flex-1"
          value={endDate}
          min={startDate}
          onChange={(date) => onChange({ ...span, endDate: date })}
        />
        <View className={HALF_DAY}>
          {!isOneDay && (
            <Checkbox
              label={t('absences.form.halfDay')}
              testID="absence-half-end"
              checked={halfDayEnd}
              onChange={(checked) => onChange({ ...span, halfDayEnd: checked })}
            />
          )}
        </View>
      </View>
    </>
  );
}
