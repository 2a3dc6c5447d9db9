import type {Page} from '@tramline/domain';
import type {ZodType} from 'zod';
import {createViolationError} from './errors';

/** Decodes the sort key that `buildPage` put in `nextCursor`. */
export function parseCursor<Key>(cursor: string | undefined, keySchema: ZodType<Key>): Key | null {
  if (!cursor) {
    return null;
  }
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = `cursor ${cursor} is not a nextCursor of this list`;
    throw createViolationError([{code: 'invalid_input', field: 'cursor', message}]);
  }
}

/** `rows` must be queried with `limit + 1`: the extra row shows that another page exists. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)!))).toString('base64url')
      : null;
  return {items, nextCursor};
}
