import {idSchema} from '@tramline/domain';
import {createNotFoundError} from './errors';

/** Parses a path parameter. A malformed id is answered like an unknown one. */
export function parseId(value: string): string {
  const result = idSchema.safeParse(value);
  if (!result.success) {
    throw createNotFoundError('id', value);
  }
  return result.data;
}
