import { RuleError } from '../../../domain';

/** A refusal of something typed or uploaded on the web. It never reaches the app, so it needs no code to translate. */
export class InputError extends Error {
  readonly status = 422;

  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown): error is InputError | RuleError =>
  error instanceof InputError || error instanceof RuleError;
