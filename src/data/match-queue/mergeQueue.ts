import {compareNewestFirst, type DisplayedMatch, type Match} from '@tramline/domain';
import type {MatchWindow} from '../matchWindow';
import {MIN_LOCAL_ARRIVAL_ORDER} from './enqueue';
import type {QueueEntry} from './matchQueueSlice';

export interface MergedMatches {
  matches: DisplayedMatch[];
  /** How many matches the queue adds to the server's count; negative after deletions. */
  countChange: number;
}

/** Returns the match as the user last left it, or null if they deleted it. */
export function applyEntry(
  entry: QueueEntry,
  storedMatch: Match | undefined,
): DisplayedMatch | null {
  if (entry.status === 'rejected') {
    return {...entry.match, syncStatus: 'rejected'};
  }
  if (entry.operation === 'delete') {
    return null;
  }
  if (entry.status !== 'synced') {
    return {...entry.match, syncStatus: 'waiting'};
  }
  return storedMatch && storedMatch.version >= entry.match.version ? storedMatch : entry.match;
}

/** Applies the queue to a list from the server. `isListed` is that list's filter. */
export function mergeQueue(
  {items, isComplete}: MatchWindow,
  entries: QueueEntry[],
  isListed: (match: Match) => boolean,
): MergedMatches {
  const matchesById = new Map<string, DisplayedMatch>(items.map(match => [match.id, match]));
  for (const entry of entries) {
    const match = applyEntry(entry, matchesById.get(entry.match.id));
    if (match && isListed(match)) {
      matchesById.set(match.id, match);
    } else {
      matchesById.delete(entry.match.id);
    }
  }

  // A queued match that is older than the loaded pages appears once the list reaches its position.
  const oldestLoaded = isComplete ? undefined : items[items.length - 1];
  const isInLoadedRange = (match: Match): boolean =>
    !oldestLoaded || compareNewestFirst(match, oldestLoaded) <= 0;
  const allMatches = Array.from(matchesById.values()).sort(compareNewestFirst);
  const loadedIds = new Set(items.map(match => match.id));
  // The server's count already includes an edited match on a page that is not loaded yet.
  const countedMatches = allMatches.filter(
    match =>
      isInLoadedRange(match) ||
      loadedIds.has(match.id) ||
      match.arrivalOrder > MIN_LOCAL_ARRIVAL_ORDER,
  );
  return {
    matches: allMatches.filter(isInLoadedRange),
    countChange: countedMatches.length - loadedIds.size,
  };
}
