import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, type TextInputProps } from 'react-native';
import { readReceiptForm, type Reader, type TypedReceipt } from '../../../../domain';
import { Banner, Card, FormTextField, IconButton, Text } from '../../../components';
import { pickDate } from '../../../context/pickDate';
import { useFormat } from '../../../hooks/useFormat';
import { useDesk, type PhotoDesk } from '../../../hooks/usePhotoDesk';
import { useLikelyDuplicate } from '../../../hooks/useReceiptLists';
import type { FieldName, ReceiptFormState } from '../useReceiptForm';
import { Pill, PillRow } from './Pill';

// A refund needs a minus and a date its separators, which the plain number pad of iOS lacks.
const NUMBER_KEYS = Platform.select<TextInputProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
});

interface OffersProps {
  label: string;
  values: (string | null | undefined)[];
  current: string | null;
  show: (value: string) => string;
  onTake: (value: string) => void;
}

function Offers({ label, values, current, show, onTake }: OffersProps): ReactElement | null {
  const { t } = useTranslation();
  const others = [...new Set(values)].flatMap((value) => (value && value !== current ? [value] : []));
  if (others.length === 0) return null;
  return (
    <PillRow label={label} role="group">
      <Text variant="caption">{t(current ? 'receipts.form.or' : 'receipts.form.maybe')}</Text>
      {others.map((value) => (
        <Pill key={value} testID="receipt-offer" label={show(value)} onPress={() => onTake(value)} />
      ))}
    </PillRow>
  );
}

interface FieldsCardProps {
  id: string;
  form: ReceiptFormState;
  desk: PhotoDesk;
  reader: Reader;
  onTyped: () => void;
}

export function FieldsCard({ id, form, desk, reader, onTyped }: FieldsCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const suggestion = useDesk(desk, (state) => state.suggestion);
  const isReading = useDesk(desk, ({ reading }) => reading === 'running');
  const { fields } = readReceiptForm(useWatch({ control: form.control }) as TypedReceipt, reader);
  const duplicate = useLikelyDuplicate(id, fields);
  // Its message would stand one word to a line in the narrow column.
  const isCurrencyWide = Boolean(useFormState({ control: form.control }).errors.currency);

  const claim = (name: FieldName): void => (form.claim(name), onTyped());
  function take(name: FieldName, value: string): void {
    claim(name);
    form.setValue(name, value, { shouldValidate: true });
  }
  async function chooseDate(): Promise<void> {
    Keyboard.dismiss();
    const date = await pickDate({ title: t('common.date'), value: fields.date ?? reader.today });
    if (date) take('date', date);
  }
  const bind = (name: FieldName) => ({
    name,
    control: form.control,
    testID: `receipt-${name}`,
    label: t(`receipts.form.${name}`),
    autoCorrect: false,
    returnKeyType: 'done' as const,
    onChangeText: () => claim(name),
    onFocus: () => form.setFocused(name),
    onBlur: () => form.setFocused(null),
  });

  return (
    <Card shape="tile" className="gap-4">
      <View className="gap-1">
        <View className="flex-row gap-3">
          <FormTextField {...bind('amount')} keyboardType={NUMBER_KEYS} className="flex-[3]" />
          <FormTextField
            {...bind('currency')}
            autoCapitalize="characters"
            selectTextOnFocus
            className={isCurrencyWide ? 'flex-[5]' : 'flex-[2]'}
          />
        </View>
        <Offers
          label={t('receipts.form.otherAmounts')}
          values={[suggestion?.amount, ...(suggestion?.otherAmounts ?? [])]}
          current={fields.amount}
          show={(amount) => (fields.currency ? format.money(amount, fields.currency) : amount)}
          onTake={(amount) => take('amount', amount)}
        />
      </View>
      {duplicate && (
        <Banner
          testID="receipt-duplicate"
          tone="amber"
          title={t('receipts.duplicate.title')}
          message={t('receipts.duplicate.message', { title: duplicate.title || t('receipts.one') })}
        />
      )}
      <View className="gap-1">
        <FormTextField
          {...bind('date')}
          keyboardType={Platform.OS === 'web' ? 'default' : NUMBER_KEYS}
          hint={fields.date ? format.date(fields.date, 'weekdayMedium') : undefined}
          trailing={
            <IconButton icon="calendar-outline" variant="plain" label={t('common.chooseDate')} onPress={chooseDate} />
          }
        />
        <Offers
          label={t('receipts.form.otherDates')}
          values={[fields.date || isReading ? null : reader.today, suggestion?.date, ...(suggestion?.otherDates ?? [])]}
          current={fields.date}
          show={(date) => (date === reader.today ? t('receipts.form.today') : format.date(date))}
          onTake={(date) => take('date', date)}
        />
      </View>
      <FormTextField {...bind('title')} autoCapitalize="sentences" placeholder={t('receipts.form.titleExample')} />
    </Card>
  );
}
