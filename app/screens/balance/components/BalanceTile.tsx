import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { differenceThroughYesterday, formatDifference, yearFigures, yearOf } from '../../../../domain';
import { Card, Icon, IconCircle, Text } from '../../../components';
import { useLedger } from '../../../hooks/useBalance';
import { Difference } from './Difference';

/** The year's difference on Today. It keeps its size while the figures load. */
export function BalanceTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  return (
    <Card
      shape="tile"
      testID="balance-tile"
      onPress={() => navigation.navigate('Balance')}
      className="flex-row items-center gap-3"
    >
      <IconCircle icon="stats-chart-outline" tone="violet" />
      <View className="flex-1">
        <Text variant="strong">{t('balance.title')}</Text>
        <Text variant="caption">
          {ledger
            ? t('balance.tile', { difference: formatDifference(differenceThroughYesterday(ledger)) })
            : t('common.loading')}
        </Text>
      </View>
      {ledger && (
        <Difference
          variant="title"
          weight="bold"
          testID="balance-tile-difference"
          seconds={yearFigures(yearOf(ledger.today), ledger).difference}
        />
      )}
      <Icon name="chevron-forward" />
    </Card>
  );
}
