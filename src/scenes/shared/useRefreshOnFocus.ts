import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

const STALE_AFTER_MS = 15_000;

export interface RefreshableQuery {
  /** Absent while the query is skipped. */
  startedTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

/** Refetches a stale query when the user returns to its scene, which stays mounted meanwhile. */
export function useRefreshOnFocus({startedTimeStamp, refetch}: RefreshableQuery): void {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(() => {
    if (startedTimeStamp && Date.now() - startedTimeStamp > STALE_AFTER_MS) {
      refetch();
    }
  });
  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused]);
}
