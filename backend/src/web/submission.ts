import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { LIMITS } from '../../../domain';
import { InputError, isRefusal } from '../input/InputError';

const FILE_MEGABYTES = 1;
const FILE_BYTES = FILE_MEGABYTES * 1024 * 1024;

const parseFields = promisify(express.urlencoded({ extended: false, limit: LIMITS.jsonBodyBytes }));
// A previewed file comes back in a field, where base64 makes it longer.
const parseUpload = promisify(
  multer({ limits: { fileSize: FILE_BYTES, fieldSize: 2 * FILE_BYTES, files: 1, fields: 10 } }).single('file'),
);

type Readers = Record<string, (typed: string) => unknown>;

/** A form as it was sent, and what is wrong with it. */
export class Submission {
  /** Messages by field. Showing one at its field takes it out, and the rest stand at the top of the page. */
  readonly faults = new Map<string, string>();

  constructor(
    readonly fields: Record<string, unknown>,
    readonly file?: Buffer,
  ) {}

  text(name: string): string {
    const value = this.fields[name];
    return typeof value === 'string' ? value.replaceAll('\r\n', '\n') : '';
  }

  isTicked = (name: string): boolean => this.text(name) !== '';

  /** Reads each field with its reader. Where any refuse, it notes them all and throws. */
  read<R extends Readers>(readers: R): { [F in keyof R]: ReturnType<R[F]> } {
    const values = Object.entries(readers).map(([name, read]) => {
      try {
        return [name, read(this.text(name))];
      } catch (error) {
        if (!isRefusal(error)) throw error;
        this.faults.set(name, error.message);
        return [name];
      }
    });
    this.checkFaultless();
    return Object.fromEntries(values);
  }

  checkFaultless(): void {
    for (const [name, message] of this.faults) throw new InputError(message, name);
  }
}

export async function readSubmission(request: Request, response: Response, takesFile = false): Promise<Submission> {
  await parseFields(request, response);
  const failure = takesFile ? await parseUpload(request, response).catch((error: unknown) => error) : undefined;
  const form = new Submission(request.body ?? {}, request.file?.buffer);
  if (failure) {
    const isTooLarge = failure instanceof multer.MulterError && failure.code === 'LIMIT_FILE_SIZE';
    form.faults.set('file', isTooLarge ? `A file can be at most ${FILE_MEGABYTES} MB.` : 'The upload was incomplete.');
  }
  return form;
}
