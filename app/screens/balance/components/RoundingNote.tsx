import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDifference, roundingGap, type Figures } from '../../../../domain';
import { Text } from '../../../components';

/** The last line of a column of differences, where adding them by hand would miss their total. */
export function RoundingNote({ total, parts }: { total: Figures; parts: readonly Figures[] }): ReactElement | null {
  const { t } = useTranslation();
  const gap = roundingGap(total, parts);
  if (gap === 0) return null;
  return (
    <Text
      variant="caption"
      className="pb-2 text-right"
    >{`${t('balance.total.rounding')}: ${formatDifference(gap)}`}</Text>
  );
}
