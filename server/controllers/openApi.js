import { schemaFor } from '@toeboard/core/records/parse.js';
import { RECORD_TYPES } from '@toeboard/core/records/types.js';
import { pushSchema } from '@toeboard/core/sync/wire.js';
import { groupBy, keyBy, mapValues } from 'es-toolkit';
import { z } from 'zod';

const refTo = (name) => ({ $ref: `#/components/schemas/${name}` });

const ERROR_SCHEMA = z.object({ error: z.looseObject({ code: z.string(), message: z.string() }) });

// A push reads its records one by one, so its own schema does not name them.
function nameRecords({ zodSchema, jsonSchema }) {
  if (zodSchema !== pushSchema.shape.records) return;
  jsonSchema.items = { oneOf: Object.keys(RECORD_TYPES).map(refTo) };
}

// Zod adds its own long pattern to each standard format.
function dropPattern({ jsonSchema }) {
  if (!['uuid', 'email', 'date', 'date-time'].includes(jsonSchema.format)) return;
  delete jsonSchema.pattern;
  delete jsonSchema.allOf;
}

function toJsonSchema(schema = z.object({})) {
  const override = (node) => [nameRecords, dropPattern].forEach((adjust) => adjust(node));
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input', override });
  return jsonSchema;
}

function parametersOf(place, schema) {
  const { properties, required = [] } = toJsonSchema(schema);
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function requestBodyOf({ body, upload }) {
  const schema = toJsonSchema(body);
  if (!upload) return body && { content: { 'application/json': { schema } } };

  schema.properties.file = { type: 'string', format: 'binary', maxLength: upload.maxBytes };
  schema.required = ['file', ...(schema.required ?? [])];
  return { content: { 'multipart/form-data': { schema } } };
}

const operationOf = (route) => ({
  summary: route.access === 'admin' ? `${route.summary} (admins only)` : route.summary,
  tags: [route.path.split(/[/.]/)[1]],
  security: route.access === 'public' ? [] : undefined,
  parameters: [...parametersOf('path', route.params), ...parametersOf('query', route.query)],
  requestBody: requestBodyOf(route),
  responses: {
    '2XX': { description: 'Done', content: { [route.produces ?? 'application/json']: {} } },
    default: { $ref: '#/components/responses/refusal' },
  },
});

/**
 * The OpenAPI document of these routes, made from the schemas that check their input.
 * @param {import('./api.js').Route[]} routes
 */
export const describeApi = (routes) => ({
  openapi: '3.1.0',
  info: { title: 'Toeboard', version: '1' },
  servers: [{ url: '/api' }],
  security: [{ accessToken: [] }],
  paths: mapValues(
    groupBy(routes, ({ path }) => path.replace(/:(\w+)/g, '{$1}')),
    (atPath) =>
      mapValues(
        keyBy(atPath, ({ method }) => method),
        operationOf,
      ),
  ),
  components: {
    securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    schemas: mapValues(RECORD_TYPES, (_, type) => toJsonSchema(schemaFor({ type }))),
    responses: {
      refusal: {
        description: 'Refused, with a message that is fit to show',
        content: { 'application/json': { schema: toJsonSchema(ERROR_SCHEMA) } },
      },
    },
  },
});
