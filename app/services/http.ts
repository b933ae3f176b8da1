import { create, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { RuleError, type Fault } from '../../domain';
import type { Device } from './device';

const TIMEOUT_MS = 15_000;

export interface Reply {
  status: number;
  data: unknown;
}

export type Send = (request: AxiosRequestConfig) => Promise<Reply>;

/** The server's own "no". Every other failure is a `RuleError('unreachable')`, and may have been applied. */
export class Refusal extends Error implements Fault {
  readonly code: string;
  readonly field?: string;
  readonly params?: Fault['params'];

  constructor(
    readonly status: number,
    readonly fault: Fault,
  ) {
    super(fault.message);
    this.code = fault.code;
    this.field = fault.field;
    this.params = fault.params;
  }
}

/** Whether sending the same again cannot help. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);

const faultSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export function createSend(device: Device, baseURL: string, signal?: AbortSignal): Send {
  const http = create({ baseURL, signal, timeout: TIMEOUT_MS, validateStatus: null, adapter: device.httpAdapter });
  return (request) =>
    http.request(request).catch((cause: unknown) => {
      throw Object.assign(new RuleError('unreachable'), { cause });
    });
}

/** The reply's body if it has the expected shape. A captive portal's page has neither that nor a fault's. */
export function readReply<T>({ status, data }: Reply, shape: z.ZodType): T {
  if (status >= 200 && status < 300 && shape.safeParse(data).success) return data as T;
  const fault = faultSchema.safeParse(data);
  throw status >= 400 && fault.success ? new Refusal(status, fault.data) : new RuleError('unreachable');
}
