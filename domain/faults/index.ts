import { absenceFaults } from './absences';
import { deviceFaults } from './device';
import { generalFaults } from './general';
import { moneyFaults } from './money';
import { receiptFaults } from './receipts';
import { shortcutFaults } from './shortcuts';
import { timeFaults } from './time';

/** Each refusal's HTTP status and English text. The app translates by code. */
export const FAULTS = {
  ...generalFaults,
  ...deviceFaults,
  ...timeFaults,
  ...shortcutFaults,
  ...absenceFaults,
  ...receiptFaults,
  ...moneyFaults,
};
export type FaultCode = keyof typeof FAULTS;
export type FaultParams = Record<string, string | number>;

/** A refusal as the API sends it. A newer server may send a code that this app does not know. */
export interface Fault {
  code: string;
  message: string;
  field?: string;
  params?: FaultParams;
}

/** The record has moved past what the app may change, so no correction can help. */
export const isLockedOut = (fault: Fault): boolean => fault.code.endsWith('_locked');

export class RuleError extends Error implements Fault {
  constructor(
    readonly code: FaultCode,
    readonly field?: string,
    readonly params?: FaultParams,
  ) {
    super(FAULTS[code][1].replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params?.[name])));
  }

  get status(): number {
    return FAULTS[this.code][0];
  }

  toJSON(): Fault {
    return { code: this.code, message: this.message, field: this.field, params: this.params };
  }
}
