import type {Match, Reservation} from '@tramline/domain';
import {useMemo} from 'react';
import {useAppSelector, useOfflineData, useOwnPlayer} from '@/data/hooks';
import {mergeQueue} from '@/data/match-queue/mergeQueue';
import {selectOwnEntries} from '@/data/match-queue/selectors';
import {useOpenFixtures} from '@/data/seasonHooks';
import {useAppNavigation} from '../routes';
import {buildMatchTemplate, findReservationMatch} from './reservationMatch';

export interface ReservationScores {
  /** Also finds a match that is waiting to sync. */
  findMatch: (reservation: Reservation) => Match | undefined;
  addScore: (reservation: Reservation) => void;
}

export function useReservationScores(): ReservationScores {
  const navigation = useAppNavigation();
  const ownPlayer = useOwnPlayer();
  const openFixtures = useOpenFixtures();
  const recentMatches = useOfflineData('getRecentMatches');
  const entries = useAppSelector(selectOwnEntries);
  const matches = useMemo(
    () => (recentMatches ? mergeQueue(recentMatches, entries, () => true).matches : []),
    [recentMatches, entries],
  );

  return {
    findMatch: reservation => findReservationMatch(reservation, matches),
    addScore: reservation =>
      navigation.navigate('MatchForm', {
        template: buildMatchTemplate(reservation, ownPlayer, openFixtures),
      }),
  };
}
