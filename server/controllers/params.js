import { id } from '@toeboard/core/fields.js';
import { z } from 'zod';

export const idParams = z.object({ id: id() });

/** The body of a PATCH: any of the schema's fields, but at least one. */
export const someOf = (schema) =>
  schema
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'There is nothing to change');
