import { inspectionSchema, latitude, longitude } from '@toeboard/core/records/schemas.js';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { parseCoordinate } from './coordinates.js';

/** What describes a site, and carries over from one visit to the next. */
export const SITE_FIELDS = ['siteName', 'client', 'contactName', 'contactEmail'];

const typed = (coordinate, hemispheres) =>
  z.preprocess((text) => parseCoordinate(text, hemispheres), coordinate.nullable());

/** The fields of an inspection that its form holds, with the coordinates as text. */
export const setupSchema = z
  .object({
    ...pick(inspectionSchema.shape, [...SITE_FIELDS, 'checklistId', 'groupId']),
    lat: typed(latitude, 'NS'),
    lng: typed(longitude, 'EW'),
  })
  .pipe(inspectionSchema);
