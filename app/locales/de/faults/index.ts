import type { FaultCode } from '../../../../domain';
import { absenceFaults } from './absences';
import { deviceFaults } from './device';
import { generalFaults } from './general';
import { moneyFaults } from './money';
import { receiptFaults } from './receipts';
import { shortcutFaults } from './shortcuts';
import { timeFaults } from './time';

export const faults: Record<FaultCode, string> = {
  ...generalFaults,
  ...timeFaults,
  ...shortcutFaults,
  ...absenceFaults,
  ...receiptFaults,
  ...deviceFaults,
  ...moneyFaults,
};
