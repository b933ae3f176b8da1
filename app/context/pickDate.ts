import type { IsoDate } from '../../domain';
import { createQuestions } from './question';

export interface DateRequest {
  title: string;
  /** The day that the picker opens on. */
  value: IsoDate;
  min?: IsoDate;
  max?: IsoDate;
  confirmLabel?: string;
}

export const dateRequests = createQuestions<DateRequest, IsoDate | null>(null);

/** Opens the system's date picker. Null when it is dismissed. */
export const pickDate = dateRequests.ask;
