import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { monthOf, sumAmounts, toInstant, type Receipt } from '../../../../domain';
import { Card, Text } from '../../../components';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords, useTallies } from '../../../hooks/useRecords';
import { WebNote } from './WebNote';

/** Currencies are never added to each other. */
function sumsByCurrency(receipts: readonly Receipt[]): [amount: string, currency: string][] {
  const amounts = new Map<string, string[]>();
  for (const { amount, currency } of receipts) {
    if (amount) amounts.set(currency, [...(amounts.get(currency) ?? []), amount]);
  }
  return [...amounts]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([currency, each]) => [sumAmounts(each), currency]);
}

export function SummaryCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const scanned = useRecords('receipts', [monthOf(toInstant(useNow()))]);
  const [sum = '–', ...otherSums] = sumsByCurrency(scanned ?? []).map((money) => format.money(...money));
  const tallies = useTallies('receipts');
  const waiting = tallies && Object.values(tallies).reduce((count, each) => count + each, 0);

  return (
    <Card padded={false}>
      <View className="flex-row py-3">
        <View accessible className="min-w-[50%] max-w-[72%] items-center px-2">
          <Text variant="caption" className="text-center">
            {t('receipts.summary.month')}
          </Text>
          <Text variant="title" tabular testID="receipts-sum" className="max-w-full text-center">
            {sum}
          </Text>
          {otherSums.map((other) => (
            <Text key={other} variant="label" tabular>
              + {other}
            </Text>
          ))}
        </View>
        <View className="w-px bg-border" />
        <View accessible className="flex-1 items-center px-2">
          <Text variant="caption" className="text-center">
            {t('receipts.summary.waiting')}
          </Text>
          <Text variant="title" tabular color={waiting ? 'amber' : 'text'} testID="receipts-waiting">
            {waiting ?? '–'}
          </Text>
        </View>
      </View>
      <View className="border-t border-border px-4 py-2.5">
        <WebNote />
      </View>
    </Card>
  );
}
