import {compareNewestFirst, type Match} from '@tramline/domain';

/** The newest matches of a list, without gaps. */
export interface MatchWindow {
  items: Match[];
  /** Whether the list has no older match. */
  isComplete: boolean;
}

/**
 * Continues `fetched` with the older matches of `cached`, so that a list which shows `cached` does
 * not shrink when its first page arrives.
 */
export function extendWindow(fetched: MatchWindow, cached: MatchWindow): MatchWindow {
  const oldestFetched = fetched.items[fetched.items.length - 1];
  if (fetched.isComplete || !oldestFetched) {
    return fetched;
  }
  const fetchedIds = new Set(fetched.items.map(match => match.id));
  const olderMatches = cached.items.filter(
    match => !fetchedIds.has(match.id) && compareNewestFirst(match, oldestFetched) > 0,
  );
  return {items: [...fetched.items, ...olderMatches], isComplete: false};
}
