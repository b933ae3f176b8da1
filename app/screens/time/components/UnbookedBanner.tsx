import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration, type IsoDate } from '../../../../domain';
import { Banner, Button } from '../../../components';
import { useBooking } from '../../../hooks/time/useBooking';

export function UnbookedBanner({ date, seconds }: { date: IsoDate; seconds: number }): ReactElement | null {
  const { t } = useTranslation();
  const booking = useBooking(date, seconds);
  if (!booking) return null;
  const { work, book, openEditor } = booking;
  const duration = formatDuration(seconds);
  return (
    <Banner icon="time-outline" message={t('time.unbooked.message', { duration })}>
      <Button
        compact
        testID="book-unbooked"
        className="shrink"
        label={work ? t('time.unbooked.bookOn', { duration, work }) : t('time.unbooked.book', { duration })}
        onPress={book}
      />
      {work && <Button compact variant="plain" testID="book-other" label={t('time.work.other')} onPress={openEditor} />}
    </Banner>
  );
}
