import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../components';

interface YearStepperProps {
  year: number;
  first: number;
  last: number;
  caption?: string;
  onChange: (year: number) => void;
}

export function YearStepper({ year, first, last, caption, onChange }: YearStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      label={String(year)}
      caption={caption}
      previousLabel={t('balance.year.previous')}
      nextLabel={t('balance.year.next')}
      onPrevious={year > first ? () => onChange(year - 1) : undefined}
      onNext={year < last ? () => onChange(year + 1) : undefined}
    />
  );
}
