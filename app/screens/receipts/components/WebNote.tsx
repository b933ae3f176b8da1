import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';

export function WebNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name="globe-outline" size={16} />
      <Text variant="secondary" className="shrink">
        {t('receipts.finishOnWeb')}
      </Text>
    </View>
  );
}
