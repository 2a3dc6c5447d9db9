import {useCallback} from 'react';
import {useAppNavigation} from '../routes';

/** The callback is stable, so that memoised match cards do not re-render. */
export function useOpenMatch(): (matchId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(matchId => navigation.navigate('MatchDetail', {matchId}), [navigation]);
}
