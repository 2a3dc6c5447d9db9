import {z} from 'zod';
import {collapseWhitespace} from './names';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MIN_DATE = '1970-01-01';
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_SEARCH_LENGTH = 60;

// PostgreSQL cannot store NUL, and an unpaired surrogate is not valid UTF-8.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/u;

/** One line of user text. Lengths apply after whitespace is collapsed. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => collapseWhitespace(text).normalize('NFC'))
    .min(minLength)
    .max(maxLength)
    .refine(text => !UNSTORABLE_CHARACTERS.test(text), 'must not contain control characters');
}

export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso
  .date()
  .refine(date => date >= MIN_DATE, `must not be before ${MIN_DATE}`);

export const searchSchema = createTextSchema(0, MAX_SEARCH_LENGTH);

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
