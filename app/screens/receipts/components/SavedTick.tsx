import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { IconCircle, Text } from '../../../components';
import { Entrance } from '../../../components/Overlay';
import { SHADOWS } from '../../../theme/tokens';

const SHOWN_MS = 1_200;

const useSaved = create<{ saved: { amount: string | null } | null }>(() => ({ saved: null }));
const hide = (): void => useSaved.setState({ saved: null });

export const showSaved = (amount: string | null): void => useSaved.setState({ saved: { amount } });

/** Tells that the receipt is safe, and for how much. Taps pass through it. */
export function SavedTick(): ReactElement | null {
  const { t } = useTranslation();
  const { saved } = useSaved();
  useEffect(() => hide, []);
  useEffect(() => {
    const timer = saved && setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [saved]);
  if (!saved) return null;

  return (
    <Portal>
      <View pointerEvents="none" className="flex-1 items-center justify-center bg-scrim p-4">
        <Entrance rise={12}>
          <View
            testID="receipt-saved"
            role="alert"
            className="items-center gap-1 rounded-[20px] bg-card px-10 py-6"
            style={{ boxShadow: SHADOWS.raised }}
          >
            <IconCircle icon="checkmark" tone="green" size={80} />
            <Text variant="strong" color="body" className="mt-2">
              {t('receipts.saved')}
            </Text>
            {saved.amount ? <Text variant="figure">{saved.amount}</Text> : null}
          </View>
        </Entrance>
      </View>
    </Portal>
  );
}
