import { z } from 'zod';
import { id, line, orEmpty, paragraphs, required } from '../fields.js';

const QUESTION_LENGTH = 1000;
const URL_LENGTH = 2000;
const SECTOR_LENGTH = 60;
const BAD_URL = 'Enter a full https link';

// A spreadsheet may save a whole number as 3.0, or as 3,0 in much of the world.
const WEIGHT = /^[1-5](?:[.,]0+)?$/;

const httpsUrl = z.url().regex(/^https:\/\/[^/]/i);
const isEmptyOrHttps = (value) => value === '' || httpsUrl.safeParse(value).success;

/** One row of a checklist file, from the text of its cells. Its keys are the file's columns. */
export const checklistRowSchema = z.object({
  section: line(),
  question: required(line(QUESTION_LENGTH), 'Enter a question'),
  standardCode: line(),
  standardUrl: line(URL_LENGTH).refine(isEmptyOrHttps, BAD_URL),
  weight: z
    .string()
    .trim()
    .regex(WEIGHT, 'Enter a whole number from 1 to 5')
    .transform((value) => Number.parseInt(value, 10)),
  recommendation: paragraphs(),
});

/** What goes with an uploaded file. A form sends '' for a field that was left empty. */
export const checklistUploadSchema = z.object({
  title: required(line(), 'Enter a title'),
  sector: orEmpty(line(SECTOR_LENGTH), ''),
  replacesId: orEmpty(id().or(z.literal(''))).transform((value) => value || null),
});
