import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunningTotal } from '../../../../domain';
import { Card, SectionHeading } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { SumLine } from './SumLine';

export function RunningTotalCard({ total }: { total: RunningTotal }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card className="gap-2" testID="running-total">
      <SectionHeading title={t('balance.total.title')} />
      {total.years.map(({ year, difference }) => (
        <SumLine key={year} label={String(year)} value={difference} />
      ))}
      {total.adjustments.map(({ date, note, difference }, index) => (
        <SumLine
          key={index}
          label={note || t('balance.total.adjustment')}
          caption={format.date(date)}
          value={difference}
        />
      ))}
      {total.rounding !== 0 && <SumLine label={t('balance.total.rounding')} value={total.rounding} />}
      <SumLine isResult label={t('balance.total.title')} value={total.difference} />
    </Card>
  );
}
