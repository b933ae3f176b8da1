import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** On a tab, left of the title. */
  leading?: ReactNode;
  /** At the right: an `IconButton` or a compact `Button`. */
  action?: ReactNode;
  /** Under the title: `Segments` or a `Stepper`. */
  tabs?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading,
  action,
  tabs,
  isTab,
}: HeaderProps & { isTab: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const align = isTab ? 'text-left' : 'text-center';
  return (
    <LinearGradient
      colors={usePalette().headerGradient}
      style={{ paddingTop: insets.top, boxShadow: SHADOWS.header, zIndex: 1 }}
    >
      <View className="w-full max-w-2xl gap-2 self-center px-4 py-2.5">
        <View className="min-h-11 flex-row items-center gap-3">
          {isTab ? (
            leading
          ) : (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
          <View className="flex-1">
            <Text
              variant={isTab && !subtitle ? 'figure' : 'title'}
              tabular={false}
              role="heading"
              numberOfLines={2}
              className={align}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" numberOfLines={1} className={align}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View className="min-w-11 flex-row items-center justify-end gap-2">{action}</View>
        </View>
        {tabs}
      </View>
    </LinearGradient>
  );
}
