import { useUnsentImages } from '../../hooks/useReceiptImages';
import type { Feature } from '../../navigation/feature';
import { ReceiptEffects } from './components/ReceiptEffects';
import { ReceiptSummary } from './components/ReceiptSummary';
import { ReceiptScreen } from './ReceiptScreen';
import { ReceiptsScreen } from './ReceiptsScreen';

declare module '../../navigation/feature' {
  interface StackParams {
    /** A receipt, or a scan that is not saved yet. */
    Receipt: { id: string };
  }
}

function useImagesNeedingUser(): number {
  return useUnsentImages().filter(({ status }) => status === 'unsaved' || status === 'refused').length;
}

export const receipts: Feature = {
  tab: {
    name: 'Receipts',
    path: 'receipts',
    label: 'receipts.title',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
    component: ReceiptsScreen,
    useCount: useImagesNeedingUser,
  },
  screens: { Receipt: { path: 'receipts/:id', component: ReceiptScreen } },
  records: {
    receipts: { Summary: ReceiptSummary, open: ({ id }, navigation) => navigation.navigate('Receipt', { id }) },
  },
  Effects: ReceiptEffects,
};
