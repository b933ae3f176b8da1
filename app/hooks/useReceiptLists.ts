import { useMemo, useState } from 'react';
import { defaultCurrency, isLikelyDuplicate, monthOf, type Receipt, type ReceiptFields } from '../../domain';
import { usePinned, useRecords, useShelves, useTallies } from './useRecords';

export type ReceiptFilter = 'all' | Receipt['state'];

/** Older months are loaded until the list is longer by this many. */
const PAGE = 16;

const newestFirst = (receipts: readonly Receipt[]): Receipt[] =>
  [...receipts].sort((a, b) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0));

interface ReceiptList {
  /** Newest first. */
  receipts: Receipt[];
  isComplete: boolean;
  loadMore: () => void;
}

/** The receipts in one state, loaded a month at a time. */
export function useReceiptList(filter: ReceiptFilter): ReceiptList {
  const drafts = usePinned('receipts');
  const waiting = useTallies('receipts');
  const shelves = useShelves('receipts').filter((month) => filter !== 'pending_web' || waiting?.[month] !== 0);
  const [reach, setReach] = useState({ filter, months: 1, wanted: PAGE });
  const loaded = useRecords('receipts', filter === 'draft' ? [] : shelves.slice(-reach.months));
  // What is on show stays there while the next month loads.
  const [shown, setShown] = useState(loaded);
  if (loaded && loaded !== shown) setShown(loaded);

  const receipts = useMemo(
    () =>
      newestFirst(filter === 'draft' ? drafts : (shown ?? []).filter(({ state }) => [state, 'all'].includes(filter))),
    [filter, drafts, shown],
  );
  const hasOlder = filter !== 'draft' && reach.months < shelves.length;
  if (reach.filter !== filter) setReach({ filter, months: 1, wanted: PAGE });
  else if (loaded === shown && loaded && hasOlder && receipts.length < reach.wanted) {
    setReach({ ...reach, months: reach.months * 2 });
  }
  return {
    receipts,
    isComplete: Boolean(loaded) && !hasOlder,
    loadMore: () => hasOlder && setReach({ ...reach, wanted: receipts.length + PAGE }),
  };
}

/** The last one used, else the locale's. */
export function useUsualCurrency(locale: string): string {
  const recent = useRecords('receipts', useShelves('receipts').slice(-2));
  return newestFirst(recent ?? [])[0]?.currency ?? defaultCurrency(locale);
}

/** Looks among the receipts that were scanned soon after this one's date, or lately. */
export function useLikelyDuplicate(id: string, fields: ReceiptFields): Receipt | undefined {
  const since = useShelves('receipts').filter((month) => fields.date && month >= monthOf(fields.date));
  const others = useRecords('receipts', [...since.slice(0, 2), ...since.slice(2).slice(-2)]);
  return others?.find((other) => isLikelyDuplicate({ ...fields, id }, other));
}
