import { i18n } from '../locales';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';
import { createQuestions } from './question';

export interface Confirmation {
  title: string;
  message?: string;
  /** Names the action: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  /** Red for what cannot be undone. */
  tone?: Tone;
  icon?: IconName;
}

export const confirmations = createQuestions<Confirmation, boolean>(false);

export const confirm = confirmations.ask;

/** The short, skippable explanation that comes before the system's own permission prompt. */
export const primePermission = (primer: Required<Pick<Confirmation, 'title' | 'message' | 'icon'>>): Promise<boolean> =>
  confirm({ ...primer, confirmLabel: i18n.t('common.continue'), cancelLabel: i18n.t('common.notNow') });
