import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '../hooks/useLeaveGuard';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Stays above the keyboard while the body scrolls. */
  footer?: ReactNode;
  /** False where the body is a list of its own. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  isDirty,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} place="bottom" onClose={close}>
      <View
        className="w-full max-w-xl shrink self-center rounded-t-[20px] bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
          <Text variant="title" role="heading" aria-level={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={close} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4 pt-2">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View className="gap-3 px-4 pb-4 pt-1">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
