import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '../../../components';
import { usePush } from '../../../hooks/usePush';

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
  if (permission !== 'undetermined' || !isWanted) return null;
  return (
    <View className={className}>
      <Banner icon="notifications-outline" message={message}>
        <Button compact variant="plain" label={t('common.notNow')} onPress={() => setWanted(false)} />
        <Button compact testID="allow-notifications" label={t('settings.push.allow')} onPress={() => setWanted(true)} />
      </Banner>
    </View>
  );
}
