import { z } from 'zod';
import { instantSchema } from '../../../domain';
import { version } from '../../../package.json';
import type { Route } from './route';
import { faultShape } from './shapes';

type Json = Record<string, unknown>;

const BINARY = { type: 'string', format: 'binary' };
const IMAGE_FORM = { type: 'object', properties: { image: BINARY }, required: ['image'] };

/** The OpenAPI 3.1 document of `routes`. */
export function describeApi(routes: Route[]): Json {
  const named: Json = {};

  /** Schemas that have a name go to `components`, and are referred to there. */
  function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): Json {
    const wrapped = z.toJSONSchema(z.object({ schema }), {
      io,
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema: json }) {
        // Zod cannot tell what a transform gives.
        if (Object.is(zodSchema, instantSchema)) Object.assign(json, { type: 'string', format: 'date-time' });
        // A format says the same as its long pattern, and a later version may add fields.
        if (json.format) delete json.pattern;
        if (json.additionalProperties === false) delete json.additionalProperties;
      },
    });
    const { $defs, properties } = JSON.parse(JSON.stringify(wrapped).replaceAll('#/$defs/', '#/components/schemas/'));
    Object.assign(named, $defs);
    return properties.schema;
  }

  const json = (schema: z.ZodType, io: 'input' | 'output'): Json => ({
    'application/json': { schema: jsonSchema(schema, io) },
  });

  const operation = ({ path, summary, access, query, body, reply }: Route): Json => ({
    summary,
    tags: [path.split('/')[1]],
    description: access === 'office' ? 'Office role only.' : undefined,
    security: access === 'anyone' ? [] : undefined,
    parameters: [
      ...(path.includes(':id') ? [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }] : []),
      ...Object.entries(query?.shape ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        schema: jsonSchema(schema, 'output'),
      })),
    ],
    requestBody: body && {
      content: body === 'image' ? { 'multipart/form-data': { schema: IMAGE_FORM } } : json(body, 'input'),
    },
    responses: {
      200: {
        description: 'Done',
        content: reply === 'image' ? { 'image/jpeg': { schema: BINARY } } : json(reply, 'output'),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  });

  const paths: Record<string, Json> = {};
  for (const route of routes) {
    const path = route.path.replace(':id', '{id}');
    paths[path] = { ...paths[path], [route.method]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Time Tracking Holiday', version },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused', content: json(faultShape, 'output') } },
      schemas: named,
    },
  };
}
