import { id, instant } from '@toeboard/core/fields.js';
import { z } from 'zod';

/** A query with these fields, and the two by which a `next` path says where its page starts. */
export const pagedQuery = (fields) =>
  z
    .object({ ...fields, afterTime: instant(), afterId: id() })
    .partial()
    .refine(({ afterTime, afterId }) => !afterTime === !afterId, {
      path: ['afterId'],
      error: 'Give afterTime and afterId together',
    });
