import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '../../../components';
import { useOfferDeclined, usePush } from '../../../hooks/usePush';

/** Says what notifications are for, before the system's own prompt. It goes once either is answered. */
export function NotificationOffer({
  message,
  className,
}: {
  message: string;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { permission, isWanted, setWanted } = usePush();
  const [isDeclined, decline] = useOfferDeclined();
  if (permission !== 'undetermined' || !isWanted || isDeclined) return null;
  return (
    <View className={className}>
      <Banner icon="notifications-outline" message={message}>
        <Button compact variant="plain" label={t('common.notNow')} onPress={decline} />
        <Button compact testID="allow-notifications" label={t('settings.push.allow')} onPress={() => setWanted(true)} />
      </Banner>
    </View>
  );
}
