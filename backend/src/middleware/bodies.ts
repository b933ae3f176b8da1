import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { LIMITS, RuleError } from '../../../domain';

/** A body that says it is too long is refused before any of it is read. */
const announcedBytes = (request: Request): number => Number(request.headers['content-length'] ?? 0);

const parseJson = promisify(express.json({ limit: LIMITS.jsonBodyBytes }));

/** No body reads as an empty object. */
export async function readJson(request: Request, response: Response): Promise<unknown> {
  if (announcedBytes(request) > LIMITS.jsonBodyBytes) throw new RuleError('body_too_large');
  await parseJson(request, response);
  if (request.body !== undefined) return request.body;
  if (announcedBytes(request) > 0 || request.headers['transfer-encoding']) throw new RuleError('unsupported_type');
  return {};
}

const FORM_OVERHEAD_BYTES = 64 * 1024;

// Uploads wait on disk, so that many at once cost no memory.
const parseUpload = promisify(
  multer({
    storage: multer.diskStorage({ destination: (_request, _file, done) => done(null, tmpdir()) }),
    limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 10, fieldSize: 1024, parts: 12 },
  }).single('image'),
);

const NO_IMAGE = { reason: 'Expected a multipart form with one file in the field "image".' };

/** Hands `receive` the path of the form's `image`, and removes the file afterwards. */
export async function withUploadedImage<T>(
  request: Request,
  response: Response,
  receive: (path: string) => Promise<T>,
): Promise<T> {
  if (announcedBytes(request) > LIMITS.imageBytes + FORM_OVERHEAD_BYTES)
    throw new RuleError('image_too_large', 'image');
  if (request.is('multipart/form-data') === false) throw new RuleError('unsupported_type', 'image');
  try {
    await parseUpload(request, response);
  } catch (error) {
    // A full disk is the server's fault, and worth a retry.
    if (error instanceof Error && 'syscall' in error) throw error;
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? new RuleError('image_too_large', 'image') : new RuleError('malformed', 'image', NO_IMAGE);
  }
  if (!request.file) throw new RuleError('malformed', 'image', NO_IMAGE);
  try {
    return await receive(request.file.path);
  } finally {
    await rm(request.file.path, { force: true });
  }
}
