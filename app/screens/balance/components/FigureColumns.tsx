import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, type Figures } from '../../../../domain';
import { Text } from '../../../components';
import { Difference } from './Difference';

interface FigureColumnsProps {
  figures: Figures;
  /** Says that the period is counted only up to today. */
  toDate?: boolean;
  /** A day still to come has no difference. */
  isLater?: boolean;
  /** The values get this with `-target`, `-actual` and `-difference`. */
  testID: string;
}

const VALUE = {
  variant: 'title',
  weight: 'bold',
  tabular: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

export function FigureColumns({ figures, toDate, isLater, testID }: FigureColumnsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      {(['target', 'actual'] as const).map((name) => (
        <View key={name} accessible className={name === 'actual' ? 'flex-1 items-center' : 'flex-1'}>
          <Text variant="caption">{t(toDate ? `balance.${name}ToDate` : `balance.${name}`)}</Text>
          <Text {...VALUE} testID={`${testID}-${name}`}>
            {formatDuration(figures[name])}
          </Text>
        </View>
      ))}
      {!isLater && (
        <View accessible className="flex-1 items-end">
          <Text variant="caption">{t('balance.difference')}</Text>
          <Difference {...VALUE} seconds={figures.difference} testID={`${testID}-difference`} />
        </View>
      )}
    </View>
  );
}
