import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components';
import { useReminderOffer } from '../../../hooks/time/useReminders';

/** Explains the notification permission in the page, so that it never stands between the user and the clock. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const offer = useReminderOffer();
  if (!offer) return null;
  return (
    <Banner
      icon="notifications-outline"
      testID="reminder-offer"
      title={t('time.reminders.title')}
      message={t('time.reminders.message')}
    >
      <Button compact testID="accept-reminders" label={t('time.reminders.accept')} onPress={offer.accept} />
      <Button compact variant="plain" testID="decline-reminders" label={t('common.notNow')} onPress={offer.decline} />
    </Banner>
  );
}
