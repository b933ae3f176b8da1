import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration, roundingGap, type Figures } from '../../../../domain';
import { Text } from '../../../components';

/** Shown only where adding the rows by hand misses their total. */
export function RoundingNote({ total, parts }: { total: Figures; parts: readonly Figures[] }): ReactElement | null {
  const { t } = useTranslation();
  const gap = roundingGap(total, parts);
  if (gap === 0) return null;
  return <Text variant="caption">{t('balance.rounding', { gap: formatDuration(Math.abs(gap)) })}</Text>;
}
