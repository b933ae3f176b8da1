import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Receipt } from '../../../../domain';
import { StatusChip } from '../../../components';

const TONES = { draft: 'grey', pending_web: 'amber', submitted: 'green' } as const;

export function StateChip({ state }: Pick<Receipt, 'state'>): ReactElement {
  const { t } = useTranslation();
  return <StatusChip testID="receipt-state" tone={TONES[state]} label={t(`receipts.state.${state}`)} />;
}
