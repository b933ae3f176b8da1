import type { absences as english } from '../en/absences';
import type { Translation } from '../translation';

export const absences: Translation<typeof english> = {};
