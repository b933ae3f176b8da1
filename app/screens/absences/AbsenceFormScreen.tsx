import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RuleError, type AbsenceRequest, type AbsenceSpan, type HolidayBook } from '../../../domain';
import { Button, Card, FormTextField, Loading, Screen, Segments } from '../../components';
import { toast, toastError } from '../../context/toast';
import { submitRequest, useHolidayBook, type AbsenceInput } from '../../hooks/useAbsences';
import { useAction } from '../../hooks/useAction';
import { useDay } from '../../hooks/useClock';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import { errorText } from '../../locales';
import type { ScreenProps } from '../../navigation/feature';
import { RequestCost } from './components/RequestCost';
import { SpanFields } from './components/SpanFields';

interface FormValues extends Pick<AbsenceInput, 'type' | 'comment'> {
  span: AbsenceSpan;
}

function RequestForm({ book, found }: { book: HolidayBook; found: AbsenceRequest | null }): ReactElement {
  const { t } = useTranslation();
  const { today } = useDay();
  const act = useAction();
  const [refused] = useState(() => (book.requests.some(({ id }) => id === found?.id) ? null : found));
  const { startDate = today, endDate = today, halfDayStart = false, halfDayEnd = false } = refused ?? {};
  const { control, handleSubmit, setValue, setError, formState } = useForm<FormValues>({
    defaultValues: {
      type: refused?.type ?? 'holiday',
      comment: refused?.comment ?? '',
      span: { startDate, endDate, halfDayStart, halfDayEnd },
    },
  });
  const [type, span] = useWatch({ control, name: ['type', 'span'] });
  const leave = useLeaveGuard(formState.isDirty);
  // Set for good once the request is stored, when the closing form would find that it overlaps itself.
  const [storedId, setStoredId] = useState<string>();

  const submit = handleSubmit(async (values) => {
    try {
      const { writes } = await act(
        submitRequest({ ...values.span, type: values.type, comment: values.comment }, refused?.id),
      );
      setStoredId(writes[0]?.record.id);
      toast({ message: t('absences.form.done'), tone: 'green' });
      leave();
    } catch (error) {
      const field = error instanceof RuleError ? error.field : undefined;
      if (field === 'comment') setError(field, { message: errorText(error) }, { shouldFocus: true });
      else toastError(error);
    }
  });

  return (
    <Screen
      title={t(refused ? 'absences.form.correctTitle' : 'absences.form.title')}
      footer={
        <Button
          label={t('absences.form.submit')}
          testID="absence-submit"
          busy={formState.isSubmitting || storedId !== undefined}
          onPress={() => submit()}
        />
      }
    >
      <Card shape="tile" className="gap-4">
        <Segments
          label={t('absences.form.type')}
          value={type}
          onChange={(next) => setValue('type', next, { shouldDirty: true })}
          options={(['holiday', 'other'] as const).map((value) => ({
            value,
            label: t(`absences.types.${value}`),
            testID: `absence-type-${value}`,
          }))}
        />
        <SpanFields span={span} onChange={(next) => setValue('span', next, { shouldDirty: true })} />
      </Card>
      <RequestCost
        request={{ ...span, type, id: storedId ?? refused?.id ?? '' }}
        book={book}
        showsFault={Boolean(refused) || formState.isSubmitted || Boolean(formState.dirtyFields.span)}
      />
      <Card shape="tile">
        <FormTextField
          control={control}
          name="comment"
          label={t('absences.form.comment')}
          testID="absence-comment"
          multiline
        />
      </Card>
    </Screen>
  );
}

export function AbsenceFormScreen({ route }: ScreenProps<'AbsenceForm'>): ReactElement {
  const { t } = useTranslation();
  const book = useHolidayBook();
  const found = useRecord('absences', route.params?.id);
  if (book && found !== undefined) return <RequestForm book={book} found={found} />;
  return (
    <Screen title={t('absences.form.title')}>
      <Loading />
    </Screen>
  );
}
