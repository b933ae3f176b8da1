import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '../../../../domain';
import { Text } from '../../../components';

export function ProfileSummary({ record: { name, locale, shortcutKey } }: { record: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5">
      <Text weight="medium">{name}</Text>
      <Text variant="secondary">{t('settings.profile.summary', { locale, keyEnd: shortcutKey.slice(-4) })}</Text>
    </View>
  );
}
