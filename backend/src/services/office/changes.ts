import { z } from 'zod';
import { parseOrRefuse } from '../../../../domain';

const fieldsSchema = z.record(z.string(), z.unknown());

/** The office sends only the fields that change. The result must satisfy `schema` as a whole. */
export function withChanges<T extends object, Fields>(
  stored: T,
  schema: z.ZodType<Fields>,
  changes: unknown,
): T & Fields {
  const given = Object.entries(parseOrRefuse(fieldsSchema, changes)).filter(([, value]) => value !== undefined);
  return { ...stored, ...parseOrRefuse(schema, { ...stored, ...Object.fromEntries(given) }) };
}

export const deletable = { deleted: z.boolean().default(false) };
