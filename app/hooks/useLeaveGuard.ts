import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirm } from '../context/confirm';
import { i18n } from '../locales';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.leave.title'),
    message: i18n.t('common.leave.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.leave.stay'),
    tone: 'red',
    icon: 'create-outline',
  });

/**
 * Asks before a screen with unsaved input is left, by button or gesture.
 * Returns `leave`, for after a save: it goes back, or runs the given navigation, without asking.
 */
export function useLeaveGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate = navigation.goBack) => {
      isSaved.current = true;
      navigate();
      isSaved.current = false;
    },
    [navigation],
  );
}
