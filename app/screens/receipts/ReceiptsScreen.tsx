import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { monthOf, type Receipt } from '../../../domain';
import { Button, EmptyState, Loading, Screen, SectionHeading, useBodyProps } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useReceiptList, type ReceiptFilter } from '../../hooks/useReceiptLists';
import { useSyncControls } from '../../hooks/useSync';
import { Notices } from './components/Notices';
import { Pill, PillRow } from './components/Pill';
import { ReceiptTile } from './components/ReceiptTile';
import { SummaryCard } from './components/SummaryCard';
import { useScan } from './useScan';

const FILTERS = ['all', 'draft', 'pending_web', 'submitted'] as const;

interface GridRow {
  left: Receipt;
  right?: Receipt;
  startsMonth: boolean;
}

/** Two to a row, by the month in which they were scanned. */
function toRows(receipts: readonly Receipt[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const receipt of receipts) {
    const last = rows[rows.length - 1];
    const startsMonth = !last || monthOf(last.left.createdAt) !== monthOf(receipt.createdAt);
    if (startsMonth || last.right) rows.push({ left: receipt, startsMonth });
    else last.right = receipt;
  }
  return rows;
}

function Row({ left, right, startsMonth }: GridRow): ReactElement {
  const format = useFormat();
  return (
    <View className="gap-3">
      {startsMonth && <SectionHeading title={format.date(monthOf(left.createdAt), 'monthYear')} />}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <ReceiptTile receipt={left} />
        </View>
        <View className="flex-1">{right && <ReceiptTile key={right.id} receipt={right} />}</View>
      </View>
    </View>
  );
}

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const scan = useScan();
  const [filter, setFilter] = useState<ReceiptFilter>('all');
  const { receipts, isComplete, loadMore } = useReceiptList(filter);
  const rows = useMemo(() => toRows(receipts), [receipts]);
  const body = useBodyProps({ onRefresh: useSyncControls().syncNow });
  const hasNone = filter === 'all' && receipts.length === 0;

  return (
    <Screen
      title={t('receipts.title')}
      scroll={false}
      tabs={
        !hasNone && (
          <PillRow label={t('receipts.filter.label')} role="tablist">
            {FILTERS.map((each) => (
              <Pill
                key={each}
                testID={`receipt-filter-${each}`}
                label={t(`receipts.filter.${each}`)}
                selected={each === filter}
                onPress={() => setFilter(each)}
              />
            ))}
          </PillRow>
        )
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            testID="receipt-import"
            icon="images-outline"
            tone="grey"
            variant="tinted"
            label={t('receipts.import')}
            className="max-w-[50%]"
            onPress={() => scan('library')}
          />
          <Button
            testID="receipt-scan"
            icon="scan-outline"
            label={t('receipts.scan')}
            className="flex-1"
            onPress={() => scan('camera')}
          />
        </View>
      }
    >
      <FlatList
        {...body}
        testID="receipt-grid"
        data={rows}
        keyExtractor={({ left }) => left.id}
        renderItem={({ item }) => <Row {...item} />}
        initialNumToRender={4}
        windowSize={7}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View className="gap-3">
            <Notices />
            {!hasNone && <SummaryCard />}
          </View>
        }
        ListFooterComponent={!isComplete ? <Loading /> : null}
        ListEmptyComponent={
          isComplete ? (
            <EmptyState
              icon="receipt-outline"
              tone="amber"
              title={t(hasNone ? 'receipts.empty' : 'receipts.filter.empty')}
              hint={hasNone ? t('receipts.finishOnWeb') : undefined}
            />
          ) : null
        }
      />
    </Screen>
  );
}
