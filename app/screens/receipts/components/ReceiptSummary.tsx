import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Receipt } from '../../../../domain';
import { Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

export function ReceiptSummary({ record: { title, amount, currency, date } }: { record: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [amount ? format.money(amount, currency) : t('receipts.noAmount'), date && format.date(date)];
  return (
    <>
      <Text variant="strong">{title || t('receipts.one')}</Text>
      <Text variant="secondary" color="body">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}
