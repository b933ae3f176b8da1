import { create } from 'zustand';
import { errorText } from '../locales';
import type { Tone } from '../theme/tokens';

export interface Toast {
  message: string;
  /** Green for a success, red for a failure. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export const useShownToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

/** Replaces the toast on show. */
export const toast = (shown: Toast): void => useShownToast.setState({ shown });

export const hideToast = (): void => useShownToast.setState({ shown: null });

/** For a `catch`: shows why something was refused or not saved. */
export const toastError = (error: unknown): void => toast({ message: errorText(error), tone: 'red' });
