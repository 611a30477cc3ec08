import { z } from 'zod';
import {
  drawing,
  id,
  instant,
  line,
  optionalEmail,
  orEmpty,
  paragraphs,
  required,
  sha256,
} from '../fields.js';

const within = (limit, message) => z.number(message).min(-limit, message).max(limit, message);

export const latitude = within(90, 'Enter a latitude from -90 to 90');
export const longitude = within(180, 'Enter a longitude from -180 to 180');

export const inspectionSchema = z
  .object({
    groupId: id('Choose a group'),
    checklistId: id('Choose a checklist'),
    siteName: required(line(), 'Enter the site name'),
    client: orEmpty(line(), ''),
    contactName: orEmpty(line(), ''),
    contactEmail: optionalEmail(),
    lat: orEmpty(latitude),
    lng: orEmpty(longitude),
    locationSource: orEmpty(z.enum(['gps', 'manual'])),
    locationAccuracy: orEmpty(z.number().min(0).max(1_000_000).transform(Math.round)),
    status: orEmpty(z.enum(['draft', 'in_progress', 'completed', 'submitted']), 'draft'),
    startedAt: orEmpty(instant()),
    completedAt: orEmpty(instant()),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'Enter both coordinates, or neither',
  });

export const itemResponseSchema = z.object({
  inspectionId: id(),
  itemId: id(),
  result: z.enum(['compliant', 'deficient', 'na'], 'Answer Compliant, Deficient or N/A'),
});

export const observationSchema = z.object({
  inspectionId: id(),
  itemId: orEmpty(id()),
  notes: orEmpty(paragraphs(), ''),
  severity: orEmpty(z.literal([1, 2, 3, 4], 'Choose a severity from 1 to 4')),
  contributingFactors: orEmpty(z.array(required(line(100), 'Name the factor')).max(30), []),
  recommendation: orEmpty(paragraphs(), ''),
  createdAt: orEmpty(instant()),
});

export const photoSchema = z.object({
  observationId: id(),
  sha256: sha256(),
  caption: orEmpty(line(), ''),
  marks: orEmpty(drawing(), ''),
  createdAt: orEmpty(instant()),
});

export const signatureSchema = z.object({
  inspectionId: id(),
  role: z.enum(['inspector', 'contact']),
  signerName: orEmpty(line(), ''),
  svgPath: orEmpty(drawing(), ''),
  signedAt: orEmpty(instant()),
  contentHash: orEmpty(sha256()),
});
