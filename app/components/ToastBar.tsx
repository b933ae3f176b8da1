import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useShownToast } from '../context/toast';
import { announce } from '../platform/announce';
import { TONE_ICONS } from '../theme/icons';
import { SHADOWS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Entrance } from './Overlay';
import { Text } from './Text';

const BRIEF_MS = 3_500;
const LONG_MS = 8_000;

/** Shows what `toast` says, at the top, where no keyboard covers it. */
export function ToastBar(): ReactElement | null {
  const { t } = useTranslation();
  const { shown } = useShownToast();
  const { tones } = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!shown) return;
    announce(shown.message);
    const timer = setTimeout(hideToast, shown.action || shown.tone === 'red' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;

  const { message, tone = 'grey', action } = shown;
  return (
    <View className="absolute inset-x-4 z-10 mx-auto max-w-xl" style={{ top: insets.top + 8 }}>
      <Entrance rise={-12}>
        <View
          testID="toast"
          className="flex-row items-center rounded-xl py-1 pl-4 pr-1"
          style={{ backgroundColor: tones[tone].solid, boxShadow: SHADOWS.raised }}
        >
          <Icon name={TONE_ICONS[tone]} color="onSolid" />
          <Text variant="label" color="onSolid" role="alert" className="min-w-0 flex-1 py-2 pl-3">
            {message}
          </Text>
          {action && (
            <Button
              compact
              tone={tone}
              label={action.label}
              className="max-w-[40%]"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
          <IconButton icon="close" variant="solid" tone={tone} label={t('common.close')} onPress={hideToast} />
        </View>
      </Entrance>
    </View>
  );
}
