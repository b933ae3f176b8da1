import type { FaultCode } from '../../../../domain';
import { absenceFaults } from './absences';
import { generalFaults } from './general';
import { receiptFaults } from './receipts';
import { timeFaults } from './time';

export const faults: Record<FaultCode, string> = { ...generalFaults, ...timeFaults, ...absenceFaults, ...receiptFaults };
