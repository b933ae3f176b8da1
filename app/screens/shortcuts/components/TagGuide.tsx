import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Banner, Card, Segments, Text } from '../../../components';

const SYSTEMS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android', testID: 'guide-android' },
] as const;

const STEPS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

export function TagGuide(): ReactElement {
  const { t } = useTranslation();
  const [system, setSystem] = useState<'ios' | 'android'>(Platform.OS === 'android' ? 'android' : 'ios');
  return (
    <Card className="gap-4">
      <Segments label={t('shortcuts.guide.title')} options={SYSTEMS} value={system} onChange={setSystem} />
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-blue-tint">
            <Text variant="caption" weight="semibold" color="blue">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{t(`shortcuts.guide.${system}.${step}`)}</Text>
        </View>
      ))}
      <Banner message={t(`shortcuts.guide.${system}.note`)} />
    </Card>
  );
}
